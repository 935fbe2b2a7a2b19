import CanvasKitInit, { type CanvasKit, type Typeface } from 'canvaskit-wasm';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { GRID_SIZE } from '../constants/grid';
import { ALL_KANJI } from '../lib/kanji/kanjiData';
import type { Kanji } from '../types/kanji';
import { BUILD_DIRECTORY } from './projectPaths';
import { SHEET_KINDS, type SheetKind } from './sheets/sheetKinds';
import { createSheetPainter } from './sheets/sheetPainter';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'sheets');
const FONT_PATH =
  require.resolve('@expo-google-fonts/klee-one/600SemiBold/KleeOne_600SemiBold.ttf');
const PIXELS_PER_UNIT = 4;

function renderSheet(
  canvasKit: CanvasKit,
  typeface: Typeface | null,
  kind: SheetKind,
  page: Kanji[],
): Uint8Array {
  const { columnCount, rowCount, cellWidth } = kind;
  const surface = canvasKit.MakeSurface(
    Math.ceil(columnCount * cellWidth * PIXELS_PER_UNIT),
    rowCount * GRID_SIZE * PIXELS_PER_UNIT,
  );
  if (!surface) throw new Error(`MakeSurface failed for sheet kind "${kind.name}"`);
  const canvas = surface.getCanvas();
  const painter = createSheetPainter(canvasKit, canvas, typeface);
  canvas.clear(canvasKit.WHITE);
  canvas.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
  page.forEach((kanji, index) => {
    canvas.save();
    canvas.translate(
      (index % columnCount) * cellWidth,
      Math.floor(index / columnCount) * GRID_SIZE,
    );
    kind.drawCell(painter, kanji);
    canvas.restore();
  });
  const png = surface.makeImageSnapshot().encodeToBytes();
  if (!png) throw new Error(`PNG encoding failed for sheet kind "${kind.name}"`);
  surface.dispose();
  return png;
}

async function renderSheets(): Promise<void> {
  const canvasKit = await CanvasKitInit();
  const typeface = canvasKit.Typeface.MakeTypefaceFromData(
    new Uint8Array(readFileSync(FONT_PATH)).buffer,
  );
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const kind of SHEET_KINDS) {
    const pageSize = kind.columnCount * kind.rowCount;
    const pageCount = Math.ceil(ALL_KANJI.length / pageSize);
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      const page = ALL_KANJI.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize);
      const fileName = `${kind.name}-${String(pageIndex + 1).padStart(2, '0')}.png`;
      writeFileSync(
        path.join(OUTPUT_DIRECTORY, fileName),
        renderSheet(canvasKit, typeface, kind, page),
      );
    }
    console.log(`build/sheets/${kind.name}-*.png: ${pageCount} sheets`);
  }
}

void renderSheets();
