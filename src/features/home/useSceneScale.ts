import { useWindowDimensions } from 'react-native';
import { SCENE_WIDTH } from '../../theme/art/sceneLayout';

/** Returns the points per scene unit at which the scene fills the window's width. */
export function useSceneScale(): number {
  return useWindowDimensions().width / SCENE_WIDTH;
}
