import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { playHaptic } from '../../lib/haptics/playHaptic';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

/** On Android these need the VIBRATE permission, which the app does not have. */
const VIBRATOR_FUNCTIONS = [Haptics.impactAsync, Haptics.notificationAsync, Haptics.selectionAsync];

beforeEach(() => jest.clearAllMocks());

test.each(['select', 'pass', 'fail', 'flower', 'reset'])(
  'plays %s once, through an API that needs no permission',
  (event) => {
    playHaptic(event);

    const isAndroid = Platform.OS === 'android';
    expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
    expect(VIBRATOR_FUNCTIONS.flatMap(({ mock }) => mock.calls)).toHaveLength(isAndroid ? 0 : 1);
  },
);
