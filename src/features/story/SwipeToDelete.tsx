import Trash from 'lucide-react-native/icons/trash';
import { useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { SpringPressable } from '../../components/SpringPressable';
import { useTheme } from '../../hooks/useTheme';
import { iconSize, radius, spacing } from '../../theme/tokens';

function DeleteIndicator({ progress }: { progress: SharedValue<number> }) {
  const { colors } = useTheme();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.indicator, { backgroundColor: colors.danger }, opacityStyle]}
    >
      <Trash size={iconSize.lg} color={colors.dangerForeground} />
    </Animated.View>
  );
}

interface SwipeToDeleteProps {
  label: string;
  onPress: () => void;
  onRequestDelete: () => void;
}

/** A button that requests deletion when swiped to the left, or by a screen reader's action. */
export function SwipeToDelete({
  label,
  onPress,
  onRequestDelete,
  children,
}: PropsWithChildren<SwipeToDeleteProps>) {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The button moves with the pointer, so the end of a swipe can also arrive as a press.
  const hasSwipedRef = useRef(false);
  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={6}
      containerStyle={styles.container}
      renderRightActions={(progress) => <DeleteIndicator progress={progress} />}
      onSwipeableOpenStartDrag={() => {
        hasSwipedRef.current = true;
      }}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onRequestDelete();
      }}
    >
      <SpringPressable
        aria-label={label}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={onRequestDelete}
        onPressIn={() => {
          hasSwipedRef.current = false;
        }}
        onPress={() => {
          if (!hasSwipedRef.current) onPress();
        }}
      >
        {children}
      </SpringPressable>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, borderRadius: radius.lg },
  indicator: {
    justifyContent: 'center',
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.xxl,
    borderRadius: radius.lg,
  },
});
