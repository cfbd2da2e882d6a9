import { Platform, type View } from 'react-native';

/** A browser sends these ahead of `touchstart`, and React would carry each through the whole tree. */
const POINTER_EVENTS = ['pointerover', 'pointerdown'] as const;

/**
 * Tells a browser that a touch on this key is nothing but a press, so that it looks for no scroll,
 * tap or long press before it paints. Returns the function that undoes it.
 */
export function claimTouches(view: View | null): (() => void) | undefined {
  const key = view as HTMLElement | null;
  if (Platform.OS !== 'web' || !key) return;
  const listening = new AbortController();
  const { signal } = listening;
  // React's own listener is passive, and cannot do this.
  key.addEventListener('touchstart', (event) => event.cancelable && event.preventDefault(), {
    passive: false,
    signal,
  });
  for (const name of POINTER_EVENTS) {
    key.addEventListener(
      name,
      (event) => event.pointerType === 'touch' && event.stopPropagation(),
      {
        signal,
      },
    );
  }
  return () => listening.abort();
}
