import { act } from 'expo-router/testing-library';

/** Advances the fake timers, and renders what they and the worklets have scheduled. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
