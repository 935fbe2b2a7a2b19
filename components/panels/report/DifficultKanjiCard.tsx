import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { GRID_SIZE } from '../../../constants/grid';
import { errorKindLabels, reportStrings } from '../../../constants/strings';
import { colors, palettes, radii, shadows, spacing } from '../../../constants/theme';
import { useAppStore } from '../../../hooks/useAppStore';
import { findFrequentMistake, type FrequentMistake } from '../../../lib/progress/mistakeStatistics';
import type { Kanji } from '../../../types/kanji';
import type { Label } from '../../../types/label';
import { STEPS } from '../../../types/practice';
import { ResultIcon } from '../../domain/ResultIcon';
import { CaptionedLabel, formatLabel } from '../../ui/CaptionedLabel';
import { Icon } from '../../ui/Icon';
import { PressableSurface } from '../../ui/PressableSurface';
import { type LoadState, useLoadState } from './useLoadState';

interface DifficultKanjiCardProps {
  kanji: Kanji;
  onPress: (kanjiId: string) => void;
}

/** A card that scrolls past within this time reads nothing. */
const LOAD_DELAY_MS = 100;
const GLYPH_SIZE = 64;

function useFrequentMistake(kanjiId: string): LoadState<FrequentMistake | null> {
  const loadErrorLists = useAppStore((state) => state.loadErrorLists);
  const loadMistake = useCallback(async () => {
    const errorListsByStep = await Promise.all(STEPS.map((step) => loadErrorLists(kanjiId, step)));
    return findFrequentMistake(errorListsByStep.flat());
  }, [kanjiId, loadErrorLists]);
  return useLoadState(loadMistake, LOAD_DELAY_MS);
}

function describeMistake(state: LoadState<FrequentMistake | null>): Label {
  if (state.status === 'loading') return reportStrings.loading;
  if (state.status === 'failed') return reportStrings.readFailureTitle;
  if (!state.value) return reportStrings.noStoredMistake;
  const { strokeIndex, kind } = state.value;
  return strokeIndex
    ? reportStrings.formatStrokeMistake([strokeIndex], errorKindLabels[kind])
    : errorKindLabels[kind];
}

/** A にがて kanji with its most often failed stroke in red, and its latest results. */
export function DifficultKanjiCard({ kanji, onPress }: DifficultKanjiCardProps): ReactElement {
  const recentResults = useAppStore((state) => state.progress[kanji.id]?.recentResults);
  const state = useFrequentMistake(kanji.id);
  const mistake = state.status === 'loaded' ? state.value : null;
  const failedStroke = kanji.strokes.find(({ index }) => index === mistake?.strokeIndex);
  const otherStrokes = kanji.strokes.filter((stroke) => stroke !== failedStroke);
  const description = describeMistake(state);

  return (
    <PressableSurface
      accessibilityLabel={`${kanji.id} ${formatLabel(description)}`}
      aria-busy={state.status === 'loading'}
      onPress={() => onPress(kanji.id)}
      style={styles.card}
    >
      {/* SVG, because a Skia canvas per card would be a GPU surface per card. */}
      <Svg
        width={GLYPH_SIZE}
        height={GLYPH_SIZE}
        viewBox={`0 0 ${GRID_SIZE} ${GRID_SIZE}`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d={otherStrokes.map(({ path }) => path).join('')}
          stroke={colors.text}
          strokeWidth={3.6}
        />
        {failedStroke && (
          <Path d={failedStroke.path} stroke={palettes.fail.accent} strokeWidth={6} />
        )}
      </Svg>
      <View style={styles.details}>
        <CaptionedLabel
          label={description}
          size="body"
          color={mistake ? undefined : colors.textMuted}
        />
        <View style={styles.results}>
          {recentResults?.map((result, index) => (
            <ResultIcon key={index} result={result} size={14} />
          ))}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color={colors.textMuted} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  details: { flex: 1, gap: spacing.sm, marginLeft: spacing.md },
  results: { flexDirection: 'row', gap: spacing.xs },
});
