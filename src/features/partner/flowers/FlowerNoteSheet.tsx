import { StyleSheet, View } from 'react-native';
import { FeaturedCard } from '../../../components/FeaturedCard';
import { FlowerHead } from '../../../components/flowers/FlowerHead';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { Flower } from '../../../domain/records';
import { spacing } from '../../../theme/tokens';
import { useFlowerText } from './useFlowerText';

export function FlowerNoteSheet({ flower, onClose }: { flower: Flower; onClose: () => void }) {
  const text = useFlowerText(flower);
  return (
    <Sheet title={text.flower} onClose={onClose}>
      <View style={styles.flower}>
        <FlowerHead type={flower.data.type} size={184} shouldBloom />
      </View>
      <FeaturedCard style={styles.card}>
        <Text variant="subheading" size={21} align="center" selectable style={styles.note}>
          {text.note}
        </Text>
        <Text variant="captionStrong" tone="accent" align="center">
          {text.sender}
        </Text>
        <Text variant="caption" tone="muted" align="center">
          {text.date}
        </Text>
      </FeaturedCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  flower: { alignItems: 'center', paddingVertical: spacing.sm },
  card: { marginBottom: spacing.sm },
  note: { marginBottom: spacing.md },
});
