import type { ReactElement, ReactNode } from 'react';

import { verdictStrings } from '../../../constants/strings';
import type { WritingSession } from '../../../hooks/useWritingSession';
import type { Size } from '../../../lib/layout/rect';
import type { Verdict } from '../../../types/grading';
import { listAdvice } from './listAdvice';
import { VerdictDetails } from './VerdictDetails';
import { VerdictPager } from './VerdictPager';
import { summarizeFailure } from './verdictText';

interface VerdictCardProps {
  session: WritingSession;
  verdict: Verdict;
  /** The space to fill, in points. */
  size: Size;
  /** The line under the title of a ○. */
  passMessage?: string;
  /** A last row for a ○, shown where the card has room. */
  passFooter?: ReactNode;
}

/** A shorter space shows one row at a time. A list needs room for the top of its second row. */
const MIN_DETAILS_HEIGHTS = { singleRow: 160, list: 184 };

export function VerdictCard({
  session,
  verdict,
  size,
  passMessage = verdictStrings.passSummary,
  passFooter,
}: VerdictCardProps): ReactElement {
  const summary =
    verdict.result === 'pass'
      ? { title: verdictStrings.passTitle, message: passMessage }
      : summarizeFailure(verdict, session.kanji.strokeCount);
  const heading = { ...summary, result: verdict.result };
  const adviceList = listAdvice(session);
  const viewProps = { session, heading, adviceList, size };
  return size.height >= MIN_DETAILS_HEIGHTS[adviceList.length > 1 ? 'list' : 'singleRow'] ? (
    <VerdictDetails {...viewProps} footer={passFooter} />
  ) : (
    <VerdictPager {...viewProps} />
  );
}
