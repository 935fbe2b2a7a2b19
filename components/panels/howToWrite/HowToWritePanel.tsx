import { router, Stack } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { howToWriteStrings, settingsStrings } from '../../../constants/strings';
import { MIN_TARGET_SIZE, palettes, spacing } from '../../../constants/theme';
import { useFontScale } from '../../../hooks/useFontScale';
import { useLayoutMode } from '../../../hooks/useLayoutMode';
import type { Size } from '../../../lib/layout/rect';
import { getTrialLayout } from '../../../lib/layout/trialLayout';
import type { Ending } from '../../../types/stroke';
import { Button } from '../../ui/Button';
import { CaptionedLabel } from '../../ui/CaptionedLabel';
import { StackScreen } from '../../ui/StackScreen';
import { EndingTrial } from './EndingTrial';

const ENDINGS: Ending[] = ['stop', 'hook', 'sweep'];
/** A shorter screen has its button in the top bar. In points. */
const MIN_HEIGHT_WITH_FOOTER = 580;
/** Height around the cards, assumed until they are measured. */
const ESTIMATED_HEIGHTS = { withFooter: 260, withoutFooter: 74 };

/** A stop, a hook and a sweep to try. Nothing scrolls, so no square moves under the pen. */
export function HowToWritePanel(): ReactElement {
  const { width, height, screenPadding, isShort, isNarrow } = useLayoutMode();
  const hasFooter = height >= MIN_HEIGHT_WITH_FOOTER;
  const isIntroductionInBar = !hasFooter && !isNarrow;
  const [area, setArea] = useState<Size>({
    width: width - 2 * screenPadding,
    height: height - ESTIMATED_HEIGHTS[hasFooter ? 'withFooter' : 'withoutFooter'],
  });
  const layout = getTrialLayout(area, useFontScale());
  const gap = isShort || isNarrow ? spacing.md : spacing.xl;

  const introduction = (
    <CaptionedLabel
      label={howToWriteStrings.introduction}
      layout="centred"
      size={isShort ? 'label' : 'title'}
    />
  );
  const doneButton = (
    <Button
      label={howToWriteStrings.done}
      icon={hasFooter ? 'checkmark' : undefined}
      size={isShort ? 'regular' : 'large'}
      palette={palettes.teal}
      onPress={() => router.back()}
      style={hasFooter ? !isNarrow && styles.centredButton : styles.barButton}
    />
  );

  return (
    <StackScreen
      title={settingsStrings.howToWrite}
      exitAction="close"
      accessory={
        <>
          {isIntroductionInBar && introduction}
          {!hasFooter && doneButton}
        </>
      }
    >
      <Stack.Screen options={{ gestureEnabled: false }} />
      <View style={[styles.fill, { gap, paddingVertical: gap, paddingHorizontal: screenPadding }]}>
        {!isIntroductionInBar && introduction}
        <View
          onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
          style={[styles.fill, layout.hasColumns && styles.row, { gap: layout.gap }]}
        >
          {ENDINGS.map((ending) => (
            <EndingTrial key={ending} ending={ending} layout={layout} />
          ))}
        </View>
        {hasFooter && doneButton}
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  centredButton: { alignSelf: 'center', width: 320 },
  barButton: { minHeight: MIN_TARGET_SIZE },
});
