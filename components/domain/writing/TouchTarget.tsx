import { requireNativeView, requireOptionalNativeModule } from 'expo';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

/** `modules/mixed-touch` is linked into iOS builds only, and is absent from Expo Go. */
const MixedTouchView = requireOptionalNativeModule('MixedTouch')
  ? requireNativeView<ViewProps>('MixedTouch')
  : View;

/**
 * Fills its parent and passes stylus and finger touches to `gesture`. Memoized, because each render
 * of a `GestureDetector` reconfigures the native handler.
 */
export const TouchTarget = memo(function TouchTarget({
  gesture,
}: {
  gesture: PanGesture;
}): ReactElement {
  return (
    <MixedTouchView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </MixedTouchView>
  );
});
