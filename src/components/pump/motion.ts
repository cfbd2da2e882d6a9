import { createContext, useContext } from 'react';
import type { CSSTransitionProperties } from 'react-native-reanimated';

/** False where the user has asked for reduced motion: levels still change, and the rest is still. */
export const MotionContext = createContext(true);

export function useMotion(): boolean {
  return useContext(MotionContext);
}

/** Makes a change of transform glide. The platform runs it, with no JavaScript for each frame. */
export function useGlide(durationMs: number): CSSTransitionProperties | undefined {
  if (!useMotion()) return undefined;
  return {
    transitionProperty: 'transform',
    transitionDuration: durationMs,
    transitionTimingFunction: 'linear',
  };
}
