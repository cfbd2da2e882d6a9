import { type KeyPressEvent, type KeyReleaseEvent, useKeyEventListener } from 'expo-key-event';
import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { createStore, useStore } from 'zustand';

import type { HardwareKeysPort } from '@/services/ports';

type KeyEvent = KeyPressEvent | KeyReleaseEvent;
type Listener = (key: string) => boolean;

/** The library names a key by its place on a US keyboard, so the character that it types wins. */
function nameOf({ key, character }: KeyEvent): string {
  if (character === '\r' || character === '\n') return 'Enter';
  return character && /^[ -~]$/.test(character) ? character : key;
}

function KeyView({ listeners }: { listeners: Listener[] }): null {
  function onKey(event: KeyEvent): void {
    if (event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
    listeners.some((listener) => listener(nameOf(event)));
  }
  useKeyEventListener(onKey, { captureModifiers: true, preventReload: true });
  return null;
}

function useScreenReaderOff(): boolean {
  const [enabled, setEnabled] = useState<boolean>();
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);
    return () => subscription.remove();
  }, []);
  return enabled === false;
}

/** Counts the times that a text field has given the focus up. */
function useEditsEnded(): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setCount((n) => n + 1));
    return () => subscription.remove();
  }, []);
  return count;
}

/**
 * The library hears keys through a hidden view that takes the focus when it mounts. So the view is
 * mounted anew after each text field, and not at all under a screen reader, which needs the focus.
 */
export function createNativeKeys(): HardwareKeysPort {
  const subscribed = createStore<Listener[]>(() => []);

  function Capture(): ReactNode {
    const listeners = useStore(subscribed);
    const editsEnded = useEditsEnded();
    const listening = useScreenReaderOff() && listeners.length > 0;
    return listening && <KeyView key={editsEnded} listeners={listeners} />;
  }

  return {
    Capture,
    subscribe(listener) {
      subscribed.setState((listeners) => [...listeners, listener], true);
      return () => subscribed.setState((all) => all.filter((other) => other !== listener), true);
    },
  };
}
