import type { EdgeInsets } from 'react-native-safe-area-context';

/** Returns the safe area of an iPhone SE, 14 or 15 Pro Max, whichever `screenHeight` resembles. */
export function getDeviceInsets(screenHeight: number): EdgeInsets {
  if (screenHeight < 700) return { top: 20, bottom: 0, left: 0, right: 0 };
  return { top: screenHeight < 900 ? 47 : 59, bottom: 34, left: 0, right: 0 };
}
