import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';

import { useAppContext } from '../../../hooks/AppProvider';
import { useAppStore } from '../../../hooks/useAppStore';
import { getKanji } from '../../../lib/kanji/kanjiData';
import { Slot } from '../../domain/writing/Slot';
import { WritingFrame } from '../../domain/writing/WritingFrame';
import { KnowledgeView } from '../knowledge/KnowledgeView';
import { KanjiHeader } from './KanjiHeader';
import { StepSwitcher } from './StepSwitcher';
import { StepView } from './StepView';

function useFirstVisitTutorial(): void {
  const { store } = useAppContext();
  useFocusEffect(
    useCallback(() => {
      const { settings, updateSettings } = store.getState();
      if (settings.hasSeenHowToWrite) return;
      updateSettings({ hasSeenHowToWrite: true });
      router.push('/how-to-write');
    }, [store]),
  );
}

export function PracticePanel(): ReactElement {
  const kanji = getKanji(useAppStore((state) => state.currentKanjiId));
  const view = useAppStore((state) => state.practiceView);
  useFirstVisitTutorial();

  return (
    <WritingFrame hasSwitcher>
      {(layout) => (
        <>
          <Slot rect={layout.switcher}>
            <StepSwitcher size={layout.switcher} />
          </Slot>
          <Slot rect={layout.header}>
            <KanjiHeader kanji={kanji} isAnswerHidden={view === 3} size={layout.header} />
          </Slot>
          {view === 'knowledge' ? (
            <KnowledgeView kanji={kanji} layout={layout} />
          ) : (
            <StepView kanji={kanji} step={view} layout={layout} />
          )}
        </>
      )}
    </WritingFrame>
  );
}
