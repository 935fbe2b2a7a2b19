import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import { useLayoutMode } from '../../../hooks/useLayoutMode';
import type { Label } from '../../../types/label';
import { formatLabel } from '../../ui/CaptionedLabel';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SettingLabel, type SettingLabelProps } from './SettingLabel';

const SEGMENT_WIDTH = 104;

interface ChoiceRowProps<Value extends string> extends SettingLabelProps {
  values: readonly Value[];
  valueLabels: Record<Value, Label>;
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A setting with a segmented control, which moves under the label on a narrow screen. */
export function ChoiceRow<Value extends string>({
  values,
  valueLabels,
  selectedValue,
  onSelect,
  ...labelProps
}: ChoiceRowProps<Value>): ReactElement {
  const { isNarrow } = useLayoutMode();
  return (
    <View style={isNarrow ? styles.column : styles.row}>
      <SettingLabel {...labelProps} />
      <SegmentedControl
        segments={values.map((value) => ({ value, label: valueLabels[value] }))}
        selectedValue={selectedValue}
        onSelect={onSelect}
        accessibilityLabel={formatLabel(labelProps.label)}
        style={!isNarrow && { width: values.length * SEGMENT_WIDTH }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 72 },
  column: { paddingBottom: spacing.md },
});
