import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, palettes, radii } from '../../../constants/theme';
import type { StrokeError } from '../../../types/grading';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';

/** The red disc that links a bubble to its row. An error of the whole character has an icon. */
export function ErrorNumber({ error }: { error: StrokeError }): ReactElement {
  return (
    <View style={styles.disc}>
      {error.kind === 'tooSmall' ? (
        <Icon name="expand" size={16} color={colors.textOnAccent} />
      ) : (
        <AppText
          font="bold"
          color={colors.textOnAccent}
          allowFontScaling={false}
          style={styles.digits}
        >
          {error.strokeIndex}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: palettes.fail.accent,
  },
  // Digits sit below the middle of this font's line box.
  digits: { marginBottom: 2 },
});
