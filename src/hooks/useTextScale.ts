import { useContext } from 'react';
import { TypographyContext } from '../context/TypographyContext';

const LARGE_TEXT_SCALE = 1.4;

export function useTextScale(): number {
  return useContext(TypographyContext).textScale;
}

/** Whether text is so large that a row must be laid out as a column. */
export function useIsLargeText(): boolean {
  return useTextScale() >= LARGE_TEXT_SCALE;
}
