import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import type { Label } from '../../types/label';
import { AppText, type TextSize } from './AppText';

interface CaptionedLabelProps {
  label: Label;
  /** The caption goes under the text (`stacked`, `centred`) or after it (`inline`). */
  layout?: 'stacked' | 'centred' | 'inline';
  size?: TextSize;
  /** Applies to both lines. By default the caption is muted. */
  color?: string;
  isHeading?: boolean;
}

/** The accessible name of a control that shows `label`. */
export function formatLabel(label: Label): string {
  return `${label.text} ${label.caption}`;
}

/** Japanese text with its small English caption. */
export function CaptionedLabel({
  label,
  layout = 'stacked',
  size = 'label',
  color,
  isHeading = false,
}: CaptionedLabelProps): ReactElement {
  const isCentred = layout === 'centred';
  return (
    <View style={[styles.container, layout === 'inline' && styles.inline]}>
      <AppText
        size={size}
        font="bold"
        color={color}
        isCentred={isCentred}
        role={isHeading ? 'heading' : undefined}
      >
        {label.text}
      </AppText>
      <AppText
        size={layout === 'inline' || isHeading ? 'small' : 'caption'}
        color={color ?? colors.textMuted}
        isCentred={isCentred}
      >
        {label.caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
