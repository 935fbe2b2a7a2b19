import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { verdictStrings } from '../../../constants/strings';
import { palettes, radii, spacing } from '../../../constants/theme';
import { useAppStore } from '../../../hooks/useAppStore';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';

function ChipGroup({ names }: { names: string[] }): ReactElement {
  return (
    <View style={styles.group}>
      {names.map((name) => (
        <View key={name} style={styles.chip}>
          <Icon name="checkmark" size={14} color={palettes.pass.accent} />
          <AppText size="small" color={palettes.pass.accent}>
            {name}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** A chip for each check that a ○ has passed. A check that is switched off has none. */
export function PassedChecks(): ReactElement {
  const { endingCheck, overshootCheck } = useAppStore((state) => state.settings);
  const { order, shape, ending, overshoot } = verdictStrings.passedChecks;
  const optionalNames = [endingCheck && ending, overshootCheck && overshoot].filter(
    (name) => name !== false,
  );
  // Chips wrap in pairs, so that the last one is not alone in its row.
  return (
    <View style={styles.row}>
      <ChipGroup names={[order, shape]} />
      {optionalNames.length > 0 && <ChipGroup names={optionalNames} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  group: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6, maxWidth: '100%' },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: palettes.pass.tint,
  },
});
