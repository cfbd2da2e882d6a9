import { createContext, useContext, type ComponentProps, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import type Animated from 'react-native-reanimated';

export type Motion = Pick<typeof Animated, 'View'>;

/**
 * Null until Reanimated has loaded, and where the user has asked for reduced motion: levels still
 * change, and the rest is still.
 */
export const MotionContext = createContext<Motion | null>(null);

interface MovingProps extends ViewProps {
  motion?: ComponentProps<Motion['View']>['style'];
}

/** A view with a motion that the platform runs, with no JavaScript a frame. */
export function Moving({ motion, ...props }: MovingProps): ReactElement {
  const animated = useContext(MotionContext);
  if (!animated || !motion) return <View {...props} />;
  return <animated.View {...props} style={[props.style, motion]} />;
}
