import { useEffect, useState } from 'react';

import { useAppStore } from '../../../hooks/useAppStore';
import { gradeLatestStroke } from '../../../lib/grading/gradeLatestStroke';
import type { GradingError, GradingInput } from '../../../types/grading';

interface GradedStroke extends Pick<GradingInput, 'strokes' | 'settings'> {
  error: GradingError;
}

/** Grading waits a few frames, so that it never delays the stroke's ink. */
const GRADING_DELAY_MS = 50;

/** In Step 1, returns the error that Check would report for the newest stroke. */
export function useLatestStrokeError({
  kanji,
  step,
  strokes,
}: Omit<GradingInput, 'settings'>): GradingError | undefined {
  const settings = useAppStore((state) => state.settings);
  const [graded, setGraded] = useState<GradedStroke>();

  useEffect(() => {
    if (step !== 1 || strokes.length === 0) return;
    const timeout = setTimeout(() => {
      const error = gradeLatestStroke({ kanji, strokes, step, settings });
      if (error) setGraded({ strokes, settings, error });
    }, GRADING_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [kanji, step, strokes, settings]);

  return graded?.strokes === strokes && graded.settings === settings ? graded.error : undefined;
}
