import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './advanceTime';

export async function pressControl(name: RegExp | string, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}
