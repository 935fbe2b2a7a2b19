import { decode as decodeVlq, encode as encodeVlq } from 'vlq';

import type { InkStroke } from '../../types/ink';

/** Comma-separated channels t, x, y and, for a stylus, pressure; each is Base64 VLQ deltas. */
export const ENCODED_STROKE_PATTERN = /^[A-Za-z0-9+/]*(,[A-Za-z0-9+/]*){2,3}$/;

/** Samples kept per attempt. At about 5 bytes a sample, full history stays under 48 MB. */
export const MAX_STORED_SAMPLE_COUNT = 512;

/** Touch-down, the last movement and lift-off, which together keep the duration and the dwell. */
const MIN_STROKE_SAMPLE_COUNT = 3;

/** Quantization steps per millisecond, per grid unit and per full pressure. */
const TIME_SCALE = 1;
const POSITION_SCALE = 10;
const PRESSURE_SCALE = 100;

/** Returns one string per stroke. Times become relative to the first sample of `strokes`. */
export function encodeStrokes(strokes: InkStroke[]): string[] {
  const startTime = strokes[0]?.[0]?.t ?? 0;
  return limitSampleCount(strokes).map((stroke) => encodeStroke(stroke, startTime));
}

/** `encodedStroke` must match ENCODED_STROKE_PATTERN. */
export function decodeStroke(encodedStroke: string): InkStroke {
  const [timeChannel, xChannel, yChannel, pressureChannel = ''] = encodedStroke.split(',');
  const times = decodeChannel(timeChannel, TIME_SCALE);
  const xValues = decodeChannel(xChannel, POSITION_SCALE);
  const yValues = decodeChannel(yChannel, POSITION_SCALE);
  const pressures = decodeChannel(pressureChannel, PRESSURE_SCALE);

  return times.slice(0, Math.min(xValues.length, yValues.length)).map((t, index) => {
    const sample = { t, x: xValues[index], y: yValues[index] };
    return index < pressures.length ? { ...sample, pressure: pressures[index] } : sample;
  });
}

function encodeStroke(stroke: InkStroke, startTime: number): string {
  const times = stroke.map(({ t }) => t - startTime);
  const xValues = stroke.map(({ x }) => x);
  const yValues = stroke.map(({ y }) => y);
  const channels = [
    encodeChannel(times, TIME_SCALE),
    encodeChannel(xValues, POSITION_SCALE),
    encodeChannel(yValues, POSITION_SCALE),
  ];
  if (stroke.some(({ pressure }) => pressure !== undefined)) {
    const pressures = stroke.map(({ pressure = 0 }) => pressure);
    channels.push(encodeChannel(pressures, PRESSURE_SCALE));
  }
  return channels.join(',');
}

/** Rounds before it subtracts, so that the rounding error does not accumulate. */
function encodeChannel(values: number[], scale: number): string {
  const integers = values.map((value) => Math.round(value * scale));
  return encodeVlq(
    integers.map((integer, index) => integer - (index > 0 ? integers[index - 1] : 0)),
  );
}

function decodeChannel(channel: string, scale: number): number[] {
  let sum = 0;
  return decodeVlq(channel).map((delta) => {
    sum += delta;
    return sum / scale;
  });
}

/** Gives each stroke the minimum, and a share of the rest in proportion to its sample count. */
function limitSampleCount(strokes: InkStroke[]): InkStroke[] {
  const totalCount = strokes.reduce((count, stroke) => count + stroke.length, 0);
  if (totalCount <= MAX_STORED_SAMPLE_COUNT) return strokes;

  const keptRatio =
    (MAX_STORED_SAMPLE_COUNT - strokes.length * MIN_STROKE_SAMPLE_COUNT) / totalCount;
  return strokes.map((stroke) =>
    downsampleStroke(stroke, MIN_STROKE_SAMPLE_COUNT + Math.floor(stroke.length * keptRatio)),
  );
}

/** Keeps evenly spaced samples from touch-down to the last movement, then the lift-off sample. */
function downsampleStroke(stroke: InkStroke, sampleCount: number): InkStroke {
  if (stroke.length <= sampleCount) return stroke;

  const indexStep = (stroke.length - 2) / (sampleCount - 2);
  const movement = Array.from(
    { length: sampleCount - 1 },
    (_, index) => stroke[Math.round(index * indexStep)],
  );
  return [...movement, stroke[stroke.length - 1]];
}
