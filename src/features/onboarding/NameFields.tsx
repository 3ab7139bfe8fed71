import { useFormState, type Control, type UseFormSetFocus } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '../../components/FormTextField';
import type { OnboardingFormValues } from '../../domain/coupleForms';
import { useTextScale } from '../../hooks/useTextScale';
import { spacing } from '../../theme/tokens';
import { OWN_NAME_FIELD_PROPS, PARTNER_NAME_FIELD_PROPS } from './nameFieldProps';

const MIN_FIELD_WIDTH = 150;

interface NameFieldsProps {
  control: Control<OnboardingFormValues>;
  setFocus: UseFormSetFocus<OnboardingFormValues>;
  /** Called after a layout that includes an error message. */
  onErrorLayout: () => void;
}

export function NameFields({ control, setFocus, onErrorLayout }: NameFieldsProps) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const fieldProps = {
    control,
    placeholder: t('onboarding.optional'),
    containerStyle: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * useTextScale() },
  };

  function reportErrorLayout(): void {
    if (errors.ownName || errors.partnerName) onErrorLayout();
  }

  return (
    <View onLayout={reportErrorLayout} style={styles.fields}>
      <FormTextField
        {...fieldProps}
        {...OWN_NAME_FIELD_PROPS}
        label={t('onboarding.ownName')}
        onSubmitEditing={() => setFocus('partnerName')}
      />
      <FormTextField
        {...fieldProps}
        {...PARTNER_NAME_FIELD_PROPS}
        label={t('onboarding.partnerName')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
