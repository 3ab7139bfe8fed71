import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '../../components/art/Drawing';
import { Text } from '../../components/Text';
import { getAnniversaryProgress } from '../../domain/anniversary';
import { countDaysTogether } from '../../domain/counter';
import type { CoupleData } from '../../domain/recordData';
import { useFormatter } from '../../hooks/useLocale';
import { useStartOfToday } from '../../hooks/useTime';
import { getRingNumeralSize } from '../../theme/art/numeralSize';
import { listParticles } from '../../theme/art/particles';
import { drawRing } from '../../theme/art/ring';
import { drawScene } from '../../theme/art/scene';
import { RING_CENTER, SCENE_WIDTH } from '../../theme/art/sceneLayout';
import { transformShapes, type Bounds } from '../../theme/art/shapes';
import { drawSprites } from '../../theme/art/sprites';
import type { Theme } from '../../theme/themes';

const THUMBNAIL_BOUNDS: Bounds = { x: 0, y: 96, width: SCENE_WIDTH, height: 436 };
/** The ring is smaller than on Home, which leaves more of the scene visible. */
const RING_SCALE = 0.92;

export interface ThemeThumbnailProps {
  theme: Theme;
  couple: CoupleData;
  width: number;
}

/** A static picture of Home in `theme`. */
export function ThemeThumbnail({ theme, couple, width }: ThemeThumbnailProps) {
  const startOfToday = useStartOfToday();
  const numeral = useFormatter().formatNumber(countDaysTogether(couple, startOfToday));
  const progress = getAnniversaryProgress(couple.startDate, startOfToday);
  const shapes = useMemo(
    () => [
      ...drawScene(theme),
      ...drawSprites(listParticles(theme)),
      transformShapes({ ...RING_CENTER, scale: RING_SCALE }, drawRing(theme, progress)),
    ],
    [theme, progress],
  );
  const scale = width / SCENE_WIDTH;
  return (
    <View>
      <Drawing shapes={shapes} bounds={THUMBNAIL_BOUNDS} width={width} />
      <View
        style={[styles.ringContent, { height: (RING_CENTER.y - THUMBNAIL_BOUNDS.y) * 2 * scale }]}
      >
        <Text
          variant="display"
          size={getRingNumeralSize(numeral) * RING_SCALE * scale}
          style={{ color: theme.colors.foreground }}
        >
          {numeral}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ringContent: {
    position: 'absolute',
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
