import { GRID_SIZE } from '../../../constants/grid';
import { getDistance, getTurnAngle } from '../../../lib/geometry/polyline';
import { getArrow, NUMBER_RADIUS } from '../../../lib/ink/annotations';
import type { NibSample } from '../../../lib/ink/nibOutline';
import type { Point } from '../../../types/geometry';

interface Candidate extends Point {
  cost: number;
}

/** Candidates lie on a grid of this step, within `SEARCH_RADIUS` of the stroke's start. In units. */
const SEARCH_STEP = 0.5;
const SEARCH_RADIUS = 13;
const EDGE_MARGIN = NUMBER_RADIUS + 1;
const MIN_NUMBER_DISTANCE = 2 * NUMBER_RADIUS + 0.3;
/** Clear space sought between a number and a stroke, in units. */
const STROKE_CLEARANCE = 0.4;
/** A number is this many units nearer to its own stroke's entry than to any other's. */
const AMBIGUITY_MARGIN = 1.5;
const REFINEMENT_PASS_COUNT = 3;

/** Costs are relative to one unit of distance from the stroke's start. */
const COST_WEIGHTS = {
  perDegreeOffAxis: 0.012,
  perUnitOverStroke: 1.6,
  perUnitOverEntry: 7,
  perUnitOfAmbiguity: 12,
};

function getNearestDistance(position: Point, points: Point[]): number {
  return points.reduce(
    (nearest, point) => Math.min(nearest, getDistance(position, point)),
    Infinity,
  );
}

function getOverlapDepth(position: Point, samples: NibSample[]): number {
  const reach = NUMBER_RADIUS + STROKE_CLEARANCE;
  return samples.reduce(
    (depth, sample) => Math.max(depth, reach + sample.radius - getDistance(position, sample)),
    0,
  );
}

function getGridPoints(centre: Point): Point[] {
  const points: Point[] = [];
  for (let x = EDGE_MARGIN; x <= GRID_SIZE - EDGE_MARGIN; x += SEARCH_STEP) {
    if (Math.abs(x - centre.x) > SEARCH_RADIUS) continue;
    for (let y = EDGE_MARGIN; y <= GRID_SIZE - EDGE_MARGIN; y += SEARCH_STEP) {
      if (getDistance({ x, y }, centre) <= SEARCH_RADIUS) points.push({ x, y });
    }
  }
  return points;
}

/** A stroke's entry is the part from its start to the tip of its arrow. */
function getEntry(samples: NibSample[]): Point[] {
  return [samples[0], ...getArrow(samples).shaft];
}

/** Returns the possible positions of one stroke's number, cheapest first. */
function rankCandidates(strokes: NibSample[][], strokeIndex: number): Candidate[] {
  const [start, second] = strokes[strokeIndex];
  const isInRange = (point: Point): boolean =>
    getDistance(point, start) < SEARCH_RADIUS + 3 * NUMBER_RADIUS;
  const nearbyStrokes = strokes.map((samples) => samples.filter(isInRange));
  const ownEntry = getEntry(strokes[strokeIndex]);
  const otherEntries = strokes.flatMap((samples, index) =>
    index === strokeIndex ? [] : getEntry(samples).filter(isInRange),
  );
  const getCost = (position: Point): number => {
    const ownDistance = getNearestDistance(position, ownEntry);
    const otherDistance = getNearestDistance(position, otherEntries);
    const strokeOverlap = nearbyStrokes.reduce(
      (sum, samples) => sum + getOverlapDepth(position, samples),
      0,
    );
    const entryOverlap = Math.max(0, NUMBER_RADIUS + 0.8 - Math.min(ownDistance, otherDistance));
    return (
      getDistance(position, start) +
      COST_WEIGHTS.perDegreeOffAxis * Math.abs(getTurnAngle(position, start, second)) +
      COST_WEIGHTS.perUnitOverStroke * strokeOverlap +
      COST_WEIGHTS.perUnitOverEntry * entryOverlap +
      COST_WEIGHTS.perUnitOfAmbiguity * Math.max(0, ownDistance + AMBIGUITY_MARGIN - otherDistance)
    );
  };
  return getGridPoints(start)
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
export function getNumberPositions(strokes: NibSample[][]): Point[] {
  const rankings = strokes.map((_, index) => rankCandidates(strokes, index));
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

export function positionNumbers(_centreLines: Point[][], numberOrigins: Point[]): Point[] {
  return numberOrigins.map(({ x, y }) => ({ x: x + 2, y: y - 3 }));
}
