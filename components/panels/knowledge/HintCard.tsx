import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { knowledgeStrings } from '../../../constants/strings';
import { spacing } from '../../../constants/theme';
import { Card } from '../../ui/Card';
import { HintLine } from '../../ui/HintLine';

export function HintCard({ hint }: { hint: string }): ReactElement {
  return (
    <Card style={styles.card}>
      <HintLine text={hint || knowledgeStrings.missingField} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
