import type { Card } from './Card';
import type { CardFontRole, MeasureStyledText, TextRun } from './textRuns';

const MEASUREMENT_FONT_SIZE = 100;
/** From the centre of a capital to its baseline, in ems. Engines disagree on `middle`. */
const BASELINE_OFFSET = 0.35;

export interface TextPainter {
  measureText: MeasureStyledText;
  paintRuns: (runs: readonly TextRun[], opacity?: number) => void;
}

export function createTextPainter(
  context: CanvasRenderingContext2D,
  { fonts, theme }: Card,
): TextPainter {
  function setFont(role: CardFontRole, fontSize: number): void {
    context.font = `600 ${fontSize}px ${fonts[role] ?? 'system-ui'}, sans-serif`;
  }

  return {
    measureText(text, role) {
      setFont(role, MEASUREMENT_FONT_SIZE);
      return context.measureText(text).width / MEASUREMENT_FONT_SIZE;
    },

    paintRuns(runs, opacity = 1) {
      context.save();
      context.globalAlpha = opacity;
      context.textAlign = 'center';
      for (const { text, role, color, x, y, fontSize } of runs) {
        setFont(role, fontSize);
        context.fillStyle = theme.colors[color];
        context.fillText(text, x, y + fontSize * BASELINE_OFFSET);
      }
      context.restore();
    },
  };
}
