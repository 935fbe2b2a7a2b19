import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, palettes, radii } from '../../../constants/theme';
import type { StrokeError } from '../../../types/grading';
import { DiscNumber } from '../../ui/DiscNumber';
import { Icon } from '../../ui/Icon';

interface ErrorNumberProps {
  error: StrokeError;
  /** Diameter in points. */
  size?: number;
}

/** As a fraction of the diameter. */
const SYMBOL_SIZE = 0.55;

/** The red disc that links a bubble to its row. An error of the whole character has an icon. */
export function ErrorNumber({ error, size = 28 }: ErrorNumberProps): ReactElement {
  const symbolSize = Math.round(SYMBOL_SIZE * size);
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      {error.kind === 'tooSmall' ? (
        <Icon name="expand" size={symbolSize} color={colors.textOnAccent} />
      ) : (
        <DiscNumber color={colors.textOnAccent} style={{ fontSize: symbolSize }}>
          {error.strokeIndex}
        </DiscNumber>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: palettes.fail.accent,
  },
});
