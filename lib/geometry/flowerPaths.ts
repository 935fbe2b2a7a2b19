import type { Point } from '../../types/geometry';

/** Side of the box that holds the 花まる paths, with room for a line width of up to 7. */
export const FLOWER_BOX_SIZE = 100;

const CENTRE = FLOWER_BOX_SIZE / 2;
const PETAL_COUNT = 7;
/** Distance from the centre to the cusp between two petals. */
const CUSP_RADIUS = 33;
const PETAL_RADIUS = 14.5;
const SPIRAL_RADIUS = 23;
const SPIRAL_TURN_COUNT = 2.3;
const SPIRAL_SEGMENT_COUNT = 160;

/** `turns` is the clockwise angle from the top, in full turns. */
function getPolarPoint(radius: number, turns: number): Point {
  const angle = turns * 2 * Math.PI;
  return { x: CENTRE + radius * Math.sin(angle), y: CENTRE - radius * Math.cos(angle) };
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function buildPetalsPath(): string {
  const cusps = Array.from({ length: PETAL_COUNT + 1 }, (_, index) =>
    formatPoint(getPolarPoint(CUSP_RADIUS, (index + 2.5) / PETAL_COUNT)),
  );
  return `M${cusps.join(`A${PETAL_RADIUS} ${PETAL_RADIUS} 0 1 1 `)}Z`;
}

function buildSpiralPath(): string {
  const points = Array.from({ length: SPIRAL_SEGMENT_COUNT + 1 }, (_, index) => {
    const fraction = index / SPIRAL_SEGMENT_COUNT;
    return formatPoint(getPolarPoint(SPIRAL_RADIUS * fraction, SPIRAL_TURN_COUNT * fraction));
  });
  return `M${points.join('L')}`;
}

/** SVG path from the centre outward. */
export const FLOWER_SPIRAL_PATH = buildSpiralPath();

/** Closed SVG path, clockwise from the cusp that follows the end of the spiral. */
export const FLOWER_PETALS_PATH = buildPetalsPath();
