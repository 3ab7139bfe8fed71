import { LinearGradient } from 'expo-linear-gradient';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { Drawing } from '../../components/art/Drawing';
import { useTheme } from '../../hooks/useTheme';
import { drawScene } from '../../theme/art/scene';
import { HEADER_BOTTOM_Y, SCENE_BOUNDS } from '../../theme/art/sceneLayout';
import { motion } from '../../theme/tokens';
import { AfterFirstFrame } from './AfterFirstFrame';
import { useSceneScale } from './useSceneScale';

const FADE_IN_STYLE = {
  animationName: css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } }),
  animationDuration: motion.slowMs,
};

function SceneDrawing({ width }: { width: number }) {
  const theme = useTheme();
  const shapes = useMemo(() => drawScene(theme), [theme]);
  return (
    <Animated.View testID={`scene-${theme.decorationId}`} style={FADE_IN_STYLE}>
      <Drawing shapes={shapes} bounds={SCENE_BOUNDS} width={width} />
    </Animated.View>
  );
}

/** Extends above its parent, behind the header, and below it, behind the first card. */
export function SceneBackdrop() {
  const { colors } = useTheme();
  const scale = useSceneScale();
  const width = SCENE_BOUNDS.width * scale;
  const top = Math.round((SCENE_BOUNDS.y - HEADER_BOTTOM_Y) * scale);
  return (
    <View style={[styles.backdrop, { top, width, height: SCENE_BOUNDS.height * scale }]}>
      <View style={[styles.overscrollSky, { backgroundColor: colors.gradientStart }]} />
      <LinearGradient
        colors={[
          colors.gradientStart,
          colors.gradientStart,
          colors.gradientMiddle,
          colors.background,
        ]}
        style={StyleSheet.absoluteFill}
      />
      <AfterFirstFrame>
        <SceneDrawing width={width} />
      </AfterFirstFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', pointerEvents: 'none' },
  overscrollSky: { position: 'absolute', bottom: '99%', width: '100%', height: '100%' },
});
