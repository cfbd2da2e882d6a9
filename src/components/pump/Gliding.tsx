import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { Moving } from './Moving';

export const LEVEL_GLIDE_MS = 250;

interface GlidingProps extends ViewProps {
  durationMs: number;
}

/** A change of this view's transform glides. */
export function Gliding({ durationMs, ...props }: GlidingProps): ReactElement {
  return (
    <Moving
      {...props}
      motion={{
        transitionProperty: 'transform',
        transitionDuration: durationMs,
        transitionTimingFunction: 'linear',
      }}
    />
  );
}
