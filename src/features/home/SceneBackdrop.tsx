import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { HEADER_BOTTOM_Y, SCENE_BOUNDS } from '../../theme/art/sceneLayout';
import { useSceneScale } from './useSceneScale';

/** Extends above its parent, behind the header, and below it, behind the first card. */
export function SceneBackdrop({ children }: PropsWithChildren) {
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
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', pointerEvents: 'none' },
  overscrollSky: { position: 'absolute', bottom: '99%', width: '100%', height: '100%' },
});
