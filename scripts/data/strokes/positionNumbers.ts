import { GRID_SIZE } from '../../../constants/grid';
import { getDistance } from '../../../lib/geometry/polyline';
import { getEntry, hasRoomForArrow, NUMBER_RADIUS } from '../../../lib/ink/annotations';
import type { NibSample } from '../../../lib/ink/nibOutline';
import type { Point } from '../../../types/geometry';
import { type AnchoredStroke, createCostFunction, getNumberAnchors } from './numberCost';
import { roundCoordinate } from './samplePath';

interface Candidate extends Point {
  cost: number;
}

/** Candidates lie on rings around the stroke's start. All lengths are in units. */
const RING_RADII = [0.75, 2.25, 3.75, 4.5, 5.25, 6, 6.75, 8.25];
const RING_POINT_COUNT = 24;
const EDGE_MARGIN = NUMBER_RADIUS + 1;
const MIN_NUMBER_DISTANCE = 2 * NUMBER_RADIUS + 0.1;
const REFINEMENT_PASS_COUNT = 2;

function getRingPoints([start, second]: Point[]): Point[] {
  const heading = Math.atan2(second.y - start.y, second.x - start.x);
  return RING_RADII.flatMap((radius) =>
    Array.from({ length: RING_POINT_COUNT }, (_, step) => {
      const angle = heading + (2 * Math.PI * step) / RING_POINT_COUNT;
      return {
        x: roundCoordinate(start.x + radius * Math.cos(angle)),
        y: roundCoordinate(start.y + radius * Math.sin(angle)),
      };
    }),
  ).filter(({ x, y }) => Math.min(x, y, GRID_SIZE - x, GRID_SIZE - y) >= EDGE_MARGIN);
}

/** Returns the possible positions of one stroke's number, cheapest first. */
function rankCandidates(stroke: AnchoredStroke, strokes: AnchoredStroke[]): Candidate[] {
  const getCost = createCostFunction(
    stroke,
    strokes.filter((other) => other !== stroke),
  );
  const entry = getEntry(stroke.samples);
  return getRingPoints(stroke.samples)
    .filter((position) => hasRoomForArrow(entry, position))
    .map(({ x, y }) => ({ x, y, cost: getCost({ x, y }) }))
    .sort((first, other) => first.cost - other.cost);
}

/** Gives each stroke, in `order`, its cheapest candidate that overlaps no earlier choice. */
function chooseCandidates(rankings: Candidate[][], order: number[]): Candidate[] {
  const chosen: Candidate[] = [];
  for (const index of order) {
    const isFree = (candidate: Point): boolean =>
      chosen.every((other) => getDistance(candidate, other) >= MIN_NUMBER_DISTANCE);
    chosen[index] = rankings[index].find(isFree) ?? { ...rankings[index][0], cost: Infinity };
  }
  return chosen;
}

function getTotalCost(candidates: Candidate[]): number {
  return candidates.reduce((sum, { cost }) => sum + cost, 0);
}

/** Returns the centre of each stroke's number in Step 1. */
export function positionNumbers(strokes: NibSample[][]): Point[] {
  const anchors = getNumberAnchors(strokes);
  const anchoredStrokes = strokes.map((samples, index) => ({ samples, anchors: anchors[index] }));
  const rankings = anchoredStrokes.map((stroke) => rankCandidates(stroke, anchoredStrokes));
  let order = strokes.map((_, index) => index);
  let best = chooseCandidates(rankings, order);
  // Each stroke in turn tries choosing first, and keeps that priority if the total cost falls.
  for (let trial = 0; trial < REFINEMENT_PASS_COUNT * strokes.length; trial++) {
    const firstIndex = trial % strokes.length;
    const trialOrder = [firstIndex, ...order.filter((index) => index !== firstIndex)];
    const chosen = chooseCandidates(rankings, trialOrder);
    if (getTotalCost(chosen) < getTotalCost(best)) [best, order] = [chosen, trialOrder];
  }
  return best.map(({ x, y }) => ({ x, y }));
}
