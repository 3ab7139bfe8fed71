import { useMemo } from 'react';
import { useTheme } from '../hooks/useTheme';
import { drawLogo, LOGO_BOUNDS } from '../theme/art/logo';
import { Drawing } from './art/Drawing';

const STROKE_WIDTH = 7;

/** `size` is the width. */
export function Logo({ size }: { size: number }) {
  const { accent, accentSecondary } = useTheme().colors;
  const shapes = useMemo(
    () => drawLogo(accent, accentSecondary, STROKE_WIDTH),
    [accent, accentSecondary],
  );
  return <Drawing shapes={shapes} bounds={LOGO_BOUNDS} width={size} />;
}
