import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { applyAlpha } from '../../theme/color';
import { TabButton } from './TabButton';

/** Excludes the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 56;

/** `BlurView` does not blur on Android by default, so the tint alone keeps the labels readable. */
const TINT_ALPHA = Platform.OS === 'android' ? 0.97 : 0.86;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { colors, mode } = useTheme();
  const surfaceStyle = {
    height: TAB_BAR_HEIGHT + insets.bottom,
    paddingBottom: insets.bottom,
    backgroundColor: applyAlpha(colors.background, TINT_ALPHA),
    borderTopColor: colors.border,
  };
  return (
    <BlurView tint={mode} intensity={60} style={styles.bar}>
      <View role="tablist" style={[styles.tabs, surfaceStyle]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            options={descriptors[route.key]?.options ?? {}}
            isSelected={index === state.index}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
          />
        ))}
      </View>
    </BlurView>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  tabs: { flexDirection: 'row', borderTopWidth: 1 },
});
