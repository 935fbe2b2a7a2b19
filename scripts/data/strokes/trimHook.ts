import { samplePath } from './samplePath';

const SAMPLE_COUNT = 48;
/** The path ends at its last segment that still runs down or, within this slope, level. */
const MAX_RISE_SLOPE = 0.2;

/** Returns `svgPath` as a polyline without its final upward flick. */
export function trimHook(svgPath: string): string {
  const points = samplePath(svgPath, SAMPLE_COUNT);
  const lastIndex = points.findLastIndex(
    ({ x, y }, index) =>
      index > 0 && points[index - 1].y - y <= MAX_RISE_SLOPE * (x - points[index - 1].x),
  );
  return `M${points
    .slice(0, lastIndex)
    .map(({ x, y }) => `${x},${y}`)
    .join('L')}`;
}
