import type { ReactElement } from 'react';

import { shellStrings } from '../../../constants/strings/shell';
import { CaptionedLabel } from '../../ui/CaptionedLabel';

export function SettingsPanel(): ReactElement {
  return <CaptionedLabel label={shellStrings.tabs.settings} isHeading />;
}
