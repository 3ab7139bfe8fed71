import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../hooks/useTheme';
import type { PhotoSource } from '../../../services/Photos';
import { applyAlpha } from '../../../theme/color';
import { radius, spacing } from '../../../theme/tokens';

const SOURCES = [
  { source: 'camera', Icon: Camera, colorName: 'accent' },
  { source: 'gallery', Icon: Images, colorName: 'highlight' },
] as const;

interface SourceChoiceProps {
  isPreparing: boolean;
  onSelect: (source: PhotoSource) => void;
}

export function SourceChoice({ isPreparing, onSelect }: SourceChoiceProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (isPreparing) {
    return (
      <Card style={styles.tile}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text role="status" tone="muted" align="center">
          {t('media.snap.preparing')}
        </Text>
      </Card>
    );
  }
  return (
    <View style={styles.row}>
      {SOURCES.map(({ source, Icon, colorName }) => (
        <Card key={source} onPress={() => onSelect(source)} style={[styles.tile, styles.option]}>
          <View style={[styles.badge, { backgroundColor: applyAlpha(colors[colorName], 0.14) }]}>
            <Icon size={28} strokeWidth={1.75} color={colors[colorName]} />
          </View>
          <Text variant="bodyStrong" align="center" maxScale={1.5}>
            {t(`media.snap.${source}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  option: { flex: 1, justifyContent: 'flex-start', paddingTop: spacing.xxl },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: 148,
    paddingHorizontal: spacing.sm,
  },
  badge: { padding: spacing.lg, borderRadius: radius.pill },
});
