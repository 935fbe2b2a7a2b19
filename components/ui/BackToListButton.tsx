import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { shellStrings } from '../../constants/strings';
import { Button, type ButtonProps } from './Button';

type BackToListButtonProps = Pick<ButtonProps, 'palette' | 'size' | 'style'>;

/** Closes every stack screen and opens List. */
export function BackToListButton(props: BackToListButtonProps): ReactElement {
  return (
    <Button
      label={shellStrings.backToList}
      icon="grid"
      size="large"
      onPress={() => router.dismissTo('/')}
      {...props}
    />
  );
}
