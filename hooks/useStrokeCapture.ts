import { useMemo } from 'react';
import {
  Gesture,
  type GestureTouchEvent,
  type PanGesture,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { GRID_SIZE } from '../constants/grid';
import { applyPointerInput, type Contacts, type PointerInput } from '../lib/ink/strokeCapture';
import type { InkStroke } from '../types/ink';
import { useStableCallback } from './useStableCallback';

export interface StrokeCallbacks {
  /** Called when a contact has moved far enough not to be a tap. */
  onStrokeStart?: () => void;
  /** Receives the samples in 109-box units. */
  onStrokeEnd: (stroke: InkStroke) => void;
  /** Called when a second touch discards the stroke in progress. */
  onStrokeCancel?: () => void;
  /** Called at the first touch-down, and after the last lift-off or a system cancellation. */
  onTouchChange?: (isTouched: boolean) => void;
}

interface StrokeCaptureOptions extends StrokeCallbacks {
  /** Side of the square, in points. */
  size: number;
  isEnabled: boolean;
  testID: string;
}

export interface StrokeCapture {
  gesture: PanGesture;
  contacts: SharedValue<Contacts>;
  /** Finished strokes. The view that draws them removes each once its outline is drawn. */
  pendingStrokes: SharedValue<InkStroke[]>;
}

interface CaptureValues extends Omit<StrokeCapture, 'gesture'> {
  /** The latest stylus pressure. */
  pressure: SharedValue<number | undefined>;
}

interface CaptureReport {
  isTouched?: boolean;
  isStrokeStarted?: boolean;
  isStrokeCancelled?: boolean;
  finishedStroke?: InkStroke;
}

/** Returns a stable function, so that new callbacks do not reconfigure the native gesture. */
function useReportHandler(callbacks: StrokeCallbacks): (report: CaptureReport) => void {
  return useStableCallback((report: CaptureReport) => {
    const { onTouchChange, onStrokeStart, onStrokeCancel, onStrokeEnd } = callbacks;
    if (report.isTouched !== undefined) onTouchChange?.(report.isTouched);
    if (report.isStrokeStarted) onStrokeStart?.();
    if (report.isStrokeCancelled) onStrokeCancel?.();
    if (report.finishedStroke) onStrokeEnd(report.finishedStroke);
  });
}

function createPanGesture(
  { contacts, pendingStrokes, pressure }: CaptureValues,
  unitsPerPoint: number,
  handleReport: (report: CaptureReport) => void,
): PanGesture {
  const recordTouches = (type: PointerInput['type'], event: GestureTouchEvent): void => {
    'worklet';
    // Events carry no timestamp. A busy JS thread cannot delay this reading.
    const t = performance.now();
    event.changedTouches.forEach(({ id, x, y }) => {
      const sample = { t, x: x * unitsPerPoint, y: y * unitsPerPoint, pressure: pressure.get() };
      const result = applyPointerInput(contacts.get(), { type, id, sample });
      const { isStrokeStarted, isStrokeCancelled, finishedStroke } = result;
      contacts.set(result.contacts);
      if (finishedStroke) pendingStrokes.set([...pendingStrokes.get(), finishedStroke]);
      if (isStrokeStarted || isStrokeCancelled || finishedStroke) {
        scheduleOnRN(handleReport, { isStrokeStarted, isStrokeCancelled, finishedStroke });
      }
    });
  };

  // Touch events carry no pressure; the pan's own events do.
  const recordPressure = ({ stylusData }: PanGestureHandlerEventPayload): void => {
    'worklet';
    const value = stylusData?.pressure ?? 0;
    // iOS divides by a maximum force that can be 0, giving NaN. Android can report more than 1.
    pressure.set(value > 0 ? Math.min(1, value) : undefined);
  };

  return Gesture.Pan()
    .minDistance(0)
    .onBegin((event) => {
      recordPressure(event);
      scheduleOnRN(handleReport, { isTouched: true });
    })
    .onUpdate(recordPressure)
    .onTouchesDown((event) => recordTouches('down', event))
    .onTouchesMove((event) => recordTouches('move', event))
    .onTouchesUp((event) => recordTouches('up', event))
    .onTouchesCancelled(() => contacts.set([]))
    .onFinalize(() => scheduleOnRN(handleReport, { isTouched: false }));
}

/** Records strokes on the UI thread. Only a stroke's start and end reach the JS thread. */
export function useStrokeCapture({
  size,
  isEnabled,
  testID,
  ...callbacks
}: StrokeCaptureOptions): StrokeCapture {
  const contacts = useSharedValue<Contacts>([]);
  const pendingStrokes = useSharedValue<InkStroke[]>([]);
  const pressure = useSharedValue<number | undefined>(undefined);
  const handleReport = useReportHandler(callbacks);

  const gesture = useMemo(() => {
    const values = { contacts, pendingStrokes, pressure };
    return createPanGesture(values, GRID_SIZE / size, handleReport)
      .enabled(isEnabled)
      .withTestId(testID);
  }, [size, isEnabled, testID, contacts, pendingStrokes, pressure, handleReport]);

  return { gesture, contacts, pendingStrokes };
}
