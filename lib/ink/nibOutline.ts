import type { Point } from '../../types/geometry';

/** A position of the nib, with its mean radius there. */
export interface NibSample extends Point {
  radius: number;
}

/**
 * The nib is an ellipse whose long axis points to the lower right, as the tip of a brush does.
 * That slants the starts, stops and shoulders. These are its semi-axes for a radius of 1.
 */
const LONG_AXIS = 1.17;
const SHORT_AXIS = 0.82;
const NIB_ANGLE = (38 * Math.PI) / 180;
const COS = Math.cos(NIB_ANGLE);
const SIN = Math.sin(NIB_ANGLE);

/** Largest angle, in radians, between two vertices of a cap or a corner. */
const MAX_ARC_STEP = 0.2;

/** In nib space the nib is a circle. */
function mapToNibSpace({ x, y, radius }: NibSample): NibSample {
  'worklet';
  return { x: (x * COS + y * SIN) / LONG_AXIS, y: (y * COS - x * SIN) / SHORT_AXIS, radius };
}

function getRimPoint(circle: NibSample, angle: number): Point {
  'worklet';
  const along = (circle.x + circle.radius * Math.cos(angle)) * LONG_AXIS;
  const across = (circle.y + circle.radius * Math.sin(angle)) * SHORT_AXIS;
  return { x: along * COS - across * SIN, y: along * SIN + across * COS };
}

/** Returns the angle at which the common tangent on the left of two circles touches them. */
function getContactAngle(from: NibSample, to: NibSample): number {
  'worklet';
  const slope = (from.radius - to.radius) / Math.hypot(to.x - from.x, to.y - from.y);
  return Math.atan2(to.y - from.y, to.x - from.x) - Math.acos(Math.max(-1, Math.min(1, slope)));
}

/**
 * Returns the polygon that the nib sweeps, to be filled by the non-zero winding rule.
 * `samples` has at least two entries, and consecutive entries differ in position.
 */
export function getNibOutline(samples: readonly NibSample[]): Point[] {
  'worklet';
  const circles = samples.map(mapToNibSpace);
  const circuit = [...circles, ...circles.slice(1, -1).reverse()];
  const angles = circuit.map((circle, index) =>
    getContactAngle(circle, circuit[(index + 1) % circuit.length]),
  );
  return circuit.flatMap((circle, index) => {
    const entryAngle = angles[(index + circuit.length - 1) % circuit.length];
    const difference = angles[index] - entryAngle;
    const shortestTurn = Math.atan2(Math.sin(difference), Math.cos(difference));
    const isCap = index === 0 || index === circles.length - 1;
    const turn = isCap && shortestTurn < 0 ? shortestTurn + 2 * Math.PI : shortestTurn;
    const vertexCount = Math.max(1, Math.ceil(Math.abs(turn) / MAX_ARC_STEP));
    return Array.from({ length: vertexCount }, (_, step) =>
      getRimPoint(circle, entryAngle + (turn * (step + 0.5)) / vertexCount),
    );
  });
}

/** Below this part of a segment, a sample is too close to the previous one to give a direction. */
const MIN_SEGMENT_FRACTION = 0.01;

/** Returns the outline of the first `fraction` of a stroke, which is empty before it starts. */
export function getPartialNibOutline(samples: readonly NibSample[], fraction: number): Point[] {
  'worklet';
  const position = fraction * (samples.length - 1);
  const nextIndex = Math.ceil(position - MIN_SEGMENT_FRACTION);
  if (nextIndex < 1) return [];
  const previous = samples[nextIndex - 1];
  const next = samples[nextIndex];
  const shortfall = nextIndex - position;
  const tip = {
    x: next.x + (previous.x - next.x) * shortfall,
    y: next.y + (previous.y - next.y) * shortfall,
    radius: next.radius + (previous.radius - next.radius) * shortfall,
  };
  return getNibOutline([...samples.slice(0, nextIndex), tip]);
}
