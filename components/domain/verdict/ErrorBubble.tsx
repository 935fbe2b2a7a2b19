import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { errorKindLabels } from '../../../constants/strings';
import { colors, palettes, radii, shadows, spacing, textSizes } from '../../../constants/theme';
import type { Bubble } from '../../../lib/layout/verdictLayout';
import { FittedText } from '../../ui/FittedText';
import { PressableSurface } from '../../ui/PressableSurface';
import { ErrorNumber } from './ErrorNumber';
import { formatErrorLabel } from './verdictText';

interface ErrorBubbleProps {
  bubble: Bubble;
  /** True while another stroke is replayed. */
  isDimmed: boolean;
  onPress: () => void;
}

/** The bubble's size is fixed by the layout; the list repeats its text at the system font scale. */
const REASON_TEXT = { color: palettes.fail.accent, allowFontScaling: false, isCentred: true };

export function ErrorBubble({ bubble, isDimmed, onPress }: ErrorBubbleProps): ReactElement {
  const { error, rect, hasReason, metrics } = bubble;
  const { text, caption } = errorKindLabels[error.kind];
  const lineHeight = textSizes[metrics.reasonSize].fontSize + spacing.xxs;
  return (
    <PressableSurface
      accessibilityLabel={formatErrorLabel(error)}
      onPress={onPress}
      style={[styles.target, rect, isDimmed && styles.dimmed]}
    >
      <View style={[styles.bubble, hasReason && styles.reasonBubble]}>
        <ErrorNumber error={error} size={metrics.numberSize} />
        {hasReason && (
          <View style={styles.reason}>
            <FittedText
              {...REASON_TEXT}
              size={metrics.reasonSize}
              font="bold"
              style={{ lineHeight }}
            >
              {text}
            </FittedText>
            <FittedText {...REASON_TEXT} size="caption">
              {caption}
            </FittedText>
          </View>
        )}
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  // On Android, gesture-handler passes touches through a view that has no background drawable
  // to the square's pan. A border radius gives the view one.
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
  bubble: { padding: spacing.xxs, borderRadius: radii.full, backgroundColor: colors.surface },
  reasonBubble: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    flex: 1,
    margin: spacing.xxs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    borderWidth: 1.5,
    borderColor: palettes.fail.accent,
    ...shadows.card,
  },
  dimmed: { opacity: 0.25 },
  reason: { flex: 1 },
});
