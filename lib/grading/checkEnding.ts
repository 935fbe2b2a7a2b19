import { getDistance, getPolylineLength } from '../geometry/polyline';
import type { Finding, Neighbours } from './checkContext';
import { hasCorner, measureChord } from './measureBends';
import { measureEnding } from './measureEnding';
import type { Overlay } from './overlayStroke';
import type { WrittenStroke } from './prepareInk';
import { ENDING_THRESHOLDS, HOOK_THRESHOLDS, SHAPE_THRESHOLDS } from './thresholds';

/** In brush-style writing, the right side of a box hooks onto the end of the bar that closes it. */
function closesBox({ written, model, scale }: Overlay, neighbours: Neighbours): boolean {
  const tip = written.path[written.path.length - 1];
  const meetsLaterStroke = [...neighbours].some(
    ([strokeIndex, { path }]) =>
      strokeIndex > model.index &&
      getDistance(tip, path[path.length - 1]) <= HOOK_THRESHOLDS.maxClosingGap * scale,
  );
  return (
    meetsLaterStroke && hasCorner(measureChord(model.points), SHAPE_THRESHOLDS.minModelCornerRatio)
  );
}

function passesAsStop(written: WrittenStroke): boolean {
  return (
    getPolylineLength(written.path) < ENDING_THRESHOLDS.minStopLength ||
    measureEnding(written).isStop
  );
}

export function checkEnding(overlay: Overlay, neighbours: Neighbours): Finding | undefined {
  const { written, model, hookLength } = overlay;
  const hasHook = hookLength > 0;
  if (hasHook && !model.hook) {
    return closesBox(overlay, neighbours)
      ? undefined
      : { kind: 'ending', detail: 'hookUnexpected' };
  }
  switch (model.ending) {
    case 'hook':
      return hasHook ? undefined : { kind: 'ending', detail: 'hookExpected' };
    case 'stop':
      return passesAsStop(written) ? undefined : { kind: 'ending', detail: 'stopExpected' };
    case 'sweep':
      return measureEnding(written).isSweep
        ? undefined
        : { kind: 'ending', detail: 'sweepExpected' };
    case 'none':
      return undefined;
  }
}
