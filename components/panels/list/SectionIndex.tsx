import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { listStrings } from '../../../constants/strings';
import { colors, MIN_TARGET_SIZE, palettes, radii, spacing } from '../../../constants/theme';
import { useAppContext } from '../../../hooks/AppProvider';
import { AppText } from '../../ui/AppText';
import { PressableSurface } from '../../ui/PressableSurface';
import type { HeaderItem } from './gridItems';

interface SectionIndexProps {
  headers: HeaderItem[];
  activeIndex: number;
  onSelect: (sectionIndex: number) => void;
}

/** One full-size target per section. Where they overflow, it scrolls to centre the active one. */
export function SectionIndex({ headers, activeIndex, onSelect }: SectionIndexProps): ReactElement {
  const { playHaptic } = useAppContext();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState<number>();

  useEffect(() => {
    if (viewportHeight === undefined) return;
    const y = Math.max(0, (activeIndex + 0.5) * MIN_TARGET_SIZE - viewportHeight / 2);
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [activeIndex, viewportHeight, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="toolbar"
      accessibilityLabel={listStrings.index}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      keyboardShouldPersistTaps="handled"
      scrollsToTop={false}
      showsVerticalScrollIndicator={false}
      style={styles.index}
    >
      {headers.map(({ key, title }, sectionIndex) => {
        const isActive = sectionIndex === activeIndex;
        return (
          <PressableSurface
            key={key}
            accessibilityLabel={listStrings.formatIndexEntry(title)}
            aria-selected={isActive}
            onPress={() => {
              playHaptic('select');
              onSelect(sectionIndex);
            }}
            style={styles.entry}
          >
            <View style={[styles.circle, isActive && styles.activeCircle]}>
              <AppText font="bold" color={isActive ? colors.textOnAccent : colors.textMuted}>
                {key}
              </AppText>
            </View>
          </PressableSurface>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  index: { alignSelf: 'center', marginVertical: spacing.sm },
  entry: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, padding: 5 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  activeCircle: { backgroundColor: palettes.brand.accent },
});
