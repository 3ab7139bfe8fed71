import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabBarHeightContext } from '../context/TabBarHeightContext';

/** Returns the height that the tab bar or the home indicator covers at the bottom of a screen. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(TabBarHeightContext) ?? insets.bottom;
}
