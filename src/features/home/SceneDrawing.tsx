import { useMemo } from 'react';
import Animated, { css } from 'react-native-reanimated';
import { Drawing } from '../../components/art/Drawing';
import { useTheme } from '../../hooks/useTheme';
import { drawScene } from '../../theme/art/scene';
import { SCENE_BOUNDS } from '../../theme/art/sceneLayout';
import { motion } from '../../theme/tokens';
import { useSceneScale } from './useSceneScale';

const FADE_IN_STYLE = {
  animationName: css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } }),
  animationDuration: motion.slowMs,
};

export function SceneDrawing() {
  const theme = useTheme();
  const width = SCENE_BOUNDS.width * useSceneScale();
  const shapes = useMemo(() => drawScene(theme), [theme]);
  return (
    <Animated.View testID={`scene-${theme.decorationId}`} style={FADE_IN_STYLE}>
      <Drawing shapes={shapes} bounds={SCENE_BOUNDS} width={width} />
    </Animated.View>
  );
}
