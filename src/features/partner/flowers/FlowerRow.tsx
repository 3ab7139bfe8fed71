import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { FlowerHead } from '../../../components/flowers/FlowerHead';
import { Text } from '../../../components/Text';
import type { Flower } from '../../../domain/records';
import { spacing } from '../../../theme/tokens';
import { useFlowerText } from './useFlowerText';

export function FlowerRow({ flower, onPress }: { flower: Flower; onPress: () => void }) {
  const { t } = useTranslation();
  const text = useFlowerText(flower);
  return (
    <Card label={t('partner.flowers.rowLabel', text)} onPress={onPress} style={styles.row}>
      <FlowerHead type={flower.data.type} size={48} />
      <View style={styles.body}>
        <Text numberOfLines={2}>{text.note}</Text>
        <Text variant="caption" tone="muted">
          {t('partner.flowers.rowCaption', text)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
  },
  body: { flex: 1, gap: spacing.xxs },
});
