import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import type { Label } from '../../types/label';
import { AppText, type TextSize } from './AppText';
import { FittedText } from './FittedText';

interface CaptionedLabelProps {
  label: Label;
  /** The caption goes under the text (`stacked`, `centred`) or after it (`inline`). */
  layout?: 'stacked' | 'centred' | 'inline';
  size?: TextSize;
  captionSize?: TextSize;
  /** Applies to both lines. By default the caption is muted. */
  color?: string;
  isHeading?: boolean;
  /** Shrinks each line instead of wrapping it, for a control of fixed size. */
  isFitted?: boolean;
}

/** The accessible name of a control that shows `label`. */
export function formatLabel(label: Label): string {
  return `${label.text} ${label.caption}`;
}

/** Japanese text with its small English caption. */
export const CaptionedLabel = memo(function CaptionedLabel({
  label,
  layout = 'stacked',
  size = 'label',
  color,
  isHeading = false,
  isFitted = false,
  captionSize = layout === 'inline' || isHeading ? 'small' : 'caption',
}: CaptionedLabelProps): ReactElement {
  const isCentred = layout === 'centred';
  const Line = isFitted ? FittedText : AppText;
  return (
    <View style={[styles.container, layout === 'inline' && styles.inline]}>
      <Line
        size={size}
        font="bold"
        color={color}
        isCentred={isCentred}
        role={isHeading ? 'heading' : undefined}
      >
        {label.text}
      </Line>
      <Line size={captionSize} color={color ?? colors.textMuted} isCentred={isCentred}>
        {label.caption}
      </Line>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexShrink: 1, maxWidth: '100%' },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
