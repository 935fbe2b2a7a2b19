import type { Size } from './rect';

/** Lengths in points. */
export interface WritingMetrics {
  paddingX: number;
  paddingY: number;
  gap: number;
  switcherHeight: number;
  headerHeight: number;
  minCoachingHeight: number;
  buttonsHeight: number;
}

const TABLET: WritingMetrics = {
  paddingX: 32,
  paddingY: 20,
  gap: 14,
  switcherHeight: 56,
  headerHeight: 96,
  minCoachingHeight: 212,
  buttonsHeight: 140,
};
const TABLET_PORTRAIT: WritingMetrics = {
  ...TABLET,
  paddingY: 16,
  gap: 12,
  headerHeight: 80,
  buttonsHeight: 64,
};
const TALL_PHONE: WritingMetrics = {
  paddingX: 16,
  paddingY: 10,
  gap: 10,
  switcherHeight: 54,
  headerHeight: 76,
  minCoachingHeight: 84,
  buttonsHeight: 136,
};
const PHONE: WritingMetrics = { ...TALL_PHONE, headerHeight: 68, buttonsHeight: 66 };
const SMALL_TABLET: WritingMetrics = { ...PHONE, paddingY: 12, buttonsHeight: 130 };
const SHORT_PHONE: WritingMetrics = {
  paddingX: 16,
  paddingY: 8,
  gap: 8,
  switcherHeight: 44,
  headerHeight: 52,
  minCoachingHeight: 56,
  buttonsHeight: 62,
};
const MINIMUM: WritingMetrics = {
  paddingX: 12,
  paddingY: 3,
  gap: 4,
  switcherHeight: 44,
  headerHeight: 46,
  minCoachingHeight: 48,
  buttonsHeight: 46,
};

/** The first row whose minimum the area meets applies. */
const LANDSCAPE_METRICS = [
  { minHeight: 640, metrics: TABLET },
  { minHeight: 520, metrics: SMALL_TABLET },
  { minHeight: 400, metrics: PHONE },
  { minHeight: 296, metrics: SHORT_PHONE },
];

/** The first row that leaves a square of `minSquareSize`, or of the full width, applies. */
const PORTRAIT_METRICS = [
  { minWidth: 600, minSquareSize: 520, metrics: TABLET_PORTRAIT },
  { minWidth: 0, minSquareSize: Infinity, metrics: TALL_PHONE },
  { minWidth: 0, minSquareSize: 350, metrics: PHONE },
  { minWidth: 0, minSquareSize: 280, metrics: SHORT_PHONE },
];

/** Height that a single column needs for everything except the square. */
export function getControlsHeight(metrics: WritingMetrics): number {
  const { switcherHeight, headerHeight, minCoachingHeight, buttonsHeight, gap, paddingY } = metrics;
  return switcherHeight + headerHeight + minCoachingHeight + buttonsHeight + 4 * gap + 2 * paddingY;
}

export function selectLandscapeMetrics({ height }: Size): WritingMetrics {
  return LANDSCAPE_METRICS.find(({ minHeight }) => height >= minHeight)?.metrics ?? MINIMUM;
}

export function selectPortraitMetrics({ width, height }: Size): WritingMetrics {
  const row = PORTRAIT_METRICS.find(({ minWidth, minSquareSize, metrics }) => {
    const requiredSize = Math.min(minSquareSize, width - 2 * metrics.paddingX);
    return width >= minWidth && height - getControlsHeight(metrics) >= requiredSize;
  });
  return row?.metrics ?? MINIMUM;
}
