import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccentHeadline } from '../../components/AccentHeadline';
import { Calendar } from '../../components/calendar/Calendar';
import { FormTextField } from '../../components/FormTextField';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useTextScale } from '../../hooks/useTextScale';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/tokens';
import { OWN_NAME_FIELD_PROPS, PARTNER_NAME_FIELD_PROPS } from './nameFieldProps';
import { OnboardingFooter } from './OnboardingFooter';
import { OnboardingHeader } from './OnboardingHeader';
import { useOnboardingForm } from './useOnboardingForm';

const MIN_NAME_FIELD_WIDTH = 150;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const { control, setFocus, submitForm, includesTodayByDefault, isSaving } = useOnboardingForm();
  const nameProps = {
    control,
    placeholder: t('onboarding.optional'),
    containerStyle: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: MIN_NAME_FIELD_WIDTH * useTextScale(),
    },
  };
  return (
    <Screen
      contentStyle={styles.content}
      footer={<OnboardingFooter control={control} isSaving={isSaving} onSubmit={submitForm} />}
    >
      <View style={styles.introduction}>
        <OnboardingHeader />
        <AccentHeadline text={t('onboarding.headline')} size={31} style={styles.headline} />
        <Text tone="muted" size={15}>
          {t('onboarding.privacy')}
        </Text>
      </View>
      <Controller
        control={control}
        name="startDate"
        render={({ field }) => (
          <Calendar value={field.value || null} onChange={field.onChange} maxDate={today} />
        )}
      />
      {includesTodayByDefault && (
        <ListGroup>
          <Controller
            control={control}
            name="includesToday"
            render={({ field }) => (
              <SwitchRow
                icon={CalendarPlus}
                label={t('onboarding.includesToday')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </ListGroup>
      )}
      <View style={styles.names}>
        <FormTextField
          {...nameProps}
          {...OWN_NAME_FIELD_PROPS}
          label={t('onboarding.ownName')}
          onSubmitEditing={() => setFocus('partnerName')}
        />
        <FormTextField
          {...nameProps}
          {...PARTNER_NAME_FIELD_PROPS}
          label={t('onboarding.partnerName')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: 0, paddingBottom: spacing.lg },
  introduction: { gap: spacing.xs },
  headline: { maxWidth: 290 },
  names: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
