import type { ViewportSize } from '@playwright/test';

export const TABLET_VIEWPORT = { width: 1180, height: 820 };
export const PHONE_VIEWPORT = { width: 360, height: 640 };

/** Tablet landscape and portrait, 7-inch tablet, split view, two phones and phone landscape. */
export const VIEWPORTS: ViewportSize[] = [
  TABLET_VIEWPORT,
  { width: 820, height: 1180 },
  { width: 960, height: 600 },
  { width: 507, height: 820 },
  { width: 390, height: 844 },
  PHONE_VIEWPORT,
  { width: 844, height: 390 },
];

export function formatViewport({ width, height }: ViewportSize): string {
  return `${width}x${height}`;
}
