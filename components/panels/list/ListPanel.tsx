import type { ReactElement } from 'react';

import { shellStrings } from '../../../constants/strings/shell';
import { CaptionedLabel } from '../../ui/CaptionedLabel';

export function ListPanel(): ReactElement {
  return <CaptionedLabel label={shellStrings.tabs.list} isHeading />;
}
