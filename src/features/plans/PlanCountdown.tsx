import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { getLocalDate } from '../../domain/calendarDate';
import { getPlanProgress, getPlanTime, getRemainingTime } from '../../domain/planTime';
import type { Plan } from '../../domain/records';
import { getRemoteTime } from '../../domain/timeZones';
import { useFormatter } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useTime';
import { spacing } from '../../theme/tokens';
import { ArcLabels } from './ArcLabels';
import { ProgressArc } from './ProgressArc';
import { RemainingTimeRow } from './RemainingTimeRow';

/** The live countdown of a plan of today or later, with its time in both zones when they differ. */
export function PlanCountdown({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const { formatCity, formatDate, formatTime } = useFormatter();
  const now = useNow();
  const localTime = getPlanTime(plan, now);
  const remoteTime = getRemoteTime(localTime, plan.data.tz);
  const createdDate = getLocalDate(DateTime.fromMillis(plan.data.createdAt, { zone: now.zone }));
  const remainingTime = getRemainingTime(localTime, now);

  function formatWeekdayTime(dateTime: DateTime): string {
    const weekday = formatDate(getLocalDate(dateTime), 'weekday');
    return t('plans.weekdayTime', { weekday, time: formatTime(dateTime) });
  }

  return (
    <View>
      {remainingTime ? (
        <RemainingTimeRow {...remainingTime} />
      ) : (
        <Text variant="headline" tone="accent" align="center" style={styles.reached}>
          {t('plans.reached')}
        </Text>
      )}
      <ProgressArc progress={getPlanProgress(plan, now)} />
      {remoteTime ? (
        <ArcLabels
          start={{ title: formatWeekdayTime(localTime), caption: t('plans.yourTime') }}
          end={{
            title: formatWeekdayTime(remoteTime.dateTime),
            caption: t('plans.inCity', { city: formatCity(plan.data.tz) }),
          }}
        />
      ) : (
        <ArcLabels
          start={{ title: formatDate(createdDate, 'dayMonth'), caption: t('plans.arcStart') }}
          end={{ title: formatWeekdayTime(localTime), caption: t('plans.arcEnd') }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reached: { marginVertical: spacing.lg },
});
