import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { practiceStrings, verdictStrings } from '../../../constants/strings';
import { palettes, practicePalettes } from '../../../constants/theme';
import { useAppContext } from '../../../hooks/AppProvider';
import { useAppStore } from '../../../hooks/useAppStore';
import type { WritingSession } from '../../../hooks/useWritingSession';
import { getDestinationAfterPass } from '../../../lib/progress/getDestinationAfterPass';
import { isStepPassed } from '../../../lib/progress/progressRules';
import type { InkStroke } from '../../../types/ink';
import { type Step, STEPS } from '../../../types/practice';
import type { ButtonAction } from '../../domain/writing/WritingButtons';

interface PendingFlower {
  kanjiId: string;
  strokes: InkStroke[];
  isVisible: boolean;
}

interface StepFlow {
  checkInk: () => void;
  verdictAction: ButtonAction;
  passMessage: string;
  /** Set from the pass that earns the celebration until the celebration closes. */
  flower: PendingFlower | null;
  closeFlower: () => void;
}

/** Time from the ○ to the flower. */
const FLOWER_DELAY_MS = 1100;

/** What follows Check in the Practice tab: another try, the next step or the flower. */
export function useStepFlow(session: WritingSession): StepFlow {
  const { kanji, step, strokes, verdict, clearInk } = session;
  const { store } = useAppContext();
  const progress = useAppStore((state) => state.progress[kanji.id]);
  const [nextStep, setNextStep] = useState<Step>(step);
  const [flower, setFlower] = useState<PendingFlower | null>(null);

  useEffect(() => {
    if (!flower || flower.isVisible) return;
    const timeout = setTimeout(() => setFlower({ ...flower, isVisible: true }), FLOWER_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [flower]);

  const dismissFlower = useCallback(() => {
    setFlower(null);
    clearInk();
  }, [clearInk]);

  // A celebration that outlived Practice's focus would cover another screen and then open List.
  const hasCelebration = flower !== null;
  useFocusEffect(
    useCallback(
      () => (hasCelebration ? dismissFlower : undefined),
      [hasCelebration, dismissFlower],
    ),
  );

  function checkInk(): void {
    if (session.checkInk().result === 'fail') return;
    const destination = getDestinationAfterPass(progress, step);
    if (destination === 'flower') setFlower({ kanjiId: kanji.id, strokes, isVisible: false });
    else setNextStep(destination);
  }

  function getVerdictAction(): ButtonAction {
    if (verdict?.result === 'fail') {
      return { label: practiceStrings.tryAgain, icon: 'refresh', onPress: clearInk };
    }
    if (flower) {
      return {
        label: practiceStrings.showFlower,
        icon: 'flower',
        palette: palettes.brand,
        onPress: () => setFlower({ ...flower, isVisible: true }),
      };
    }
    return {
      label: practiceStrings.nextStep,
      icon: 'arrow-forward',
      palette: practicePalettes[nextStep],
      onPress: () => store.getState().setPracticeView(nextStep),
    };
  }

  function closeFlower(): void {
    dismissFlower();
    router.navigate('/');
  }

  const remainingCount = STEPS.filter((candidate) => !isStepPassed(progress, candidate)).length;
  const passMessage =
    remainingCount > 0
      ? verdictStrings.formatRemainingSteps(remainingCount)
      : verdictStrings.flowerEarned;
  return { checkInk, verdictAction: getVerdictAction(), passMessage, flower, closeFlower };
}
