import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../constants/theme';
import { AppText } from '../../ui/AppText';
import { LinkRow } from './LinkRow';

interface CreditRowProps {
  /** The name of an entry in the licence catalogue. */
  name: string;
  licenceName: string;
  /** What the app uses the work for, and what it changed. */
  description?: string;
  /** The copyright holder and address, as plain text: the app opens no links. */
  source?: string;
}

/** A credited work, whose title opens its licence text. */
export function CreditRow({
  name,
  licenceName,
  description,
  source,
}: CreditRowProps): ReactElement {
  return (
    <View>
      <LinkRow
        accessibilityLabel={name}
        tag={licenceName}
        onPress={() => router.navigate({ pathname: '/licence', params: { name } })}
      >
        <AppText size="label" font="bold">
          {name}
        </AppText>
      </LinkRow>
      {description !== undefined && (
        <View style={styles.details}>
          <AppText>{description}</AppText>
          <AppText size="small" color={colors.textMuted}>
            {source}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs, marginTop: -spacing.xs, paddingBottom: spacing.lg },
});
