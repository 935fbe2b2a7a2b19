import type { AffineTransform } from '../../types/geometry';
import { orderFromEnd } from '../geometry/polylineEnds';
import { createAnchoredTransform, getScale } from '../geometry/transform';
import type { StrokePair } from './assignStrokes';
import { mergeSignatures, type Signature, type Signatures } from './signature';
import { ALIGNMENT_THRESHOLDS } from './thresholds';

/** Means over the corresponding points of a model stroke (x, y) and a written stroke (u, v). */
export type Moments = Record<
  'x' | 'y' | 'u' | 'v' | 'xx' | 'xy' | 'yy' | 'ux' | 'uy' | 'vx' | 'vy',
  number
>;

function averageMoments(terms: Moments[], weights: number[]): Moments {
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  const mean = { x: 0, y: 0, u: 0, v: 0, xx: 0, xy: 0, yy: 0, ux: 0, uy: 0, vx: 0, vy: 0 };
  for (let index = 0; index < terms.length; index++) {
    const term = terms[index];
    const weight = weights[index] / totalWeight;
    mean.x += weight * term.x;
    mean.y += weight * term.y;
    mean.u += weight * term.u;
    mean.v += weight * term.v;
    mean.xx += weight * term.xx;
    mean.xy += weight * term.xy;
    mean.yy += weight * term.yy;
    mean.ux += weight * term.ux;
    mean.uy += weight * term.uy;
    mean.vx += weight * term.vx;
    mean.vy += weight * term.vy;
  }
  return mean;
}

export function measureMoments({ ink, model }: Signatures, pair: StrokePair): Moments {
  const inkPoints = orderFromEnd(ink[pair.inkIndex].points, pair.isReversed ? 'end' : 'start');
  const terms = model[pair.modelIndex].points.map(({ x, y }, index) => {
    const { x: u, y: v } = inkPoints[index];
    return {
      x,
      y,
      u,
      v,
      xx: x * x,
      xy: x * y,
      yy: y * y,
      ux: u * x,
      uy: u * y,
      vx: v * x,
      vy: v * y,
    };
  });
  return averageMoments(
    terms,
    terms.map(() => 1),
  );
}

/** Returns the uniform scale and translation that give `model` the centroid and spread of `ink`. */
export function matchSpread(model: Signature[], ink: Signature[]): AffineTransform {
  const from = mergeSignatures(model);
  const to = mergeSignatures(ink);
  const { scalePrior } = ALIGNMENT_THRESHOLDS;
  const scale = Math.sqrt((to.variance + scalePrior) / (from.variance + scalePrior));
  return createAnchoredTransform({ a: scale, b: 0, c: 0, d: scale }, from.centroid, to.centroid);
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/**
 * Fits the model to the ink by weighted least squares, regularized toward `prior`. Stretch and
 * shear are bounded, so that a mirrored or turned character does not align.
 */
export function fitTransform(
  strokeMoments: Moments[],
  weights: number[],
  prior: AffineTransform,
): AffineTransform {
  const { regularization, maxStretch, maxShear } = ALIGNMENT_THRESHOLDS;
  const mean = averageMoments(strokeMoments, weights);
  const xx = mean.xx - mean.x * mean.x + regularization;
  const xy = mean.xy - mean.x * mean.y;
  const yy = mean.yy - mean.y * mean.y + regularization;
  const ux = mean.ux - mean.u * mean.x + regularization * prior.a;
  const uy = mean.uy - mean.u * mean.y + regularization * prior.c;
  const vx = mean.vx - mean.v * mean.x + regularization * prior.b;
  const vy = mean.vy - mean.v * mean.y + regularization * prior.d;
  const determinant = xx * yy - xy * xy;
  const scale = getScale(prior);
  const linearMap = {
    a: clamp((ux * yy - uy * xy) / determinant, scale / maxStretch, scale * maxStretch),
    b: clamp((vx * yy - vy * xy) / determinant, -scale * maxShear, scale * maxShear),
    c: clamp((uy * xx - ux * xy) / determinant, -scale * maxShear, scale * maxShear),
    d: clamp((vy * xx - vx * xy) / determinant, scale / maxStretch, scale * maxStretch),
  };
  return createAnchoredTransform(linearMap, { x: mean.x, y: mean.y }, { x: mean.u, y: mean.v });
}
