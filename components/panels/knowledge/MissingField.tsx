import type { ReactElement } from 'react';

import { knowledgeStrings } from '../../../constants/strings';
import { colors } from '../../../constants/theme';
import { AppText } from '../../ui/AppText';

export function MissingField(): ReactElement {
  return <AppText color={colors.textMuted}>{knowledgeStrings.missingField}</AppText>;
}
