import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Emoji } from '../../components/Emoji';
import { FeaturedCard } from '../../components/FeaturedCard';
import { Text } from '../../components/Text';
import { countDaysAway } from '../../domain/calendarDate';
import type { CountdownTarget } from '../../domain/countdownTargets';
import type { CoupleData } from '../../domain/recordData';
import { getTargetProgress } from '../../domain/targetProgress';
import { useFormatter } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useTime';
import { getTargetTitle } from '../../i18n/targetText';
import { spacing } from '../../theme/tokens';
import { PlanCountdown } from '../plans/PlanCountdown';
import { CountdownRing } from './CountdownRing';

const LARGE_RING_SIZE = 280;
const SMALL_RING_SIZE = 164;
/** In a lower window, the ring and its content are scaled down in proportion. */
const MIN_HEIGHT_FOR_FULL_SCALE = 700;

function DayCount({ daysAway, scale }: { daysAway: number; scale: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const count = Math.abs(daysAway);
  if (count === 0) {
    return (
      <Text variant="headline" tone="accent" maxScale={1}>
        {t('targets.today')}
      </Text>
    );
  }
  return (
    <>
      <Text variant="numeral" size={(count < 1000 ? 72 : 48) * scale} maxScale={1}>
        {formatNumber(count)}
      </Text>
      <Text variant="bodyStrong" size={16 * scale} maxScale={1.1}>
        {daysAway > 0 ? t('countdown.daysToGo', { count }) : t('countdown.daysAgo', { count })}
      </Text>
    </>
  );
}

/** An upcoming plan counts down to its minute. Every other target counts calendar days. */
export function CountdownHero({ target, couple }: { target: CountdownTarget; couple: CoupleData }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const now = useNow();
  const scale = Math.min(1, useWindowDimensions().height / MIN_HEIGHT_FOR_FULL_SCALE);
  const daysAway = countDaysAway(target.date, now);
  const plan = 'plan' in target ? target.plan : null;
  const isLive = plan !== null && daysAway >= 0;
  return (
    <>
      <View style={styles.heading}>
        <CountdownRing
          progress={getTargetProgress(target, couple, now)}
          size={(isLive ? SMALL_RING_SIZE : LARGE_RING_SIZE) * scale}
        >
          {plan && <Emoji emoji={plan.data.emoji} size={(isLive ? 52 : 32) * scale} />}
          {!isLive && <DayCount daysAway={daysAway} scale={scale} />}
        </CountdownRing>
        <Text variant="label" tone="highlight">
          {t(`targets.kind.${target.kind}`)}
        </Text>
        <Text role="heading" variant="title" align="center">
          {getTargetTitle(target, t)}
        </Text>
        <Text tone="muted" align="center">
          {formatDate(target.date, 'full')}
        </Text>
      </View>
      {isLive && (
        <FeaturedCard>
          <PlanCountdown plan={plan} />
        </FeaturedCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
});
