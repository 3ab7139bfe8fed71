import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Emoji } from '../../components/Emoji';
import { Text } from '../../components/Text';
import { countDaysAway } from '../../domain/calendarDate';
import type { PlanTarget } from '../../domain/countdownTargets';
import { getPlanTime } from '../../domain/planTime';
import { getRemoteTime } from '../../domain/timeZones';
import { useFormatter } from '../../hooks/useLocale';
import { useStartOfToday } from '../../hooks/useTime';
import { formatDaysAway } from '../../i18n/targetText';
import { spacing } from '../../theme/tokens';
import { cardStyles } from './cardStyles';
import { openCountdown } from './openCountdown';

/** Further away than this, a weekday does not identify the date. */
const MAX_WEEKDAY_DAYS_AWAY = 6;

export function PlanTile({ target }: { target: PlanTarget }) {
  const { t } = useTranslation();
  const { formatCity, formatDate, formatNumber, formatTime } = useFormatter();
  const startOfToday = useStartOfToday();
  const { title, emoji, shared, tz } = target.plan.data;
  const daysAway = countDaysAway(target.date, startOfToday);
  const localTime = getPlanTime(target.plan, startOfToday);
  const remoteTime = getRemoteTime(localTime, tz);

  const showsWeekday = daysAway <= MAX_WEEKDAY_DAYS_AWAY;
  const day = formatDate(target.date, showsWeekday ? 'weekday' : 'dayMonth');
  const times = [t('home.localTime', { day, time: formatTime(localTime) })];
  if (remoteTime) {
    times.push(
      t('home.remoteTime', { time: formatTime(remoteTime.dateTime), city: formatCity(tz) }),
    );
  }
  const labels = [t(`targets.kind.${target.kind}`), ...(shared ? [] : [t('plans.onlyYou')])];

  return (
    <Card
      label={[...labels, title, formatDaysAway(daysAway, t), ...times].join(', ')}
      isHighlighted={daysAway === 0}
      onPress={() => openCountdown(target)}
      style={cardStyles.largeTile}
    >
      <View style={cardStyles.splitRow}>
        <Text variant="label" tone="muted" style={cardStyles.shrinkingText}>
          {labels.join(' · ')}
        </Text>
        <Emoji emoji={emoji} size={22} />
      </View>
      {daysAway === 0 ? (
        <Text variant="title" tone="highlight">
          {t('targets.today')}
        </Text>
      ) : (
        <View style={styles.countdown}>
          <Text variant="numeral" size={48}>
            {formatNumber(daysAway)}
          </Text>
          <Text variant="caption" tone="muted">
            {t('targets.dayUnit', { count: daysAway })}
          </Text>
        </View>
      )}
      <View>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {times.join(showsWeekday ? ' · ' : '\n')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  countdown: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
