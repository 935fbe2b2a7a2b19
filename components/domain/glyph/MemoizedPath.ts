import { Path } from '@shopify/react-native-skia';
import { memo } from 'react';

/** For lists of paths in which a lift-off changes one or two. */
export const MemoizedPath = memo(Path);
