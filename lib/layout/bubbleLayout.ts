import type { Point } from '../../types/geometry';
import { getDistance } from '../geometry/polyline';
import { countPointsInRect, doRectsOverlap, getRectCentre, type Rect, type Size } from './rect';

/** All lengths in this file are in points. */
export interface BubbleRequest extends Size {
  /** The point that the bubble refers to. */
  anchor: Point;
}

export interface BubbleArea {
  squareSize: number;
  /** Points that bubbles should not cover. */
  inkPoints: readonly Point[];
  /** Rectangles that bubbles must not overlap. */
  obstacles: readonly Rect[];
}

const EDGE_MARGIN = 4;
const RADIUS_STEP = 14;
/** The distance from its anchor that a bubble moves to uncover one ink point. */
const COVERED_POINT_COST = 22;
const DIRECTION_COUNT = 16;
/** Starts at the top, so that a tie puts the bubble above its anchor, clear of the hand. */
const DIRECTIONS = Array.from({ length: DIRECTION_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
  return { x: -Math.sin(angle), y: -Math.cos(angle) };
});

function createCandidate(
  { anchor, width, height }: BubbleRequest,
  offset: Point,
  squareSize: number,
): Rect {
  const clampStart = (centre: number, length: number): number =>
    Math.max(EDGE_MARGIN, Math.min(squareSize - EDGE_MARGIN - length, centre - length / 2));
  return {
    left: clampStart(anchor.x + offset.x, width),
    top: clampStart(anchor.y + offset.y, height),
    width,
    height,
  };
}

/** Searches outward from the anchor, until distance alone costs more than the best position. */
function findBubbleRect(request: BubbleRequest, area: BubbleArea): Rect | undefined {
  const maxRadius = Math.SQRT2 * area.squareSize;
  let bestRect: Rect | undefined;
  let bestCost = Infinity;
  for (let radius = request.height; radius < Math.min(bestCost, maxRadius); radius += RADIUS_STEP) {
    for (const { x, y } of DIRECTIONS) {
      const rect = createCandidate(request, { x: x * radius, y: y * radius }, area.squareSize);
      if (area.obstacles.some((obstacle) => doRectsOverlap(obstacle, rect))) continue;
      const cost =
        getDistance(request.anchor, getRectCentre(rect)) +
        COVERED_POINT_COST * countPointsInRect(area.inkPoints, rect);
      if (cost < bestCost) [bestRect, bestCost] = [rect, cost];
    }
  }
  return bestRect;
}

/** Returns a rectangle inside the square for each request, or undefined where none is free. */
export function layOutBubbles(
  requests: readonly BubbleRequest[],
  area: BubbleArea,
): (Rect | undefined)[] {
  const obstacles = [...area.obstacles];
  return requests.map((request) => {
    const rect = findBubbleRect(request, { ...area, obstacles });
    if (rect) obstacles.push(rect);
    return rect;
  });
}
