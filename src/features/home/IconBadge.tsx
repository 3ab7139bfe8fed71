import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { applyAlpha } from '../../theme/color';
import { iconSize, radius } from '../../theme/tokens';

export function IconBadge({ icon: Icon }: { icon: LucideIcon }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: applyAlpha(colors.accent, 0.14) }]}>
      <Icon size={iconSize.lg} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
