import { useWindowDimensions } from 'react-native';
import { spacing } from '../../theme/tokens';

/** Returns the width of one of `columnCount` equal tiles between the page margins. */
export function useTileWidth(columnCount: number, gap: number): number {
  const rowWidth = useWindowDimensions().width - 2 * spacing.page;
  return (rowWidth - (columnCount - 1) * gap) / columnCount;
}
