import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../constants/theme';
import { useLayoutMode } from '../../hooks/useLayoutMode';

/** A white row at the top of the screen, whose background extends under the status bar. */
export function TopBar({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const { topBarHeight } = useLayoutMode();
  return (
    <View style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={[styles.row, { minHeight: topBarHeight - BORDER_WIDTH }, style]}>
        {children}
      </View>
    </View>
  );
}

const BORDER_WIDTH = 1;

const styles = StyleSheet.create({
  bar: {
    borderBottomWidth: BORDER_WIDTH,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row' },
});
