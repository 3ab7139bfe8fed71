import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../hooks/useLocale';
import { Text } from './Text';

/** The count at the trailing edge of a card. `size` is the font size of its numeral. */
export function DaysAwayCount({ daysAway, size }: { daysAway: number; size: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  if (daysAway === 0) {
    return (
      <Text variant="subheading" tone="highlight">
        {t('targets.today')}
      </Text>
    );
  }
  return (
    <View>
      <Text variant="numeral" size={size} tone="accent" align="right">
        {formatNumber(daysAway)}
      </Text>
      <Text variant="caption" tone="muted" align="right">
        {t('targets.dayUnit', { count: daysAway })}
      </Text>
    </View>
  );
}
