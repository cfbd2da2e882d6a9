import { Platform, type View } from 'react-native';

function preventGestures(event: TouchEvent): void {
  if (event.cancelable) event.preventDefault();
}

/**
 * Tells a browser that a touch on this key is nothing but a press, so that it looks for no scroll,
 * tap or long press before it paints. Returns the function that undoes it.
 */
export function claimTouches(view: View | null): (() => void) | undefined {
  const key = view as HTMLElement | null;
  if (Platform.OS !== 'web' || !key) return;
  // React's own listener is passive, and cannot do this.
  key.addEventListener('touchstart', preventGestures, { passive: false });
  return () => key.removeEventListener('touchstart', preventGestures);
}
