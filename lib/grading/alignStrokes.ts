import type { AffineTransform, Point } from '../../types/geometry';
import { getMedian } from '../geometry/getMedian';
import { getDistance } from '../geometry/polyline';
import { getScale, IDENTITY_TRANSFORM } from '../geometry/transform';
import { compareSignatures, type StrokePair } from './assignStrokes';
import { fitTransform, measureMoments, type Moments } from './fitTransform';
import { matchFreehand, matchTracing, type Match } from './matchStrokes';
import { createSignatures, transformSignature, type Signatures } from './signature';
import { ALIGNMENT_THRESHOLDS } from './thresholds';

export interface Alignment extends Match {
  isFromMemory: boolean;
  /** Median RMS distance of the strokes from the fitted model, in model units. 0 for a tracing. */
  typicalDeviation: number;
  /** Fits the neighbourhood of one model stroke to the ink. */
  fitLocally: (modelIndex: number) => AffineTransform;
}

interface GlobalFit {
  modelToInk: AffineTransform;
  /** RMS distance of each pair under `modelToInk`, in ink units. */
  distances: number[];
}

/** A stroke far above the writer's typical residual must not pull the model toward itself. */
function getInlierWeights(residuals: number[]): number[] {
  const { minOutlierResidual, outlierFactor } = ALIGNMENT_THRESHOLDS;
  const limit = Math.max(minOutlierResidual, outlierFactor * getMedian(residuals));
  return residuals.map((residual) => 1 / (1 + (residual / limit) ** 4));
}

/** Needs no fit, so it exposes an overlong stroke even where there are only three strokes. */
function getSizeResiduals({ ink, model }: Signatures, pairs: StrokePair[]): number[] {
  const inkSizes = pairs.map(({ inkIndex }) => Math.sqrt(ink[inkIndex].variance));
  const modelSizes = pairs.map(({ modelIndex }) => Math.sqrt(model[modelIndex].variance));
  const getResiduals = (scale: number): number[] =>
    inkSizes.map((size, index) => Math.abs(size - scale * modelSizes[index]));
  const ratios = inkSizes.map((size, index) => size / modelSizes[index]);
  // Least median of residuals: the scale is the ratio that most strokes agree with.
  const medians = ratios.map((ratio) => getMedian(getResiduals(ratio)));
  return getResiduals(ratios[medians.indexOf(Math.min(...medians))]);
}

function getDistances({ ink, model }: Signatures, { pairs, modelToInk }: Match): number[] {
  return pairs.map(
    ({ inkIndex, modelIndex }) =>
      compareSignatures(ink[inkIndex], transformSignature(model[modelIndex], modelToInk)).distance,
  );
}

/**
 * Fits the whole model. Least squares would spread the error of one displaced stroke over the
 * others, so the worst stroke is left out when the fit without it shows it to be the only outlier.
 */
function fitGlobally(signatures: Signatures, match: Match, moments: Moments[]): GlobalFit {
  const { pairs, modelToInk: prior } = match;
  const fitWithWeights = (weights: number[]): GlobalFit => {
    const modelToInk = fitTransform(moments, weights, prior);
    return { modelToInk, distances: getDistances(signatures, { pairs, modelToInk }) };
  };
  const weights = getInlierWeights(getSizeResiduals(signatures, pairs));
  const fit = fitWithWeights(weights);
  // With two strokes, neither is an outlier.
  if (pairs.length <= 2) return fit;

  const worstIndex = fit.distances.indexOf(Math.max(...fit.distances));
  const refit = fitWithWeights(weights.map((weight, index) => (index === worstIndex ? 0 : weight)));
  const maxOtherDistance = Math.max(...refit.distances.filter((_, index) => index !== worstIndex));
  return refit.distances[worstIndex] > ALIGNMENT_THRESHOLDS.soleOutlierFactor * maxOtherDistance
    ? refit
    : fit;
}

/** Assigns strokes that were traced over the model. The model stays where it is drawn. */
export function alignTracing(inkPaths: Point[][], modelPaths: Point[][]): Alignment {
  return {
    pairs: matchTracing(createSignatures(inkPaths, modelPaths)).pairs,
    modelToInk: IDENTITY_TRANSFORM,
    isFromMemory: false,
    typicalDeviation: 0,
    fitLocally: () => IDENTITY_TRANSFORM,
  };
}

/** Assigns strokes that were written from memory, and fits the model to them. */
export function alignFreehand(inkPaths: Point[][], modelPaths: Point[][]): Alignment {
  const { neighbourRadius, globalWeight } = ALIGNMENT_THRESHOLDS;
  const signatures = createSignatures(inkPaths, modelPaths);
  const match = matchFreehand(signatures);
  const { pairs } = match;
  const moments = pairs.map((pair) => measureMoments(signatures, pair));
  const { modelToInk, distances } = fitGlobally(signatures, match, moments);

  const inlierWeights = getInlierWeights(distances);
  const centroids = pairs.map(({ modelIndex }) => signatures.model[modelIndex].centroid);
  const fitLocally = (modelIndex: number): AffineTransform => {
    const centre = signatures.model[modelIndex].centroid;
    const weights = centroids.map((centroid, index) => {
      const distance = getDistance(centre, centroid) / neighbourRadius;
      return (
        inlierWeights[index] * (globalWeight / pairs.length + Math.exp(-0.5 * distance * distance))
      );
    });
    return fitTransform(moments, weights, modelToInk);
  };
  const typicalDeviation = getMedian(distances) / getScale(modelToInk);
  return { pairs, modelToInk, isFromMemory: true, typicalDeviation, fitLocally };
}
