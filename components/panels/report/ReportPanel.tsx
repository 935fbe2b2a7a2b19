import type { ReactElement } from 'react';

import { reportStrings } from '../../../constants/strings';
import { palettes } from '../../../constants/theme';
import { useAppStore } from '../../../hooks/useAppStore';
import { listProgressRecords } from '../../../lib/progress/progressRules';
import { BackToListButton } from '../../ui/BackToListButton';
import { EmptyState } from '../../ui/EmptyState';
import { StackScreen } from '../../ui/StackScreen';
import { ReportOverview } from './ReportOverview';

export function ReportPanel(): ReactElement {
  const hasRecords = useAppStore((state) => listProgressRecords(state.progress).length > 0);
  return (
    <StackScreen title={reportStrings.title}>
      {hasRecords ? (
        <ReportOverview />
      ) : (
        <EmptyState
          icon="stats-chart"
          title={reportStrings.emptyTitle}
          message={reportStrings.emptyMessage}
          palette={palettes.blue}
        >
          <BackToListButton palette={palettes.blue} />
        </EmptyState>
      )}
    </StackScreen>
  );
}
