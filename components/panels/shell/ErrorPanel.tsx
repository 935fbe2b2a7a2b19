import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { shellStrings } from '../../../constants/strings';
import { colors, palettes } from '../../../constants/theme';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

/** Replaces the navigator after a render error. The store is above it, so no progress is lost. */
export function ErrorPanel({ retry }: ErrorBoundaryProps): ReactElement {
  async function returnToList(): Promise<void> {
    await retry();
    router.dismissTo('/');
  }

  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon="leaf-outline"
        title={shellStrings.crashTitle}
        message={shellStrings.crashMessage}
      >
        <Button
          label={shellStrings.backToList}
          icon="grid"
          size="large"
          palette={palettes.brand}
          onPress={returnToList}
        />
      </EmptyState>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
