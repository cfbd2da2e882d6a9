import { createContext, useContext } from 'react';

/** False where the user has asked for reduced motion: levels still change, and the rest is still. */
export const MotionContext = createContext(true);

export function useMotion(): boolean {
  return useContext(MotionContext);
}
