import { svgPathProperties } from 'svg-path-properties';

import { getCentreLine } from '../../lib/ink/centreLine';
import type { NibSample } from '../../lib/ink/nibOutline';
import { getNibSamples } from '../../lib/ink/widthProfile';
import type { Stroke } from '../../types/stroke';

/** Samples a model stroke as the app does, but measures its path without Skia. */
export function sampleModelStroke(stroke: Stroke): NibSample[] {
  return getNibSamples(getCentreLine(new svgPathProperties(stroke.path), stroke), stroke);
}
