import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './AppText';

/** Text for a box of fixed size: it shrinks where it would exceed `numberOfLines`, by default 1. */
export function FittedText(props: AppTextProps): ReactElement {
  return <AppText numberOfLines={1} adjustsFontSizeToFit {...props} />;
}
