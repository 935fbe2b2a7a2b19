import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../types/services';

export function createPreviewServices(_query: URLSearchParams): Services {
  return { storage: AsyncStorage, playHaptic: () => {} };
}
