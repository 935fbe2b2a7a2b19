// react-native-web implements neither the system font scale nor `adjustsFontSizeToFit`. These
// functions approximate both from outside the app.

import type { Page } from '@playwright/test';

import type { Fiber } from '../support/fiber';

/** Makes `useWindowDimensions().fontScale` follow `setReportedFontScale` from the next resize on. */
export async function installReportedFontScale(page: Page): Promise<void> {
  await page.route('**/App-*.js', async (route) => {
    const response = await route.fetch();
    const bundle = await response.text();
    const body = bundle.replaceAll('{fontScale:1,', '{fontScale:window.reportedFontScale??1,');
    if (body === bundle) throw new Error('The bundle has no "{fontScale:1," to replace');
    await route.fulfill({ response, body });
  });
}

export async function setReportedFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(`window.reportedFontScale = ${fontScale}`);
}

/** Runs in the page. Zooms each outermost `Text` as its props ask. */
export function zoomText(fontScale: number): void {
  const minZoom = 0.5;
  const zoomStep = 0.05;
  const getTextProps = (element: Element): Record<string, unknown> => {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    for (let fiber: Fiber | null = entry?.[1]; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps ?? {};
      if ('maxFontSizeMultiplier' in props || 'allowFontScaling' in props) return props;
    }
    return {};
  };
  const isClipped = (element: Element): boolean => {
    // `scrollWidth` is rounded, but an excess of a fraction of a pixel already shows an ellipsis.
    const content = document.createRange();
    content.selectNodeContents(element);
    const excessWidth =
      content.getBoundingClientRect().width - element.getBoundingClientRect().width;
    // Glyphs can overhang their line box by a few pixels without any line being cut off.
    return excessWidth > 0.02 || element.scrollHeight > 1.3 * element.clientHeight;
  };

  for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]:not(input)')) {
    const { allowFontScaling = true, adjustsFontSizeToFit } = getTextProps(element);
    let zoom = allowFontScaling ? fontScale : 1;
    element.style.zoom = String(zoom);
    while (adjustsFontSizeToFit && zoom > minZoom && isClipped(element)) {
      zoom -= zoomStep;
      element.style.zoom = String(zoom);
    }
  }
}
