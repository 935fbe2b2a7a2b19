import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, type Palette, shadows, spacing } from '../../constants/theme';
import type { Label } from '../../types/label';
import { AppText } from './AppText';
import { CaptionedLabel, formatLabel } from './CaptionedLabel';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

interface DialogProps {
  icon: IconName;
  palette: Palette;
  title: Label;
  message: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  /** The buttons, top to bottom. */
  children: ReactNode;
}

/** A modal card, shown while it is mounted. */
export function Dialog({
  icon,
  palette,
  title,
  message,
  onRequestClose,
  children,
}: DialogProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      // Without this list, an iPhone rotates to portrait for the modal.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={formatLabel(title)}
      onRequestClose={onRequestClose}
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.backdrop}
        contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
      >
        <Card onAccessibilityEscape={onRequestClose} style={styles.card}>
          <View style={styles.titleRow}>
            <IconBadge icon={icon} palette={palette} />
            <CaptionedLabel label={title} size="subtitle" isHeading />
          </View>
          <AppText>{message}</AppText>
          <View style={styles.buttons}>{children}</View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  card: {
    width: '100%',
    maxWidth: 420,
    gap: spacing.lg,
    marginVertical: spacing.lg,
    padding: spacing.xxl,
    ...shadows.overlay,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  buttons: { gap: spacing.sm },
});
