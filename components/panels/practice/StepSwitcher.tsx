import type { ReactElement } from 'react';

import { practiceStrings } from '../../../constants/strings';
import { practicePalettes } from '../../../constants/theme';
import { useAppContext } from '../../../hooks/AppProvider';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFontScale } from '../../../hooks/useFontScale';
import type { Size } from '../../../lib/layout/rect';
import { isStepPassed } from '../../../lib/progress/progressRules';
import { type PracticeView, STEPS } from '../../../types/practice';
import { formatLabel } from '../../ui/CaptionedLabel';
import { type Segment, SegmentedControl } from '../../ui/SegmentedControl';
import { CornerCheck, StepBadge } from './StepBadge';

const VIEWS: PracticeView[] = [...STEPS, 'knowledge'];
/** In points. A narrower switcher marks a passed step in the corner of its segment. */
const MIN_WIDTH_WITH_BADGES = 540;
const MIN_REGULAR_SIZE = { width: 320, height: 54 };

export function StepSwitcher({ size: { width, height } }: { size: Size }): ReactElement {
  const { playHaptic } = useAppContext();
  const fontScale = useFontScale();
  const selectedView = useAppStore((state) => state.practiceView);
  const setPracticeView = useAppStore((state) => state.setPracticeView);
  const progress = useAppStore((state) => state.progress[state.currentKanjiId]);

  const segments = VIEWS.map((view): Segment<PracticeView> => {
    const label = practiceStrings.views[view];
    const { accent } = practicePalettes[view];
    const isPassed = view !== 'knowledge' && isStepPassed(progress, view);
    const badge =
      width >= MIN_WIDTH_WITH_BADGES ? (
        <StepBadge view={view} isPassed={isPassed} isSelected={view === selectedView} />
      ) : (
        isPassed && <CornerCheck color={accent} />
      );
    const accessibilityLabel = isPassed
      ? `${formatLabel(label)} ${practiceStrings.passedSuffix}`
      : undefined;
    return { value: view, label, accent, badge, accessibilityLabel };
  });

  return (
    <SegmentedControl
      segments={segments}
      selectedValue={selectedView}
      onSelect={(view) => {
        playHaptic('select');
        setPracticeView(view);
      }}
      accessibilityLabel={practiceStrings.switcherLabel}
      isCompact={width < MIN_REGULAR_SIZE.width * fontScale || height < MIN_REGULAR_SIZE.height}
      style={{ height }}
    />
  );
}
