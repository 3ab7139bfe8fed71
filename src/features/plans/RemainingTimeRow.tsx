import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import type { RemainingTime } from '../../domain/planTime';
import { formatTwoDigits } from '../../domain/timeOfDay';
import { useFormatter } from '../../hooks/useLocale';

const MAX_NUMERAL_SIZE = 52;
/** Fits a four-digit day count beside the hours and minutes. */
const NUMERAL_SIZE_PER_WINDOW_WIDTH = 0.13;

export function RemainingTimeRow({ days, hours, minutes }: RemainingTime) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { width } = useWindowDimensions();
  const numeralSize = Math.min(MAX_NUMERAL_SIZE, width * NUMERAL_SIZE_PER_WINDOW_WIDTH);
  const columns = [
    { numeral: formatNumber(days), unit: t('targets.dayUnit', { count: days }) },
    { numeral: formatTwoDigits(hours), unit: t('plans.hourUnit', { count: hours }) },
    { numeral: formatTwoDigits(minutes), unit: t('plans.minuteUnit', { count: minutes }) },
  ];
  return (
    <View role="timer" style={styles.row}>
      {columns.map(({ numeral, unit }) => (
        <View key={unit} accessible style={styles.column}>
          <Text variant="numeral" size={numeralSize} maxScale={1}>
            {numeral}
          </Text>
          <Text variant="caption" tone="muted" maxScale={1.5}>
            {unit}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flexGrow: 1, minWidth: '28%', alignItems: 'center' },
});
