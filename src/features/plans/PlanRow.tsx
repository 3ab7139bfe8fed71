import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { DaysAwayCount } from '../../components/DaysAwayCount';
import { Emoji } from '../../components/Emoji';
import { SpringPressable } from '../../components/SpringPressable';
import { Text } from '../../components/Text';
import { getCountdownPath } from '../../domain/countdownPath';
import type { Plan } from '../../domain/records';
import { useIsLargeText } from '../../hooks/useTextScale';
import { useTheme } from '../../hooks/useTheme';
import { formatDaysAway } from '../../i18n/targetText';
import { radius, spacing } from '../../theme/tokens';
import { PlanDateLine } from './PlanDateLine';
import { usePlanSummary } from './usePlanSummary';

const EMOJI_TILE_SIZE = 48;

/** `children` are controls below the plan's summary. */
export function PlanRow({ plan, children }: { plan: Plan; children?: ReactNode }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { daysAway, dateText, accessibilityLabel } = usePlanSummary(plan);
  const isUpcoming = daysAway >= 0;
  return (
    <Card style={styles.card}>
      <SpringPressable
        aria-label={accessibilityLabel}
        style={styles.summary}
        onPress={() => router.navigate(getCountdownPath(plan.id))}
      >
        <View style={[styles.emojiTile, { backgroundColor: colors.control }]}>
          <Emoji emoji={plan.data.emoji} />
        </View>
        <View style={styles.text}>
          <Text variant="bodyStrong">{plan.data.title}</Text>
          <PlanDateLine dateText={dateText} isShared={plan.data.shared} />
          {isUpcoming && isLargeText && (
            <Text variant="calloutStrong" tone="accent">
              {formatDaysAway(daysAway, t)}
            </Text>
          )}
        </View>
        {isUpcoming && !isLargeText && <DaysAwayCount daysAway={daysAway} size={28} />}
      </SpringPressable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: spacing.sm, overflow: 'hidden' },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  emojiTile: {
    width: EMOJI_TILE_SIZE,
    height: EMOJI_TILE_SIZE,
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, gap: spacing.xxs },
});
