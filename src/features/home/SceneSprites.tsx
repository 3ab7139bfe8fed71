import { useMemo } from 'react';
import { SpriteLayer } from '../../components/art/SpriteLayer';
import { useTheme } from '../../hooks/useTheme';
import { HEADER_BOTTOM_Y } from '../../theme/art/sceneLayout';
import type { Sprite } from '../../theme/art/sprites';
import type { Theme } from '../../theme/themes';
import { useSceneScale } from './useSceneScale';

interface SceneSpritesProps {
  listSprites: (theme: Theme) => Sprite[];
  testID?: string;
}

export function SceneSprites({ listSprites, testID }: SceneSpritesProps) {
  const theme = useTheme();
  const scale = useSceneScale();
  const sprites = useMemo(() => listSprites(theme), [listSprites, theme]);
  return <SpriteLayer sprites={sprites} scale={scale} originY={HEADER_BOTTOM_Y} testID={testID} />;
}
