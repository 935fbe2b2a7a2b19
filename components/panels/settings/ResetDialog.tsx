import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { resetStrings, settingsStrings, shellStrings } from '../../../constants/strings';
import { palettes, spacing } from '../../../constants/theme';
import { useAppContext } from '../../../hooks/AppProvider';
import { useAppStore } from '../../../hooks/useAppStore';
import { countFlowers } from '../../../lib/progress/progressRules';
import { FlowerMark } from '../../domain/FlowerMark';
import { Button } from '../../ui/Button';
import { CaptionedLabel } from '../../ui/CaptionedLabel';
import { Dialog } from '../../ui/Dialog';
import { HOLD_BUTTON_HEIGHT, HoldButton } from '../../ui/HoldButton';

const APPEARANCES = {
  confirming: { icon: 'trash-outline', palette: palettes.fail },
  done: { icon: 'checkmark', palette: palettes.pass },
  failed: { icon: 'warning-outline', palette: palettes.amber },
} as const;

export function ResetDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { playHaptic } = useAppContext();
  const resetProgress = useAppStore((state) => state.resetProgress);
  const flowerCount = useAppStore((state) => countFlowers(state.progress));
  const [status, setStatus] = useState<keyof typeof APPEARANCES>('confirming');
  const [isResetting, setIsResetting] = useState(false);

  async function confirmReset(): Promise<void> {
    playHaptic('reset');
    setIsResetting(true);
    const outcome = (await resetProgress()) ? 'done' : 'failed';
    setIsResetting(false);
    setStatus(outcome);
    AccessibilityInfo.announceForAccessibility(resetStrings.titles[outcome].text);
  }

  /** A started reset cannot be cancelled, and closing would hide its outcome. */
  function closeUnlessResetting(): void {
    if (!isResetting) onClose();
  }

  return (
    <Dialog
      {...APPEARANCES[status]}
      title={resetStrings.titles[status]}
      message={
        status === 'confirming'
          ? resetStrings.formatWarning(flowerCount)
          : resetStrings.outcomeMessages[status]
      }
      onRequestClose={closeUnlessResetting}
    >
      {status === 'done' ? (
        // Fills the hold button's space, so that Close does not move under the finger.
        <View style={styles.doneBanner}>
          <FlowerMark size={44} fillColor={palettes.brand.tint} />
          <CaptionedLabel label={resetStrings.freshStart} color={palettes.brand.accent} />
        </View>
      ) : (
        <HoldButton
          label={resetStrings.hold}
          holdingLabel={resetStrings.holding}
          actionLabel={settingsStrings.reset}
          onConfirm={confirmReset}
          disabled={isResetting}
        />
      )}
      <Button
        label={status === 'confirming' ? resetStrings.cancel : shellStrings.close}
        onPress={onClose}
        disabled={isResetting}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  doneBanner: {
    minHeight: HOLD_BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
