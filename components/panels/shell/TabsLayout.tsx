import { TopTabs } from 'expo-router/js-top-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../../constants/theme';
import { useAppStore } from '../../../hooks/useAppStore';
import { TabBar, type TabBarProps, TABS } from './TabBar';

export function TabsLayout(): ReactElement {
  const isPagerLocked = useAppStore((state) => state.isPagerLocked);
  const isMotionReduced = useReducedMotion();
  const { width } = useWindowDimensions();
  const { left, right, bottom } = useSafeAreaInsets();

  return (
    <TopTabs
      backBehavior="firstRoute"
      initialLayout={{ width }}
      tabBar={(props: TabBarProps) => <TabBar {...props} />}
      screenOptions={{
        swipeEnabled: !isPagerLocked,
        animationEnabled: !isMotionReduced,
        sceneStyle: {
          paddingLeft: left,
          paddingRight: right,
          paddingBottom: bottom,
          backgroundColor: colors.background,
        },
      }}
    >
      {TABS.map(({ routeName }) => (
        <TopTabs.Screen key={routeName} name={routeName} />
      ))}
    </TopTabs>
  );
}
