import { router } from 'expo-router';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import type { OnboardingFormValues } from '../../domain/coupleForms';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { spacing } from '../../theme/tokens';
import { StartDateSummary } from './StartDateSummary';

interface OnboardingFooterProps {
  control: Control<OnboardingFormValues>;
  isSaving: boolean;
  onSubmit: () => void;
}

function StartDateStatus({ control }: Pick<OnboardingFooterProps, 'control'>) {
  const { t } = useTranslation();
  const [startDate, includesToday] = useWatch({ control, name: ['startDate', 'includesToday'] });
  const hasError = useFormState({ control }).errors.startDate !== undefined;
  const isCompact = useIsCompactLayout();
  useAnnouncement(hasError ? t('onboarding.dateRequired') : undefined);
  if (startDate) return <StartDateSummary couple={{ startDate, includesToday }} />;
  if (isCompact && !hasError) return null;
  return (
    <Text
      role={hasError ? 'alert' : undefined}
      variant={hasError ? 'calloutStrong' : 'callout'}
      tone={hasError ? 'danger' : 'muted'}
      align="center"
      maxScale={1.3}
    >
      {hasError ? t('onboarding.dateRequired') : t('onboarding.chooseDate')}
    </Text>
  );
}

export function OnboardingFooter({ control, isSaving, onSubmit }: OnboardingFooterProps) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <>
      <StartDateStatus control={control} />
      <Button
        label={t('common.continue')}
        isLoading={isSaving}
        onPress={onSubmit}
        style={styles.continueButton}
      />
      {!isKeyboardVisible && (
        <Button
          variant="plain"
          size="compact"
          label={t('onboarding.haveCode')}
          onPress={() => router.navigate('/pair')}
          style={styles.codeButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  continueButton: { marginTop: spacing.xs },
  codeButton: { marginBottom: -spacing.md },
});
