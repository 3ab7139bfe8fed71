import { isGroup, type Paint, type PathShape, type Shape } from '../../../theme/art/shapes';
import { applyAlpha } from '../../../theme/color';

function createStyle(context: CanvasRenderingContext2D, paint: Paint): string | CanvasGradient {
  if (typeof paint === 'string') return paint;
  const gradient =
    paint.type === 'linear'
      ? context.createLinearGradient(...paint.start, ...paint.end)
      : context.createRadialGradient(...paint.center, 0, ...paint.center, paint.radius);
  for (const [offset, color, opacity] of paint.stops) {
    gradient.addColorStop(offset, applyAlpha(color, opacity));
  }
  return gradient;
}

function paintPath(context: CanvasRenderingContext2D, shape: PathShape): void {
  const path = new Path2D(shape.path);
  context.globalAlpha *= shape.opacity ?? 1;
  if (shape.fill) {
    context.fillStyle = createStyle(context, shape.fill);
    context.fill(path);
  }
  if (shape.stroke) {
    context.strokeStyle = createStyle(context, shape.stroke);
    context.lineWidth = shape.strokeWidth ?? 1;
    context.lineCap = 'round';
    context.lineJoin = 'round';
    context.stroke(path);
  }
}

export function paintShapes(context: CanvasRenderingContext2D, shapes: readonly Shape[]): void {
  for (const shape of shapes) {
    context.save();
    if (isGroup(shape)) {
      context.transform(...shape.matrix);
      paintShapes(context, shape.children);
    } else {
      paintPath(context, shape);
    }
    context.restore();
  }
}
