import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import CanvasKitInit, { type Canvas, type CanvasKit } from 'canvaskit-wasm';
import { PNG } from 'pngjs';

import { colors, palettes } from '../constants/theme';
import {
  FLOWER_BOX_SIZE,
  FLOWER_PETALS_PATH,
  FLOWER_SPIRAL_PATH,
} from '../lib/geometry/flowerPaths';
import { ASSETS_DIRECTORY } from './projectPaths';

interface Layer {
  svgPath: string;
  color: string;
  /** In units of the flower's box. Absent for a fill. */
  strokeWidth?: number;
  dashLength?: number;
}

interface Icon {
  /** Width and height in pixels. */
  size: number;
  /** Side of the flower's box as a fraction of `size`. */
  markScale: number;
  layers: Layer[];
  /** With a background the file has no alpha channel, which the App Store requires of an icon. */
  backgroundColor?: string;
}

const IMAGES_DIRECTORY = path.join(ASSETS_DIRECTORY, 'images');
const PNG_COLOR_TYPES = { rgb: 2, rgba: 6 } as const;

/** Four lines from the centre of the flower's box to beyond the edges of the image. */
const GUIDES_PATH = ['h', 'h-', 'v', 'v-']
  .map(
    (direction) => `M${FLOWER_BOX_SIZE / 2} ${FLOWER_BOX_SIZE / 2}${direction}${FLOWER_BOX_SIZE}`,
  )
  .join('');

function createOutlineLayers(color: string): Layer[] {
  return [
    { svgPath: FLOWER_PETALS_PATH, color, strokeWidth: 6 },
    { svgPath: FLOWER_SPIRAL_PATH, color, strokeWidth: 5 },
  ];
}

const MARK_ON_LIGHT: Layer[] = [
  { svgPath: FLOWER_PETALS_PATH, color: colors.surface },
  ...createOutlineLayers(palettes.brand.accent),
];

/** Pen lines on the guides of a writing square. Filled white, the mark reads as a fish cake (🍥). */
const MARK_ON_BRAND: Layer[] = [
  { svgPath: GUIDES_PATH, color: colors.modelNext, strokeWidth: 1.4, dashLength: 3.6 },
  { svgPath: FLOWER_PETALS_PATH, color: palettes.brand.accent },
  ...createOutlineLayers(colors.textOnAccent),
];

/** Every launcher's mask shows the central 66 of an adaptive icon's 108 dp; this leaves a margin. */
const ADAPTIVE_MARK_SCALE = 0.5;

const ICONS: Record<string, Icon> = {
  'icon.png': {
    size: 1024,
    markScale: 0.76,
    layers: MARK_ON_BRAND,
    backgroundColor: palettes.brand.accent,
  },
  'adaptive-icon.png': { size: 1024, markScale: ADAPTIVE_MARK_SCALE, layers: MARK_ON_BRAND },
  'monochrome-icon.png': {
    size: 1024,
    markScale: ADAPTIVE_MARK_SCALE,
    layers: createOutlineLayers(colors.text),
  },
  'splash-icon.png': { size: 640, markScale: 1, layers: MARK_ON_LIGHT },
  'favicon.png': { size: 48, markScale: 1, layers: MARK_ON_LIGHT },
};

function drawLayer(
  canvasKit: CanvasKit,
  canvas: Canvas,
  { svgPath, color, strokeWidth, dashLength }: Layer,
): void {
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(canvasKit.parseColorString(color));
  if (strokeWidth) {
    paint.setStyle(canvasKit.PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(canvasKit.StrokeCap.Round);
    paint.setStrokeJoin(canvasKit.StrokeJoin.Round);
  }
  if (dashLength) paint.setPathEffect(canvasKit.PathEffect.MakeDash([dashLength, dashLength]));
  canvas.drawPath(canvasKit.Path.MakeFromSVGString(svgPath)!, paint);
}

function renderIcon(
  canvasKit: CanvasKit,
  { size, markScale, layers, backgroundColor }: Icon,
): Buffer {
  const surface = canvasKit.MakeSurface(size, size)!;
  const canvas = surface.getCanvas();
  canvas.clear(
    backgroundColor ? canvasKit.parseColorString(backgroundColor) : canvasKit.TRANSPARENT,
  );

  const margin = (size * (1 - markScale)) / 2;
  const pixelsPerUnit = (size * markScale) / FLOWER_BOX_SIZE;
  canvas.translate(margin, margin);
  canvas.scale(pixelsPerUnit, pixelsPerUnit);
  layers.forEach((layer) => drawLayer(canvasKit, canvas, layer));

  // CanvasKit always encodes an alpha channel, so pngjs encodes the image again.
  const image = PNG.sync.read(Buffer.from(surface.makeImageSnapshot().encodeToBytes()!));
  return PNG.sync.write(image, {
    colorType: backgroundColor ? PNG_COLOR_TYPES.rgb : PNG_COLOR_TYPES.rgba,
  });
}

async function buildIcons(): Promise<void> {
  const canvasKit = await CanvasKitInit();
  mkdirSync(IMAGES_DIRECTORY, { recursive: true });
  for (const [fileName, icon] of Object.entries(ICONS)) {
    writeFileSync(path.join(IMAGES_DIRECTORY, fileName), renderIcon(canvasKit, icon));
    console.log(`assets/images/${fileName}: ${icon.size} × ${icon.size}`);
  }
}

void buildIcons();
