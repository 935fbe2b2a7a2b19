import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Palette, radii, shadows, spacing } from '../../../constants/theme';
import type { Label } from '../../../types/label';
import { AppText } from '../../ui/AppText';
import { CaptionedLabel, formatLabel } from '../../ui/CaptionedLabel';
import { GlyphText } from '../../ui/GlyphText';
import { Icon, type IconName } from '../../ui/Icon';
import { PressableSurface } from '../../ui/PressableSurface';

const SYMBOL_SIZES = { large: 44, regular: 40, small: 26 };

/** `large` shows the description, `regular` omits it, and `small` stacks symbol and label. */
export type ActionCardSize = keyof typeof SYMBOL_SIZES;

interface ActionCardProps {
  symbol: { kanjiId: string } | { icon: IconName };
  label: Label;
  description: string;
  palette: Palette;
  size: ActionCardSize;
  /** The card shares its row's full width. */
  isStretched: boolean;
  /** A small card has no arrow, so the screen's main action is filled with its accent instead. */
  isPrimary?: boolean;
  onPress: () => void;
}

export function ActionCard({
  symbol,
  label,
  description,
  palette,
  size,
  isStretched,
  isPrimary = false,
  onPress,
}: ActionCardProps): ReactElement {
  const symbolSize = SYMBOL_SIZES[size];
  const isFilled = isPrimary && size === 'small';
  const detail = 'kanjiId' in symbol ? `${symbol.kanjiId} ${description}` : description;
  return (
    <PressableSurface
      accessibilityLabel={`${formatLabel(label)} ${detail}`}
      onPress={onPress}
      style={[
        styles.card,
        size === 'small' ? styles.stack : styles.row,
        isStretched && styles.fill,
        isFilled && { backgroundColor: palette.accent },
      ]}
    >
      <View style={[styles.symbol, { height: symbolSize * 1.2 }]}>
        {'kanjiId' in symbol ? (
          <GlyphText fontSize={symbolSize} color={isFilled ? colors.textOnAccent : colors.text}>
            {symbol.kanjiId}
          </GlyphText>
        ) : (
          <Icon name={symbol.icon} size={symbolSize * 0.9} color={palette.accent} />
        )}
      </View>
      {size === 'large' && (
        <View style={styles.text}>
          <CaptionedLabel label={label} layout="inline" />
          <AppText size="small" color={colors.textMuted}>
            {description}
          </AppText>
        </View>
      )}
      {size === 'regular' && <CaptionedLabel label={label} />}
      {size === 'small' ? (
        <CaptionedLabel
          label={label}
          layout="centred"
          size={isStretched ? 'label' : 'caption'}
          color={isFilled ? colors.textOnAccent : palette.accent}
        />
      ) : (
        <View style={[styles.arrow, { backgroundColor: palette.accent }]}>
          <Icon name="arrow-forward" size={18} color={colors.textOnAccent} />
        </View>
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg },
  stack: { minWidth: 74, paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
  fill: { flex: 1 },
  symbol: { justifyContent: 'center' },
  text: { gap: spacing.xxs },
  arrow: { padding: spacing.sm, borderRadius: radii.full },
});
