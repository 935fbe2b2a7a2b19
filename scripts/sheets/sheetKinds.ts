import { GRID_SIZE } from '../../constants/grid';
import { colors, palettes } from '../../constants/theme';
import {
  ARROW_LINE_WIDTH,
  getArrows,
  NUMBER_FONT_SCALE,
  NUMBER_RADIUS,
} from '../../lib/ink/annotations';
import { getNibOutline } from '../../lib/ink/nibOutline';
import type { Kanji } from '../../types/kanji';
import type { Stroke } from '../../types/stroke';
import { sampleModelStroke } from './sampleModelStroke';
import type { SheetPainter } from './sheetPainter';

export interface SheetKind {
  name: string;
  columnCount: number;
  rowCount: number;
  /** In units. A cell is one box high. */
  cellWidth: number;
  drawCell(painter: SheetPainter, kanji: Kanji): void;
}

const ENDING_COLORS: Record<Stroke['ending'], string> = {
  stop: palettes.blue.accent,
  hook: palettes.fail.accent,
  sweep: palettes.pass.accent,
  none: '#B4B1AA',
};

function drawEndingsCell(painter: SheetPainter, { id, strokes }: Kanji): void {
  for (const stroke of strokes) {
    painter.drawPolyline(getNibOutline(sampleModelStroke(stroke)), {
      color: ENDING_COLORS[stroke.ending],
    });
  }
  for (const { index, numberPosition } of strokes) {
    painter.drawText(String(index), numberPosition, { color: colors.text, fontSize: 5.5 });
  }
  painter.drawText(
    id,
    { x: 1.33 * GRID_SIZE, y: GRID_SIZE / 2 },
    { color: colors.text, fontSize: 0.72 * GRID_SIZE },
  );
}

function drawStepOneCell(painter: SheetPainter, { strokes }: Kanji): void {
  const sampledStrokes = strokes.map((stroke) => ({
    ...stroke,
    centreLine: sampleModelStroke(stroke),
  }));
  const color = colors.modelAnnotation;
  for (const { centreLine } of sampledStrokes) {
    painter.drawPolyline(getNibOutline(centreLine), { color: colors.model });
  }
  for (const { shaft, head } of getArrows(sampledStrokes)) {
    painter.drawPolyline(shaft, { color, lineWidth: ARROW_LINE_WIDTH });
    painter.drawPolyline(head, { color, lineWidth: ARROW_LINE_WIDTH });
  }
  for (const { index, numberPosition } of strokes) {
    painter.drawCircle(numberPosition, NUMBER_RADIUS, { color: colors.surface });
    painter.drawCircle(numberPosition, NUMBER_RADIUS, { color, lineWidth: 0.3 });
    painter.drawText(String(index), numberPosition, {
      color,
      fontSize: NUMBER_FONT_SCALE * NUMBER_RADIUS,
    });
  }
}

export const SHEET_KINDS: SheetKind[] = [
  {
    name: 'endings',
    columnCount: 3,
    rowCount: 4,
    cellWidth: 1.7 * GRID_SIZE,
    drawCell: drawEndingsCell,
  },
  { name: 'step-1', columnCount: 4, rowCount: 3, cellWidth: GRID_SIZE, drawCell: drawStepOneCell },
];
