import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { GRID_SIZE } from '../../constants/grid';
import type { Point } from '../../types/geometry';
import type { InkStroke } from '../../types/ink';
import { advanceTime } from './advanceTime';

/** Values of gesture-handler's `TouchEventType`, which it does not export. */
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };
const PEN_UP_MS = 50;

/** Emits the events that the native pan handler of one square sends. Points are in units. */
export function createTouchEmitter(testID = 'writing-square') {
  const { handlerTag } = getByGestureTestId(testID);
  const scale = StyleSheet.flatten(screen.getByTestId(testID).props.style).width / GRID_SIZE;
  return {
    emitState(oldState: State, state: State, payload = {}) {
      const event = { handlerTag, oldState, state, ...payload };
      DeviceEventEmitter.emit('onGestureHandlerStateChange', event);
    },
    emitTouch(type: keyof typeof TOUCH_EVENT_TYPES, { x, y }: Point, id = 0) {
      DeviceEventEmitter.emit('onGestureHandlerEvent', {
        handlerTag,
        eventType: TOUCH_EVENT_TYPES[type],
        changedTouches: [{ id, x: x * scale, y: y * scale }],
      });
    },
  };
}

/** Writes strokes with their own timing into the square that has `testID`. */
export async function writeStrokes(strokes: InkStroke[], testID?: string) {
  for (const stroke of strokes) {
    await advanceTime(PEN_UP_MS);
    const { emitState, emitTouch } = createTouchEmitter(testID);
    await act(async () => {
      emitState(State.UNDETERMINED, State.BEGAN);
      emitTouch('down', stroke[0]);
      stroke.slice(1).forEach((sample, index) => {
        jest.advanceTimersByTime(sample.t - stroke[index].t);
        emitTouch(index === stroke.length - 2 ? 'up' : 'move', sample);
      });
      emitState(State.ACTIVE, State.END);
    });
    await advanceTime(0);
  }
}
