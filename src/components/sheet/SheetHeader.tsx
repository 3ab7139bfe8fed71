import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface SheetHeaderProps {
  title: string;
  onClose: () => void;
}

export function SheetHeader({ title, onClose }: SheetHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <View style={[styles.handle, { backgroundColor: colors.disabledForeground }]} />
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant="heading"
          maxScale={1.2}
          numberOfLines={3}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
  handle: { alignSelf: 'center', width: 38, height: 4, borderRadius: radius.pill },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
