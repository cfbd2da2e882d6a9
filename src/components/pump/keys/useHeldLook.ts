import { useCallback, useState, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

/** What changes while a key is down. React Native and CSS spell both alike. */
export interface HeldLook {
  opacity?: number;
  boxShadow?: string;
}

function restyle(element: HTMLElement | null, look: HeldLook, down: boolean): void {
  if (!element) return;
  for (const [name, value] of Object.entries(look)) {
    element.style[name as keyof HeldLook] = down ? String(value) : '';
  }
}

/**
 * The style to add to a key, and the function that holds it down. A browser's key is styled
 * directly, so that it sinks in the frame that shows its digit and costs no render.
 */
export function useHeldLook(
  key: RefObject<View | null>,
  look: HeldLook,
): [HeldLook | null, (held: boolean) => void] {
  const [held, setHeld] = useState(false);
  const styleDirectly = useCallback(
    (down: boolean): void => restyle(key.current as HTMLElement | null, look, down),
    [key, look],
  );
  return [held ? look : null, Platform.OS === 'web' ? styleDirectly : setHeld];
}
