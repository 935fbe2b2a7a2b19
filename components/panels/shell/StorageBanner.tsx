import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { shellStrings } from '../../../constants/strings';
import { palettes, spacing } from '../../../constants/theme';
import { CaptionedLabel } from '../../ui/CaptionedLabel';
import { Icon } from '../../ui/Icon';

export function StorageBanner(): ReactElement {
  const { accent } = palettes.amber;
  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} role="alert" accessible style={styles.banner}>
      <Icon name="warning" size={16} color={accent} />
      <CaptionedLabel
        label={shellStrings.storageUnavailable}
        layout="inline"
        size="small"
        captionSize="caption"
        color={accent}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: palettes.amber.tint,
  },
});
