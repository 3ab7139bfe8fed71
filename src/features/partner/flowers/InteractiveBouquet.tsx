import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Entrance } from '../../../components/Entrance';
import { Bouquet } from '../../../components/flowers/Bouquet';
import { SpringPressable } from '../../../components/SpringPressable';
import { Text } from '../../../components/Text';
import type { Flower } from '../../../domain/records';
import { spacing } from '../../../theme/tokens';
import { useBouquetFlowers } from './useFlowers';

/** Keeps the vase and its hint above the footer on a short screen. */
const MAX_WINDOW_HEIGHT_RATIO = 0.42;

interface InteractiveBouquetProps {
  flowers: readonly Flower[];
  onSelect: (flowerId: string) => void;
}

export function InteractiveBouquet({ flowers, onSelect }: InteractiveBouquetProps) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  return (
    <Entrance style={styles.container}>
      <Bouquet
        flowers={useBouquetFlowers(flowers)}
        size={Math.min(width - 2 * spacing.xxxl, Math.floor(height * MAX_WINDOW_HEIGHT_RATIO))}
        renderHead={({ id, type }, head) => (
          <SpringPressable
            aria-label={t('partner.flowers.readNote', {
              flower: t(`partner.flowers.types.${type}`),
            })}
            onPress={() => onSelect(id)}
          >
            {head}
          </SpringPressable>
        )}
      />
      <Text variant="caption" tone="muted" align="center">
        {t('partner.vase.hint')}
      </Text>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
});
