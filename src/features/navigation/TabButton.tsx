import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SpringPressable } from '../../components/SpringPressable';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { iconSize, radius, spacing } from '../../theme/tokens';

interface TabButtonProps {
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({
  options: { title, tabBarIcon, tabBarBadge },
  isSelected,
  onPress,
}: TabButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = isSelected ? colors.accent : colors.mutedForeground;
  return (
    <SpringPressable
      role="tab"
      aria-label={
        tabBarBadge ? t('common.tabs.withUnread', { title, count: Number(tabBarBadge) }) : title
      }
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      haptic="selection"
      onPress={onPress}
      style={styles.button}
    >
      <View>
        {tabBarIcon?.({ focused: isSelected, color, size: iconSize.lg })}
        {tabBarBadge ? (
          <View
            style={[
              styles.badge,
              { backgroundColor: colors.highlight, borderColor: colors.background },
            ]}
          />
        ) : null}
      </View>
      <Text
        variant="captionStrong"
        tone={isSelected ? 'accent' : 'muted'}
        size={11}
        maxScale={1.2}
        numberOfLines={1}
      >
        {title}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  badge: {
    position: 'absolute',
    top: -2,
    right: -5,
    width: 13,
    height: 13,
    borderRadius: radius.pill,
    borderWidth: 2,
  },
});
