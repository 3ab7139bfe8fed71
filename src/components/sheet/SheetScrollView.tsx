import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { SPACE_BELOW_INPUT, spacing } from '../../theme/tokens';

interface SheetScrollViewProps {
  onContentHeightChange: (height: number) => void;
}

/** Scrolls to the focused input when the keyboard shortens the sheet. */
export function SheetScrollView({
  onContentHeightChange,
  children,
}: PropsWithChildren<SheetScrollViewProps>) {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const [viewport, measureViewport] = useLayoutSize();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  useEffect(() => {
    if (!isKeyboardVisible || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = top + height + SPACE_BELOW_INPUT - viewport.height;
        if (y > 0) scrollViewRef.current?.scrollTo({ y, animated: false });
      },
    );
  }, [isKeyboardVisible, viewport.height]);

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={measureViewport}
    >
      <View
        ref={contentRef}
        onLayout={(event) => onContentHeightChange(event.nativeEvent.layout.height)}
        style={styles.content}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
