import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_COLUMN_WIDTH, spacing } from '../../constants/theme';
import { useLayoutMode } from '../../hooks/useLayoutMode';

/** A scrolling screen body: one centred column of sections. */
export function ScrollColumn({ children }: { children: ReactNode }): ReactElement {
  const { screenPadding } = useLayoutMode();
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingHorizontal: screenPadding }]}>
      <View style={styles.column}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingVertical: spacing.xl },
  column: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, gap: spacing.lg },
});
