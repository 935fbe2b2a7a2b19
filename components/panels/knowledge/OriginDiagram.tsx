import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { knowledgeStrings } from '../../../constants/strings';
import { colors, palettes, spacing } from '../../../constants/theme';
import type { Kanji, KanjiComponent } from '../../../types/kanji';
import type { Stroke } from '../../../types/stroke';
import { getModelPath } from '../../domain/glyph/glyphPaths';
import { GlyphThumbnail, ThumbnailStroke } from '../../domain/glyph/GlyphThumbnail';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';

interface ComponentTileProps {
  component: KanjiComponent;
  strokes: Stroke[];
}

const TILE_SIZE = 64;
const ROLE_COLORS: Record<KanjiComponent['role'], string> = {
  meaning: palettes.amber.accent,
  sound: palettes.blue.accent,
  picture: palettes.teal.accent,
};

/** The character with one component's strokes coloured. Fonts lack many of the components. */
function ComponentTile({
  component: { strokeRanges, role, label },
  strokes,
}: ComponentTileProps): ReactElement {
  const isInComponent = ({ index }: Stroke): boolean =>
    strokeRanges.some(([first, last]) => index >= first && index <= last);
  const paintOrder = [
    ...strokes.filter((stroke) => !isInComponent(stroke)),
    ...strokes.filter(isInComponent),
  ];
  return (
    <View accessible style={styles.tile}>
      <GlyphThumbnail size={TILE_SIZE}>
        {paintOrder.map((stroke) => (
          <ThumbnailStroke
            key={stroke.index}
            outline={getModelPath(stroke)}
            color={isInComponent(stroke) ? ROLE_COLORS[role] : colors.modelPending}
          />
        ))}
      </GlyphThumbnail>
      <AppText size="small" font="bold" color={ROLE_COLORS[role]} isCentred>
        {label}
      </AppText>
      <AppText size="caption" color={colors.textMuted}>
        {knowledgeStrings.componentRoles[role]}
      </AppText>
    </View>
  );
}

/** The components joined by plus signs, with the account of them beside or below. */
export const OriginDiagram = memo(function OriginDiagram({
  kanji,
}: {
  kanji: Kanji;
}): ReactElement {
  return (
    <View style={styles.origin}>
      <View style={styles.components}>
        {kanji.components.map((component, index) => (
          <Fragment key={index}>
            {index > 0 && (
              <View style={styles.plus}>
                <Icon name="add" size={18} color={colors.textMuted} />
              </View>
            )}
            <ComponentTile component={component} strokes={kanji.strokes} />
          </Fragment>
        ))}
      </View>
      <AppText style={styles.text}>{kanji.origin}</AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  origin: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
  components: { flexShrink: 1, flexDirection: 'row', gap: spacing.xxs },
  tile: { flexShrink: 1, minWidth: TILE_SIZE, alignItems: 'center' },
  plus: { height: TILE_SIZE, justifyContent: 'center' },
  text: { flexGrow: 1, flexBasis: 210 },
});
