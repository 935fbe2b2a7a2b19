import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../../constants/theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { PressableSurface } from '../../ui/PressableSurface';

interface LinkRowProps {
  accessibilityLabel: string;
  /** A short text in a pill before the chevron. */
  tag: string;
  onPress: () => void;
  /** The row's title. */
  children: ReactNode;
}

export function LinkRow({
  accessibilityLabel,
  tag,
  onPress,
  children,
}: LinkRowProps): ReactElement {
  return (
    <PressableSurface
      accessibilityLabel={`${accessibilityLabel} ${tag}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.title}>{children}</View>
      <View style={styles.tag}>
        <AppText size="caption" font="bold">
          {tag}
        </AppText>
      </View>
      <Icon name="chevron-forward" color={colors.textMuted} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  tag: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceInset,
  },
});
