import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { shellStrings } from '../../constants/strings';
import { colors, spacing } from '../../constants/theme';
import { useLayoutMode } from '../../hooks/useLayoutMode';
import type { Label } from '../../types/label';
import { CaptionedLabel, formatLabel } from './CaptionedLabel';
import { IconButton } from './IconButton';
import { TopBar } from './TopBar';

interface StackScreenProps {
  title: Label;
  /** The icon and label of the button that leaves the screen. */
  exitAction?: 'back' | 'close';
  /** Shown at the right end of the top bar. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** A screen above the tabs: a titled top bar with an exit, and content inside the safe area. */
export function StackScreen({
  title,
  exitAction = 'back',
  accessory,
  children,
}: StackScreenProps): ReactElement {
  const { screenPadding, isNarrow } = useLayoutMode();
  return (
    <View style={styles.screen}>
      <TopBar style={[styles.bar, { paddingHorizontal: screenPadding }]}>
        <IconButton
          icon={exitAction === 'back' ? 'chevron-back' : 'close'}
          accessibilityLabel={formatLabel(shellStrings[exitAction])}
          onPress={() => router.back()}
        />
        <View style={styles.fill}>
          <CaptionedLabel
            label={title}
            layout="inline"
            size="subtitle"
            captionSize={isNarrow ? 'caption' : 'small'}
            isHeading
          />
        </View>
        {accessory}
      </TopBar>
      <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.fill}>
        {children}
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: { alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
