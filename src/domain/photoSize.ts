const MAX_PHOTO_SIDE_PX = 1600;
export const TARGET_PHOTO_BYTES = 500_000;

export interface PhotoSize {
  width: number;
  height: number;
}

/** Scales a size down to `MAX_PHOTO_SIDE_PX`, and never up. */
export function limitPhotoSize({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  const scaleSide = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}
