import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { FlowerType } from '../../domain/recordData';
import { useTheme } from '../../hooks/useTheme';
import {
  BOUQUET_BOUNDS,
  listHeadPositions,
  type HeadPosition,
} from '../../theme/flowers/bouquetLayout';
import { drawVase } from '../../theme/flowers/vase';
import { Drawing } from '../art/Drawing';
import { FlowerHead } from './FlowerHead';

export interface BouquetFlower {
  id: string;
  type: FlowerType;
  shouldBloom?: boolean;
}

interface BouquetProps<Item extends BouquetFlower> {
  /** From the front to the back. Flowers that do not fit are represented by filler. */
  flowers: readonly Item[];
  /** The side of the square. */
  size: number;
  /** Wraps each head, for example in a button. */
  renderHead?: (flower: Item, head: ReactNode) => ReactNode;
}

function getHeadStyle({ x, y, size, degrees }: HeadPosition, scale: number) {
  return {
    position: 'absolute',
    left: (x - size / 2) * scale,
    top: (y - size / 2) * scale,
    transform: [{ rotate: `${degrees}deg` }],
  } as const;
}

export function Bouquet<Item extends BouquetFlower>({
  flowers,
  size,
  renderHead = (_flower, head) => head,
}: BouquetProps<Item>) {
  const { colors } = useTheme();
  const vase = useMemo(() => drawVase(flowers.length, colors), [flowers.length, colors]);
  const scale = size / BOUQUET_BOUNDS.width;

  function renderPosition(position: HeadPosition, index: number) {
    const flower = flowers[index];
    if (!flower) return null;
    const { id, type, shouldBloom } = flower;
    const head = <FlowerHead type={type} size={position.size * scale} shouldBloom={shouldBloom} />;
    return (
      <View key={id} style={getHeadStyle(position, scale)}>
        {renderHead(flower, head)}
      </View>
    );
  }

  return (
    <View style={{ width: size, height: size }}>
      <Drawing shapes={vase} bounds={BOUQUET_BOUNDS} width={size} />
      {listHeadPositions(flowers.length).map(renderPosition).reverse()}
    </View>
  );
}
