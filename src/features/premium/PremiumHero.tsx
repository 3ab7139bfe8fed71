import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AccentHeadline } from '../../components/AccentHeadline';
import { Bouquet } from '../../components/flowers/Bouquet';
import { FLOWER_TYPES } from '../../domain/recordData';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { spacing } from '../../theme/tokens';

const FLOWERS = FLOWER_TYPES.map((type) => ({ id: type, type }));
const COMPACT_BOUQUET_SIZE = 68;
/** Fractions of the window height. */
const BOUQUET_RATIOS = { withOffers: 0.175, withoutOffers: 0.24 };

/** With `hasOffers`, the hero is smaller, which keeps the purchase button in the viewport. */
export function PremiumHero({ headline, hasOffers }: { headline: string; hasOffers: boolean }) {
  const { height } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  if (isCompact) {
    return (
      <View style={styles.row}>
        <Bouquet flowers={FLOWERS} size={COMPACT_BOUQUET_SIZE} />
        <AccentHeadline text={headline} size={23} align="center" />
      </View>
    );
  }
  const ratio = hasOffers ? BOUQUET_RATIOS.withOffers : BOUQUET_RATIOS.withoutOffers;
  return (
    <View style={styles.column}>
      <Bouquet flowers={FLOWERS} size={height * ratio} />
      <AccentHeadline text={headline} align="center" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  column: { alignItems: 'center', gap: spacing.sm },
});
