import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { Label } from '../../types/label';
import { AppText } from './AppText';
import { CaptionedLabel } from './CaptionedLabel';
import { Card } from './Card';

interface CardSectionProps {
  title: Label;
  /** A muted sentence under the card. */
  footnote?: string;
  /** The rows. A separator is drawn between them. */
  children: ReactNode;
}

/** A heading over a card of rows. */
export function CardSection({ title, footnote, children }: CardSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <CaptionedLabel label={title} layout="inline" size="subtitle" isHeading />
      <Card style={styles.card}>
        {Children.map(children, (row, rowIndex) => (
          <View style={rowIndex > 0 && styles.separator}>{row}</View>
        ))}
      </Card>
      {footnote !== undefined && (
        <AppText size="small" color={colors.textMuted}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { paddingVertical: 0, paddingHorizontal: spacing.lg },
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
});
