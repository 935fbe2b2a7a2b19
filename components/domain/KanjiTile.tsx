import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listStrings } from '../../constants/strings';
import { colors, palettes, practicePalettes, radii, shadows, spacing } from '../../constants/theme';
import { useAppStore } from '../../hooks/useAppStore';
import { isStepPassed } from '../../lib/progress/progressRules';
import { type Step, STEPS } from '../../types/practice';
import { GlyphText } from '../ui/GlyphText';
import { PressableSurface } from '../ui/PressableSurface';
import { FlowerMark } from './FlowerMark';
import { NewFlowerMark } from './NewFlowerMark';

/** How far the flower extends past the tile's top and right edges, in points. */
export const FLOWER_OVERHANG = 4;

interface KanjiTileProps {
  kanjiId: string;
  /** Width and height in points. */
  size: number;
  onPress: (kanjiId: string) => void;
}

/** Subscribes to its own kanji's state only, so a pass re-renders one tile. */
export const KanjiTile = memo(function KanjiTile({
  kanjiId,
  size,
  onPress,
}: KanjiTileProps): ReactElement {
  const progress = useAppStore((state) => state.progress[kanjiId]);
  const isCurrent = useAppStore((state) => state.currentKanjiId === kanjiId);
  const isFlowerNew = useAppStore((state) => state.newFlowerKanjiId === kanjiId);
  const passedSteps = STEPS.filter((step) => isStepPassed(progress, step));
  const hasFlower = progress?.flower ?? false;
  const Flower = isFlowerNew ? NewFlowerMark : FlowerMark;

  return (
    <PressableSurface
      accessibilityLabel={listStrings.formatTileLabel(kanjiId, passedSteps, hasFlower)}
      aria-selected={isCurrent}
      onPress={() => onPress(kanjiId)}
      style={[styles.tile, { width: size, height: size }, hasFlower && styles.floweredTile]}
    >
      {isCurrent && <View style={styles.outline} />}
      <GlyphText fontSize={Math.round(size * 0.55)} style={{ marginBottom: size * 0.1 }}>
        {kanjiId}
      </GlyphText>
      {passedSteps.length > 0 && <StepDots passedSteps={passedSteps} tileSize={size} />}
      {hasFlower && (
        <View style={styles.flower}>
          <Flower size={Math.round(7 + size * 0.24)} />
        </View>
      )}
    </PressableSurface>
  );
});

interface StepDotsProps {
  passedSteps: Step[];
  tileSize: number;
}

/** A passed step is a filled dot, and any other a ring, so the state does not rely on colour. */
function StepDots({ passedSteps, tileSize }: StepDotsProps): ReactElement {
  const dotSize = Math.round(4 + tileSize * 0.04);
  return (
    <View style={[styles.dots, { bottom: Math.round(tileSize * 0.085) }]}>
      {STEPS.map((step) => (
        <View
          key={step}
          style={[
            { width: dotSize, height: dotSize, borderRadius: dotSize / 2 },
            passedSteps.includes(step)
              ? { backgroundColor: practicePalettes[step].accent }
              : styles.unpassedDot,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  floweredTile: { backgroundColor: palettes.brand.tint },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: palettes.brand.accent,
  },
  flower: { position: 'absolute', top: -FLOWER_OVERHANG, right: -FLOWER_OVERHANG },
  dots: { position: 'absolute', flexDirection: 'row', gap: spacing.xs },
  unpassedDot: { borderWidth: 1.5, borderColor: colors.guide },
});
