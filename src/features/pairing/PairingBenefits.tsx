import BookHeart from 'lucide-react-native/icons/book-heart';
import Flower2 from 'lucide-react-native/icons/flower-2';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Entrance } from '../../components/Entrance';
import { Text } from '../../components/Text';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTheme } from '../../hooks/useTheme';
import { iconSize, spacing } from '../../theme/tokens';

const BENEFITS = [
  { name: 'story', Icon: BookHeart },
  { name: 'notes', Icon: MessageCircleHeart },
  { name: 'flowers', Icon: Flower2 },
] as const;

export function PairingBenefits() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (useIsCompactLayout()) return null;
  return (
    <View style={styles.row}>
      {BENEFITS.map(({ name, Icon }, index) => (
        <Entrance key={name} index={index} style={styles.column}>
          <Card style={styles.card}>
            <Icon size={iconSize.lg} color={colors.accent} />
            <Text variant="caption" align="center" maxScale={1.15}>
              {t(`pairing.tab.benefits.${name}`)}
            </Text>
          </Card>
        </Entrance>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.sm },
  column: { flex: 1 },
  card: { flexGrow: 1, alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.sm },
});
