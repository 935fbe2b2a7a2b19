import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../../constants/theme';
import { formatLabel } from '../../ui/CaptionedLabel';
import { Icon } from '../../ui/Icon';
import { PressableSurface } from '../../ui/PressableSurface';
import { SettingLabel, type SettingLabelProps } from './SettingLabel';

interface ButtonRowProps extends SettingLabelProps {
  onPress: () => void;
}

/** A row that opens a screen or, when destructive, a confirmation dialog. */
export function ButtonRow({ onPress, ...labelProps }: ButtonRowProps): ReactElement {
  return (
    <PressableSurface
      accessibilityLabel={formatLabel(labelProps.label)}
      onPress={onPress}
      style={styles.row}
    >
      <SettingLabel {...labelProps} />
      {!labelProps.isDestructive && <Icon name="chevron-forward" color={colors.textMuted} />}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
