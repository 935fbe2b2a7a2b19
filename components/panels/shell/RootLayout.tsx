import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { colors, fontFamilies } from '../../../constants/theme';
import { useAppStore } from '../../../hooks/useAppStore';
import { StorageBanner } from './StorageBanner';
import { WriteFailureToast } from './WriteFailureToast';

const FONT_SOURCES = {
  [fontFamilies.medium]: require('../../../assets/fonts/ZenMaruGothic-Medium.ttf'),
  [fontFamilies.bold]: require('../../../assets/fonts/ZenMaruGothic-Bold.ttf'),
  [fontFamilies.handwriting]: require('../../../assets/fonts/KleeOne-SemiBold.ttf'),
  Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
};

/** Keeps the splash screen until fonts and stored progress have loaded, then shows the stack. */
export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const storageStatus = useAppStore((state) => state.storageStatus);
  const hasWriteFailure = useAppStore((state) => state.hasWriteFailure);
  const isMotionReduced = useReducedMotion();
  const isReady = (areFontsLoaded || fontError !== null) && storageStatus !== 'loading';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="dark" />
      {/* Measures insets above the banner, which covers the bottom inset itself. */}
      <SafeAreaProvider>
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: styles.root,
            animation: isMotionReduced ? 'none' : 'default',
          }}
        />
      </SafeAreaProvider>
      {storageStatus === 'unavailable' && <StorageBanner />}
      {hasWriteFailure && <WriteFailureToast />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
