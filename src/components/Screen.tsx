import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../hooks/useBottomInset';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { useTheme } from '../hooks/useTheme';
import { SPACE_BELOW_INPUT, spacing } from '../theme/tokens';
import { FooterFade } from './FooterFade';
import { ScreenBackground } from './ScreenBackground';

interface ScreenProps {
  header?: ReactNode;
  /** Stays above the keyboard, the tab bar and the home indicator. */
  footer?: ReactNode;
  /** Drawn over the gradient, behind the content. */
  background?: ReactNode;
  /** When false, `children` fill the space between header and footer, without padding. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  background,
  isScrollable = true,
  contentStyle,
  scrollViewRef,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerSize, measureFooter] = useLayoutSize();
  const paddingBottom = spacing.xxl + (footer ? 0 : bottomInset);
  return (
    <View style={[styles.fill, { paddingTop: insets.top, backgroundColor: colors.background }]}>
      <ScreenBackground />
      {background}
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          // Lets a keyboard scroll content that has no focusable element.
          tabIndex={0}
          bottomOffset={(footer ? footerSize.height : 0) + SPACE_BELOW_INPUT}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={{ paddingBottom: bottomInset, backgroundColor: colors.background }}
        >
          <FooterFade color={colors.background} />
          <View onLayout={measureFooter} style={styles.footer}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
  },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
