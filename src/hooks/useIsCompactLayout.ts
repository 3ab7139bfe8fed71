import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from './useTextScale';

const MIN_REGULAR_WINDOW_HEIGHT = 700;

/** Whether decoration would push a screen's controls out of view. */
export function useIsCompactLayout(): boolean {
  const isShortWindow = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  return useIsLargeText() || isShortWindow;
}
