import type { ReactElement } from 'react';

import { knowledgeStrings } from '../../../constants/strings';
import { palettes } from '../../../constants/theme';
import type { KnowledgeLayout } from '../../../lib/layout/knowledgeLayout';
import type { Kanji } from '../../../types/kanji';
import { StrokeStrip } from '../../domain/glyph/StrokeStrip';
import { OriginDiagram } from './OriginDiagram';
import { Section } from './Section';
import { UsageList } from './UsageList';

interface KnowledgeSectionsProps {
  kanji: Kanji;
  layout: KnowledgeLayout;
  currentStrokeIndex?: number;
  onSelectStroke: (strokeIndex: number) => void;
}

/** The cards that follow the readings in every arrangement. */
export function KnowledgeSections({
  kanji,
  layout: { cardWidth, cardPadding },
  ...stripProps
}: KnowledgeSectionsProps): ReactElement {
  const width = cardWidth - 2 * cardPadding;
  return (
    <>
      <Section
        title={knowledgeStrings.usages}
        padding={cardPadding}
        isMissing={kanji.usages.length === 0}
      >
        <UsageList usages={kanji.usages} width={width} />
      </Section>
      <Section
        title={knowledgeStrings.origin}
        padding={cardPadding}
        isMissing={kanji.origin === ''}
      >
        <OriginDiagram kanji={kanji} />
      </Section>
      <Section title={knowledgeStrings.strokeOrder} padding={cardPadding}>
        <StrokeStrip
          strokes={kanji.strokes}
          width={width}
          accentColor={palettes.brand.accent}
          {...stripProps}
        />
      </Section>
    </>
  );
}
