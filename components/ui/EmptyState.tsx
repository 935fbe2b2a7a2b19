import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Palette, palettes, radii, spacing } from '../../constants/theme';
import type { Label } from '../../types/label';
import { AppText } from './AppText';
import { CaptionedLabel } from './CaptionedLabel';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: Label;
  /** Says what to do next. */
  message: string;
  palette?: Palette;
  /** An action under the message. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  palette = palettes.brand,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: palette.tint }]}>
        <Icon name={icon} size={44} color={palette.accent} />
      </View>
      <CaptionedLabel label={title} layout="centred" size="subtitle" isHeading />
      <AppText color={colors.textMuted} isCentred style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
  message: { marginBottom: spacing.sm },
  iconCircle: { padding: spacing.xl, borderRadius: radii.full },
});
