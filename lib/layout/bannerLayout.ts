import { spacing, textSizes } from '../../constants/theme';
import { estimateTextWidth } from './estimateTextWidth';
import type { Size } from './rect';

interface BannerContent {
  title: string;
  /** An icon's circle is smaller than a picture, which takes the banner's full height. */
  hasIcon: boolean;
}

/** Lengths are in points. */
interface BannerLayout {
  titleSize: keyof typeof textSizes;
  messageSize: keyof typeof textSizes;
  messageLineCount: number;
  padding: number;
  gap: number;
  pictureSize: number;
  /** True when a line fits above the title. */
  hasOverline: boolean;
}

/** The first row whose `minHeight` the banner meets applies. */
const FRAME_METRICS = [
  { minHeight: 140, padding: spacing.md, gap: spacing.lg, maxIconSize: 80 },
  { minHeight: 104, padding: spacing.md, gap: spacing.md, maxIconSize: 64 },
  { minHeight: 80, padding: 10, gap: spacing.md, maxIconSize: 56 },
  { minHeight: 54, padding: 6, gap: spacing.md, maxIconSize: 56 },
];
const MIN_FRAME_METRICS = { padding: spacing.xs, gap: spacing.sm, maxIconSize: 56 };

/** The first row that the banner is high and wide enough for applies. Heights are at scale 1. */
const TEXT_SCALES = [
  { minHeight: 150, titleSize: 'heading', messageSize: 'label' },
  { minHeight: 104, titleSize: 'title', messageSize: 'label' },
  { minHeight: 80, titleSize: 'subtitle', messageSize: 'body' },
  { minHeight: 54, titleSize: 'label', messageSize: 'small' },
] as const;
const MIN_TEXT_SCALE = { titleSize: 'small', messageSize: 'small' } as const;
const MIN_HEIGHTS = { overline: 104, twoLineMessage: 80 };

export function getBannerLayout(
  { width, height }: Size,
  { title, hasIcon }: BannerContent,
  fontScale: number,
): BannerLayout {
  const { padding, gap, maxIconSize } =
    FRAME_METRICS.find(({ minHeight }) => height >= minHeight) ?? MIN_FRAME_METRICS;
  const innerHeight = height - 2 * padding;
  const pictureSize = hasIcon ? Math.min(maxIconSize, innerHeight) : innerHeight;
  const textWidth = width - 2 * padding - pictureSize - gap;
  const { titleSize, messageSize } =
    TEXT_SCALES.find(
      ({ minHeight, titleSize }) =>
        height >= minHeight * fontScale &&
        textWidth >= estimateTextWidth(title, textSizes[titleSize].fontSize * fontScale),
    ) ?? MIN_TEXT_SCALE;
  const hasOverline = height >= MIN_HEIGHTS.overline * fontScale;
  const messageLineCount = height >= MIN_HEIGHTS.twoLineMessage * fontScale ? 2 : 1;
  return { titleSize, messageSize, messageLineCount, padding, gap, pictureSize, hasOverline };
}
