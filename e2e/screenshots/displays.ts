import type { ViewportSize } from '@playwright/test';

import { MAX_FONT_SCALE } from '../../constants/theme';
import { formatViewport, PHONE_VIEWPORT, TABLET_VIEWPORT, VIEWPORTS } from '../support/viewports';

export interface Display {
  /** The directory under build/screenshots. */
  name: string;
  viewport: ViewportSize;
  insets: { top?: number; right?: number; bottom?: number; left?: number };
  fontScale: number;
}

export function createDisplay(viewport: ViewportSize, suffix = ''): Display {
  return { name: formatViewport(viewport) + suffix, viewport, insets: {}, fontScale: 1 };
}

/** An iPad, a notched iPhone in both orientations, and Android with three-button navigation. */
const DEVICES = [
  { viewport: TABLET_VIEWPORT, insets: { top: 24, bottom: 20 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
  { viewport: PHONE_VIEWPORT, insets: { top: 24, bottom: 48 } },
];

const DISPLAYS: Display[] = [
  ...VIEWPORTS.map((viewport) => createDisplay(viewport)),
  ...DEVICES.map(({ viewport, insets }) => ({ ...createDisplay(viewport, '-insets'), insets })),
  ...DEVICES.map(({ viewport }) => ({
    ...createDisplay(viewport, '-large-text'),
    fontScale: MAX_FONT_SCALE,
  })),
];

/** `nameList` is comma-separated. Without it, every display is selected. */
export function selectDisplays(nameList?: string): Display[] {
  if (!nameList) return DISPLAYS;
  return nameList.split(',').map((name) => {
    const display = DISPLAYS.find((candidate) => candidate.name === name);
    if (display) return display;
    const knownNames = DISPLAYS.map((candidate) => candidate.name).join(', ');
    throw new Error(`SIZES contains "${name}"; expected any of ${knownNames}`);
  });
}
