import type { Canvas, CanvasKit, Paint, Typeface } from 'canvaskit-wasm';

import type { Point } from '../../types/geometry';

/** Without `lineWidth` a shape is filled. */
interface PaintStyle {
  color: string;
  lineWidth?: number;
}

export interface SheetPainter {
  drawPolyline(points: Point[], style: PaintStyle): void;
  drawCircle(centre: Point, radius: number, style: PaintStyle): void;
  drawText(text: string, centre: Point, style: PaintStyle & { fontSize: number }): void;
}

/** Distance from the visual centre of a Klee One glyph down to its baseline, in ems. */
const BASELINE_OFFSET = 0.36;

export function createSheetPainter(
  canvasKit: CanvasKit,
  canvas: Canvas,
  typeface: Typeface | null,
): SheetPainter {
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setStrokeCap(canvasKit.StrokeCap.Round);
  paint.setStrokeJoin(canvasKit.StrokeJoin.Round);
  const font = new canvasKit.Font(typeface);
  font.setSubpixel(true);
  font.setLinearMetrics(true);

  const getPaint = ({ color, lineWidth }: PaintStyle): Paint => {
    paint.setColor(canvasKit.parseColorString(color));
    paint.setStyle(lineWidth ? canvasKit.PaintStyle.Stroke : canvasKit.PaintStyle.Fill);
    paint.setStrokeWidth(lineWidth ?? 0);
    return paint;
  };

  return {
    drawPolyline(points, style) {
      const builder = new canvasKit.PathBuilder();
      builder.addPolygon(
        points.flatMap(({ x, y }) => [x, y]),
        false,
      );
      canvas.drawPath(builder.detachAndDelete(), getPaint(style));
    },
    drawCircle({ x, y }, radius, style) {
      canvas.drawCircle(x, y, radius, getPaint(style));
    },
    drawText(text, { x, y }, style) {
      font.setSize(style.fontSize);
      const width = font
        .getGlyphWidths(font.getGlyphIDs(text))
        .reduce((sum, advance) => sum + advance, 0);
      canvas.drawText(
        text,
        x - width / 2,
        y + BASELINE_OFFSET * style.fontSize,
        getPaint(style),
        font,
      );
    },
  };
}
