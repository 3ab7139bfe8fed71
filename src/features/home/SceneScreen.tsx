import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AfterFirstFrame } from '../../components/AfterFirstFrame';
import { FooterFade } from '../../components/FooterFade';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useTheme } from '../../hooks/useTheme';
import { listParticles } from '../../theme/art/particles';
import { HEADER_BOTTOM_Y, LANDSCAPE_BOTTOM_Y } from '../../theme/art/sceneLayout';
import { applyAlpha } from '../../theme/color';
import { spacing } from '../../theme/tokens';
import { SceneBackdrop } from './SceneBackdrop';
import { SceneDrawing } from './SceneDrawing';
import { SceneSprites } from './SceneSprites';
import { useSceneScale } from './useSceneScale';

interface SceneScreenProps {
  header: ReactNode;
  /** Drawn over the scene, in a view that spans `HEADER_BOTTOM_Y` to `LANDSCAPE_BOTTOM_Y`. */
  sceneContent: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose header and content scroll with the theme's scene. */
export function SceneScreen({ header, sceneContent, footer, children }: SceneScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const scale = useSceneScale();
  const paddingBottom = spacing.lg + (footer ? 0 : bottomInset);
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingTop: insets.top, paddingBottom }}
      >
        <View style={styles.header}>{header}</View>
        <View style={{ height: (LANDSCAPE_BOTTOM_Y - HEADER_BOTTOM_Y) * scale }}>
          <SceneBackdrop>
            <AfterFirstFrame render={() => <SceneDrawing />} />
          </SceneBackdrop>
          <AfterFirstFrame render={() => <SceneSprites listSprites={listParticles} />} />
          {sceneContent}
        </View>
        <View style={styles.content}>
          <AfterFirstFrame render={() => children} />
        </View>
      </ScrollView>
      <LinearGradient
        colors={[colors.gradientStart, applyAlpha(colors.gradientStart, 0)]}
        locations={[0.7, 1]}
        style={[styles.statusBarScrim, { height: insets.top + spacing.sm }]}
      />
      {footer ? (
        <View style={{ paddingBottom: bottomInset }}>
          <FooterFade color={colors.background} />
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { zIndex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.page },
  statusBarScrim: { position: 'absolute', top: 0, width: '100%', pointerEvents: 'none' },
});
