import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';
import type { Label } from '../../../types/label';
import { CaptionedLabel } from '../../ui/CaptionedLabel';
import { Card } from '../../ui/Card';
import { MissingField } from './MissingField';

interface SectionProps {
  title: Label;
  /** Horizontal padding, in points. */
  padding: number;
  /** Shows a dash in place of the children. */
  isMissing?: boolean;
  children: ReactNode;
}

/** A titled card. */
export function Section({
  title,
  padding,
  isMissing = false,
  children,
}: SectionProps): ReactElement {
  return (
    <Card style={[styles.card, { paddingHorizontal: padding }]} testID={`section-${title.caption}`}>
      <CaptionedLabel label={title} layout="inline" isHeading />
      {isMissing ? <MissingField /> : children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md + spacing.xxs },
});
