import { SCENE_WIDTH } from '../../../theme/art/sceneLayout';

/** Returns a context in scene units, with x = 0 at the centre and `topY` at the top edge. */
export function getSceneContext(canvas: HTMLCanvasElement, topY: number): CanvasRenderingContext2D {
  const context = canvas.getContext('2d', { alpha: false });
  if (!context) throw new Error(`No 2D context for a ${canvas.width}x${canvas.height} canvas`);
  const scale = canvas.width / SCENE_WIDTH;
  context.setTransform(scale, 0, 0, scale, canvas.width / 2, -topY * scale);
  context.textRendering = 'geometricPrecision';
  return context;
}

/** Copies pixel for pixel, whatever the transform of `target`. */
export function copyCanvas(source: HTMLCanvasElement, target: CanvasRenderingContext2D): void {
  target.save();
  target.resetTransform();
  target.drawImage(source, 0, 0);
  target.restore();
}

/** Calls `paint` with the origin moved down by `y` and with lengths multiplied by `scale`. */
export function paintTransformed(
  context: CanvasRenderingContext2D,
  { y, scale }: { y: number; scale: number },
  paint: () => void,
): void {
  context.save();
  context.transform(scale, 0, 0, scale, 0, y);
  paint();
  context.restore();
}
