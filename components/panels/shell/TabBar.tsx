import { type ReactElement, useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { shellStrings } from '../../../constants/strings';
import { colors, palettes, spacing } from '../../../constants/theme';
import { useLayoutMode } from '../../../hooks/useLayoutMode';
import { FlowerMark } from '../../domain/FlowerMark';
import { CaptionedLabel, formatLabel } from '../../ui/CaptionedLabel';
import { GlyphText } from '../../ui/GlyphText';
import { Icon } from '../../ui/Icon';
import { PressableSurface } from '../../ui/PressableSurface';
import { TopBar } from '../../ui/TopBar';

export const TABS = [
  { routeName: 'index', label: shellStrings.tabs.list, icon: 'grid' },
  { routeName: 'practice', label: shellStrings.tabs.practice, icon: 'brush' },
  { routeName: 'settings', label: shellStrings.tabs.settings, icon: 'settings' },
] as const;

const MAX_TAB_WIDTH = 150;
/** The narrowest bar that has room for the logo beside the centred tabs. */
const MIN_WIDTH_WITH_LOGO = 790;

export interface TabBarProps {
  state: { index: number };
  navigation: { navigate: (routeName: string) => void };
  /** The pager's fractional page index, driven natively. */
  position: Animated.AnimatedInterpolation<number>;
}

export function TabBar({ state, navigation, position }: TabBarProps): ReactElement {
  const { width, screenPadding } = useLayoutMode();
  const tabWidth = Math.min(MAX_TAB_WIDTH, (width - 2 * spacing.sm) / TABS.length);
  const translateX = useMemo(() => Animated.multiply(position, tabWidth), [position, tabWidth]);

  return (
    <TopBar style={styles.bar}>
      {width >= MIN_WIDTH_WITH_LOGO && (
        <View style={[styles.logo, { left: screenPadding }]}>
          <FlowerMark size={32} />
          <GlyphText fontSize={22}>{shellStrings.appName}</GlyphText>
        </View>
      )}
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, label, icon }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? palettes.brand.accent : colors.textMuted;
          return (
            <PressableSurface
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              accessibilityLabel={formatLabel(label)}
              onPress={() => navigation.navigate(routeName)}
              style={[styles.tab, { width: tabWidth }]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
              <CaptionedLabel label={label} color={color} />
            </PressableSurface>
          );
        })}
        <Animated.View
          style={[styles.indicator, { width: tabWidth, transform: [{ translateX }] }]}
        />
      </View>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center' },
  logo: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  tabs: { flexDirection: 'row' },
  tab: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  indicator: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: palettes.brand.accent,
  },
});
