import { coachingStrings } from '../../constants/strings';
import { getBannerLayout } from '../../lib/layout/bannerLayout';
import { getVerdictCardLayout } from '../../lib/layout/verdictCardLayout';

const TABLET_BANNER = { width: 398, height: 159 };
const NEXT_STROKE = { title: coachingStrings.formatNextStroke(19, 'はらい'), hasIcon: false };

test('a tablet banner names the next stroke in heading size under an overline', () => {
  expect(getBannerLayout(TABLET_BANNER, NEXT_STROKE, 1)).toMatchObject({
    titleSize: 'heading',
    hasOverline: true,
  });
});

test('a title too wide for the banner takes a smaller size', () => {
  const hint = { title: coachingStrings.hintTitles.rewrite, hasIcon: false };

  expect(getBannerLayout(TABLET_BANNER, hint, 1).titleSize).toBe('subtitle');
});

test('a short banner has a one-line message and no overline', () => {
  expect(getBannerLayout({ width: 328, height: 56 }, NEXT_STROKE, 1)).toMatchObject({
    messageLineCount: 1,
    hasOverline: false,
  });
});

test.each([200, 260, 380, 452])('a scrolling list in a %d pt card ends inside a row', (height) => {
  const rowHeight = 60;
  const { padding, gap, comparisonSize } = getVerdictCardLayout({ width: 438, height }, 9, 1);
  const lastRowHeight = (height - padding - comparisonSize.height - gap) % (rowHeight + gap);

  expect(Math.min(lastRowHeight, rowHeight - lastRowHeight)).toBeGreaterThanOrEqual(12);
});

test('a narrow card reserves two rows for the passed checks', () => {
  const size = { width: 358, height: 162 };
  const { padding, gap, comparisonSize } = getVerdictCardLayout(size, 0, 1);

  expect(size.height - 2 * padding - comparisonSize.height).toBeGreaterThanOrEqual(2 * (27 + gap));
});
