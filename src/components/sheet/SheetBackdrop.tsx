import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useTheme } from '../../hooks/useTheme';

interface SheetBackdropProps {
  /** From -1, closed, to 0, open. */
  sheetIndex: SharedValue<number>;
  onPress: () => void;
}

/** Hidden from screen readers, which have the sheet's Close button. */
export function SheetBackdrop({ sheetIndex, onPress }: SheetBackdropProps) {
  const { colors } = useTheme();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: sheetIndex.get() + 1 }));
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, opacityStyle]}
    >
      <Pressable tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
