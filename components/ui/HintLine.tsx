import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** One sentence of advice after a light-bulb icon. */
export const HintLine = memo(function HintLine({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name="bulb" color={colors.highlight} />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
