import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Palette, spacing } from '../../../constants/theme';
import { useLayoutMode } from '../../../hooks/useLayoutMode';
import type { Label } from '../../../types/label';
import { AppText } from '../../ui/AppText';
import { CaptionedLabel } from '../../ui/CaptionedLabel';
import type { IconName } from '../../ui/Icon';
import { IconBadge } from '../../ui/IconBadge';

export interface SettingLabelProps {
  icon: IconName;
  palette: Palette;
  label: Label;
  /** A one-line explanation under the label. */
  description?: string;
  /** Draws the label in the palette's accent. */
  isDestructive?: boolean;
}

/** The leading part of a settings row. */
export function SettingLabel({
  icon,
  palette,
  label,
  description,
  isDestructive = false,
}: SettingLabelProps): ReactElement {
  const { isNarrow } = useLayoutMode();
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} palette={palette} />
      <View style={styles.text}>
        <CaptionedLabel
          label={label}
          layout={isNarrow && description === undefined ? 'stacked' : 'inline'}
          color={isDestructive ? palette.accent : undefined}
        />
        {description !== undefined && (
          <AppText size="small" color={colors.textMuted}>
            {description}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
  },
  text: { flex: 1, gap: spacing.xxs },
});
