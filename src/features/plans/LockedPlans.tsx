import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Gift from 'lucide-react-native/icons/gift';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccentHeadline } from '../../components/AccentHeadline';
import { Button } from '../../components/Button';
import { FeaturedCard } from '../../components/FeaturedCard';
import { FeatureLine } from '../../components/FeatureLine';
import { Screen } from '../../components/Screen';
import { spacing } from '../../theme/tokens';
import { openPremium } from '../premium/openPremium';
import { ArcLabels } from './ArcLabels';
import { FeaturedHeading } from './FeaturedHeading';
import { ProgressArc } from './ProgressArc';
import { RemainingTimeRow } from './RemainingTimeRow';

/** The Plans tab of a user who has neither Premium nor plans. */
export function LockedPlans({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Screen
      header={header}
      footer={<Button icon={Lock} label={t('plans.locked.unlock')} onPress={openPremium} />}
    >
      <FeaturedCard>
        <FeaturedHeading
          label={t('plans.locked.example')}
          title={t('plans.locked.exampleTitle')}
          emoji="✈️"
        />
        <RemainingTimeRow days={12} hours={4} minutes={30} />
        <ProgressArc progress={0.68} />
        <ArcLabels
          start={{ title: t('plans.locked.exampleStart') }}
          end={{ title: t('plans.locked.exampleEnd') }}
        />
      </FeaturedCard>
      <View style={styles.features}>
        <AccentHeadline text={t('plans.locked.headline')} variant="heading" align="left" />
        <FeatureLine icon={Plane} text={t('plans.locked.reunions')} />
        <FeatureLine icon={CalendarHeart} text={t('plans.locked.plans')} />
        <FeatureLine icon={Gift} text={t('plans.locked.surprises')} />
        <FeatureLine icon={Heart} text={t('plans.locked.cover')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  features: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
