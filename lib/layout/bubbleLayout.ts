import type { Point } from '../../types/geometry';
import { createPointCounter, type PointCounter } from './pointCounter';
import { doRectsOverlap, getDistanceToRect, type Rect, type Size } from './rect';

// All lengths and costs in this file are in points.

export interface BubbleRequest extends Size {
  /** The points to which the bubble may point. */
  anchors: readonly Point[];
  /** Points along the bubble's own stroke. */
  strokePoints: readonly Point[];
}

export interface BubbleArea {
  squareSize: number;
  /** Counts the points from which bubbles should keep `clearance`. */
  countInkPoints: PointCounter;
  clearance: number;
  /** Rectangles that bubbles must not overlap. */
  obstacles: readonly Rect[];
}

export interface BubblePosition {
  rect: Rect;
  /** The point of the stroke at which the bubble's leader line ends. */
  anchor: Point;
}

interface SearchArea extends BubbleArea {
  /** Counts the points of the strokes that have other bubbles. */
  countOtherStrokePoints: PointCounter;
}

const EDGE_MARGIN = 4;
const GAP_STEP = 12;
/** The length of leader line that is as bad as one covered ink point. */
const COVERED_POINT_COST = 14;
/** Likewise, for a bubble that is nearer to another wrong stroke than to its own. */
const AMBIGUITY_COST = 48;
/** Covering the anchor counts as covering this many ink points. */
const ANCHOR_WEIGHT = 5;
const DIRECTION_COUNT = 12;
/** Starts at the top, so that a tie puts the bubble above its anchor, clear of the hand. */
const DIRECTIONS = Array.from({ length: DIRECTION_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
  return { x: -Math.sin(angle), y: -Math.cos(angle) };
});

/** Returns the positions about `gap` away from each anchor, moved inside the square. */
function listPositions(request: BubbleRequest, gap: number, squareSize: number): BubblePosition[] {
  const { anchors, width, height } = request;
  const getStart = (origin: number, direction: number, length: number): number => {
    const start = origin + direction * (gap + length / 2) - length / 2;
    return Math.max(EDGE_MARGIN, Math.min(squareSize - EDGE_MARGIN - length, start));
  };
  return anchors.flatMap((anchor) =>
    DIRECTIONS.map(({ x, y }) => ({
      anchor,
      rect: {
        left: getStart(anchor.x, x, width),
        top: getStart(anchor.y, y, height),
        width,
        height,
      },
    })),
  );
}

function getCost({ rect, anchor }: BubblePosition, area: SearchArea): number {
  const leaderLength = getDistanceToRect(anchor, rect);
  const isAmbiguous = area.countOtherStrokePoints(rect, leaderLength) > 0;
  const coveredCount =
    area.countInkPoints(rect, area.clearance) + (leaderLength < area.clearance ? ANCHOR_WEIGHT : 0);
  return leaderLength + (isAmbiguous ? AMBIGUITY_COST : 0) + COVERED_POINT_COST * coveredCount;
}

/** Searches outward from the anchors, until the gap alone costs more than the best position. */
function findPosition(request: BubbleRequest, area: SearchArea): BubblePosition | undefined {
  let bestPosition: BubblePosition | undefined;
  let bestCost = Infinity;
  for (let gap = 0; gap < Math.min(bestCost, area.squareSize); gap += GAP_STEP) {
    for (const position of listPositions(request, gap, area.squareSize)) {
      const cost = getCost(position, area);
      if (cost >= bestCost) continue;
      if (area.obstacles.some((obstacle) => doRectsOverlap(obstacle, position.rect))) continue;
      bestPosition = position;
      bestCost = cost;
    }
  }
  return bestPosition;
}

/** Returns a position inside the square for each request, or undefined where none is free. */
export function layOutBubbles(
  requests: readonly BubbleRequest[],
  area: BubbleArea,
): (BubblePosition | undefined)[] {
  const obstacles = [...area.obstacles];
  return requests.map((request) => {
    const otherStrokePoints = requests.flatMap((other) =>
      other === request ? [] : other.strokePoints,
    );
    const countOtherStrokePoints = createPointCounter(otherStrokePoints, area.squareSize);
    const position = findPosition(request, { ...area, obstacles, countOtherStrokePoints });
    if (position) obstacles.push(position.rect);
    return position;
  });
}
