import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { practiceStrings } from '../../../constants/strings';
import { MIN_TARGET_SIZE, practicePalettes } from '../../../constants/theme';
import { useFontScale } from '../../../hooks/useFontScale';
import { useHasElapsed } from '../../../hooks/useHasElapsed';
import { useStableCallback } from '../../../hooks/useStableCallback';
import type { WritingSession } from '../../../hooks/useWritingSession';
import type { WritingLayout } from '../../../lib/layout/writingLayout';
import { Button, type ButtonProps } from '../../ui/Button';

export type ButtonAction = Omit<ButtonProps, 'size' | 'style'>;

interface WritingButtonsProps {
  session: WritingSession;
  layout: WritingLayout;
  /** Replaces Check while a verdict shows. */
  verdictAction: ButtonAction;
  hasShowOrder: boolean;
  /** Defaults to `session.checkInk`. */
  onCheck?: () => void;
}

/** The verdict's action is disabled for this long, so that a double tap on Check misses it. */
const DOUBLE_TAP_TIMEOUT_MS = 500;
/** In a regular button, the widths of the icon with padding and of the unscaled text. */
const REGULAR_WIDTHS = { icon: 56, text: 76 };
/** In a compact button, the heights of the icon with padding and of the unscaled text. */
const COMPACT_HEIGHTS = { icon: 24, text: 33 };
/** Width of the main button relative to the others in a shared row. */
const MAIN_BUTTON_FLEX = 1.35;

/** A lift-off after the first changes no prop of a button. */
const MemoizedButton = memo(Button);

function getTools(session: WritingSession, hasShowOrder: boolean): ButtonAction[] {
  const disabled = session.strokes.length === 0 || session.isLocked;
  const isOrderPlaying = session.playback !== null && !session.playback.error;
  const { undo, clear, showOrder, stopPlayback } = practiceStrings;
  const editTools: ButtonAction[] = [
    { label: undo, icon: 'arrow-undo-outline', onPress: session.undoStroke, disabled },
    { label: clear, icon: 'trash-outline', onPress: session.clearInk, disabled },
  ];
  const orderTool: ButtonAction = isOrderPlaying
    ? { label: stopPlayback, icon: 'stop-circle-outline', onPress: session.stopPlayback }
    : { label: showOrder, icon: 'play-circle-outline', onPress: session.showOrder };
  return hasShowOrder ? [...editTools, orderTool] : editTools;
}

/** Undo, Clear, Show order and the main action, in one row or two. */
export function WritingButtons({
  session,
  layout,
  verdictAction,
  hasShowOrder,
  onCheck = session.checkInk,
}: WritingButtonsProps): ReactElement {
  const fontScale = useFontScale();
  const isVerdictActionEnabled = useHasElapsed(session.verdict, DOUBLE_TAP_TIMEOUT_MS);
  const handleCheck = useStableCallback(onCheck);
  const tools = getTools(session, hasShowOrder);
  const mainAction: ButtonAction = session.verdict
    ? { ...verdictAction, disabled: !isVerdictActionEnabled }
    : {
        label: practiceStrings.check,
        icon: 'checkmark-circle',
        onPress: handleCheck,
        disabled: session.strokes.length === 0,
      };

  const { width, height } = layout.buttons;
  const gap = Math.min(layout.gap, 10);
  const hasTwoRows = height >= 2 * MIN_TARGET_SIZE + gap;
  const toolWidth = (width + gap) / (tools.length + (hasTwoRows ? 0 : MAIN_BUTTON_FLEX)) - gap;
  const size =
    toolWidth >= REGULAR_WIDTHS.icon + REGULAR_WIDTHS.text * fontScale ? 'regular' : 'compact';
  const rowHeight = hasTwoRows ? (height - gap) / 2 : height;
  const hasIcons =
    size === 'regular' || rowHeight >= COMPACT_HEIGHTS.icon + COMPACT_HEIGHTS.text * fontScale;
  const isMirrored = !layout.isLandscape && layout.hand === 'left';
  const rowStyle = [styles.fill, isMirrored ? styles.mirroredRow : styles.row, { gap }];

  const ownRowStyle = useMemo(() => ({ height: rowHeight }), [rowHeight]);
  const mainButton = (
    <MemoizedButton
      palette={practicePalettes[session.step]}
      {...mainAction}
      icon={hasTwoRows || hasIcons ? mainAction.icon : undefined}
      size={hasTwoRows ? 'large' : size}
      style={hasTwoRows ? ownRowStyle : styles.mainInRow}
    />
  );
  return (
    <View style={[styles.fill, { gap }]}>
      <View style={rowStyle}>
        {tools.map(({ icon, ...tool }, index) => (
          <MemoizedButton
            key={index}
            {...tool}
            icon={hasIcons ? icon : undefined}
            size={size}
            style={styles.fill}
          />
        ))}
        {!hasTwoRows && mainButton}
      </View>
      {hasTwoRows && mainButton}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  mirroredRow: { flexDirection: 'row-reverse' },
  mainInRow: { flex: MAIN_BUTTON_FLEX },
});
