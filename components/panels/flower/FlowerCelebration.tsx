import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { Easing, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shellStrings } from '../../../constants/strings';
import { palettes, spacing } from '../../../constants/theme';
import { useAppContext } from '../../../hooks/AppProvider';
import { useAppStore } from '../../../hooks/useAppStore';
import { useLayoutMode } from '../../../hooks/useLayoutMode';
import { ALL_KANJI } from '../../../lib/kanji/kanjiData';
import { countFlowers } from '../../../lib/progress/progressRules';
import type { InkStroke } from '../../../types/ink';
import type { LayoutMode } from '../../../types/layout';
import { Button, type ButtonProps } from '../../ui/Button';
import { FallingPetals } from './FallingPetals';
import { FlowerDrawing } from './FlowerDrawing';
import { FlowerMessage } from './FlowerMessage';

interface FlowerCelebrationProps {
  kanjiId: string;
  /** The writing that earned the flower. */
  strokes: readonly InkStroke[];
  /** Called by the button, by Android's back button, or after a timeout. */
  onClose: () => void;
  /** Names where `onClose` leads. Defaults to List. */
  closeButton?: Pick<ButtonProps, 'label' | 'icon'>;
}

const VARIANTS = {
  single: { durationMs: 6000, petalCount: 44 },
  complete: { durationMs: 10_000, petalCount: 110 },
};
const MAX_FLOWER_SIZE = 560;
/** Room for the message, the button and the margins, at the largest font scale. */
const RESERVED_LENGTH = 360;

function getFlowerSize({ width, height }: LayoutMode, isRow: boolean): number {
  const [mainLength, crossLength] = isRow ? [width - spacing.xxxl * 3, height] : [height, width];
  return Math.min(MAX_FLOWER_SIZE, mainLength - RESERVED_LENGTH, crossLength * 0.88);
}

/** Covers the screen from mount until the parent unmounts it in response to `onClose`. */
export function FlowerCelebration({
  kanjiId,
  strokes,
  onClose,
  closeButton = { label: shellStrings.backToList, icon: 'grid' },
}: FlowerCelebrationProps): ReactElement {
  const { playHaptic } = useAppContext();
  const flowerCount = useAppStore((state) => countFlowers(state.progress));
  const isComplete = flowerCount === ALL_KANJI.length;
  const { durationMs, petalCount } = VARIANTS[isComplete ? 'complete' : 'single'];
  const layoutMode = useLayoutMode();
  const isRow = layoutMode.isLandscape && layoutMode.isShort;
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const elapsedMs = useSharedValue(0);
  const handleTimeout = useEffectEvent(onClose);

  useEffect(() => {
    playHaptic('flower');
    // With reduced motion, `withTiming` jumps to the last frame.
    elapsedMs.set(withTiming(durationMs, { duration: durationMs, easing: Easing.linear }));
    const timeout = setTimeout(() => handleTimeout(), durationMs);
    return () => clearTimeout(timeout);
  }, [durationMs, elapsedMs, playHaptic]);

  return (
    <Modal
      // On iOS an opaque modal detaches the screens under it, and a phone's defaults to portrait.
      transparent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      // On Android a Skia canvas is a TextureView, which draws only in an accelerated window.
      hardwareAccelerated
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View style={styles.screen} onAccessibilityEscape={onClose}>
        <FallingPetals
          petalCount={layoutMode.isNarrow ? petalCount / 2 : petalCount}
          origin={isRow ? { x: 0.33, y: 0.5 } : { x: 0.5, y: 0.35 }}
          elapsedMs={elapsedMs}
        />
        <View
          style={[styles.content, isRow && styles.row, { marginTop: top, marginBottom: bottom }]}
        >
          <FlowerDrawing
            strokes={strokes}
            size={getFlowerSize(layoutMode, isRow)}
            elapsedMs={elapsedMs}
          />
          <View style={styles.details}>
            <FlowerMessage kanjiId={kanjiId} flowerCount={flowerCount} isComplete={isComplete} />
            <Button
              label={closeButton.label}
              icon={closeButton.icon}
              size="large"
              palette={palettes.brand}
              onPress={onClose}
              style={styles.button}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palettes.brand.tint },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.xxxl },
  details: { flexShrink: 1, alignItems: 'center', gap: spacing.xl },
  button: { width: 260 },
});
