import BottomSheet from '@gorhom/bottom-sheet';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Easing, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../hooks/useTheme';
import { motion, radius, spacing } from '../../theme/tokens';
import { FooterFade } from '../FooterFade';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetHeader } from './SheetHeader';
import { SheetScrollView } from './SheetScrollView';
import type { SheetEntry } from './sheetStack';
import { useSheetLifecycle } from './useSheetLifecycle';

const ANIMATION = { duration: motion.normalMs, easing: Easing.out(Easing.cubic) };

export function SheetFrame({ entry, isTopmost }: { entry: SheetEntry; isTopmost: boolean }) {
  const { title, footer, isScrollable = true, children, status, onRequestClose } = entry;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { sheetRef, requestCloseAfterDrag } = useSheetLifecycle(entry, isTopmost);
  const sheetIndex = useSharedValue(-1);
  const [headerSize, measureHeader] = useLayoutSize();
  const [footerSize, measureFooter] = useLayoutSize();
  const [containerSize, measureContainer] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  const naturalHeight = Math.ceil(headerSize.height + contentHeight + footerSize.height);
  // When the keyboard shrinks its container, `BottomSheet` ignores a move to the container's top
  // edge, which would leave the footer under the keyboard. The sheet therefore always leaves a gap.
  const maxHeight = containerSize.height - insets.top - spacing.sm;
  const height = isScrollable ? Math.min(naturalHeight, maxHeight) : maxHeight;
  // A snap point must be positive, also before the first layout.
  const snapPoints = useMemo(() => [Math.max(1, height)], [height]);

  return (
    <View
      aria-hidden={!isTopmost}
      pointerEvents={status === 'open' ? 'auto' : 'none'}
      style={[styles.layer, status === 'hidden' && styles.hidden]}
    >
      <SheetBackdrop sheetIndex={sheetIndex} onPress={onRequestClose} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={styles.fill}
      >
        <View pointerEvents="box-none" onLayout={measureContainer} style={styles.fill}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            snapPoints={snapPoints}
            topInset={insets.top}
            animatedIndex={sheetIndex}
            animationConfigs={ANIMATION}
            enableDynamicSizing={false}
            enableOverDrag={false}
            // Any other factor pads the sheet, which then overflows its container.
            overDragResistanceFactor={0}
            enablePanDownToClose
            handleComponent={null}
            backgroundComponent={null}
            onClose={requestCloseAfterDrag}
          >
            <View
              role="dialog"
              aria-label={title}
              onAccessibilityEscape={onRequestClose}
              style={[
                styles.sheet,
                { backgroundColor: colors.sheet, boxShadow: `inset 0 1px 0 ${colors.border}` },
              ]}
            >
              <View onLayout={measureHeader}>
                <SheetHeader title={title} onClose={onRequestClose} />
              </View>
              {isScrollable ? (
                <SheetScrollView onContentHeightChange={setContentHeight}>
                  {children}
                </SheetScrollView>
              ) : (
                <View style={styles.fill}>{children}</View>
              )}
              <View onLayout={measureFooter} style={{ paddingBottom: insets.bottom }}>
                <FooterFade color={colors.sheet} />
                {footer ? <View style={styles.footer}>{footer}</View> : null}
              </View>
            </View>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0 },
  // Unlike `display: 'none'`, this keeps the measured layout.
  hidden: { transform: [{ translateY: '-100%' }] },
  fill: { flex: 1 },
  sheet: { flex: 1, borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
