import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { playHaptic } from './lib/haptics/playHaptic';

void SplashScreen.preventAutoHideAsync();

registerRootComponent(() =>
  createElement(App, { services: { storage: AsyncStorage, playHaptic } }),
);
