import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, { type CSSTransitionProperties } from 'react-native-reanimated';

import { useMotion } from './motion';

export const LEVEL_GLIDE_MS = 250;

interface GlidingProps extends ViewProps {
  durationMs: number;
}

/** A change of this view's transform glides. The platform runs it, with no JavaScript a frame. */
export function Gliding({ durationMs, ...props }: GlidingProps): ReactElement {
  if (!useMotion()) return <View {...props} />;
  const glide: CSSTransitionProperties = {
    transitionProperty: 'transform',
    transitionDuration: durationMs,
    transitionTimingFunction: 'linear',
  };
  return <Animated.View {...props} style={[props.style, glide]} />;
}
