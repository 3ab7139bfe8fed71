import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useRef } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { AccentHeadline } from '../../components/AccentHeadline';
import { Calendar } from '../../components/calendar/Calendar';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/tokens';
import { NameFields } from './NameFields';
import { OnboardingFooter } from './OnboardingFooter';
import { OnboardingHeader } from './OnboardingHeader';
import { useOnboardingForm } from './useOnboardingForm';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const { control, setFocus, submitForm, includesTodayByDefault, isSaving } = useOnboardingForm();
  const isCompact = useIsCompactLayout();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  return (
    <Screen
      scrollViewRef={scrollViewRef}
      contentStyle={styles.content}
      footer={<OnboardingFooter control={control} isSaving={isSaving} onSubmit={submitForm} />}
    >
      <View style={styles.introduction}>
        <OnboardingHeader />
        <AccentHeadline
          text={t('onboarding.headline')}
          size={isCompact ? 24 : 31}
          style={styles.headline}
        />
        <Text tone="muted" size={isCompact ? 13 : 15}>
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
      <NameFields
        control={control}
        setFocus={setFocus}
        onErrorLayout={() => scrollViewRef.current?.scrollToEnd()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: 0, paddingBottom: spacing.lg },
  introduction: { gap: spacing.xs },
  headline: { maxWidth: 290 },
});
