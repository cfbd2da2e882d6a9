import type { HardwareKeysPort } from '@/services/ports';

const ACTIVATION_KEYS = ['Enter', ' '];

function isShortcut(event: KeyboardEvent): boolean {
  return event.ctrlKey || event.metaKey || event.altKey;
}

function isTyping({ target }: KeyboardEvent): boolean {
  return target instanceof Element && target.matches('input, textarea, select');
}

export function createBrowserKeys(): HardwareKeysPort {
  // A click also leaves the focus on a key. Enter must then mean ENTER, not that key once more.
  let tabbedToControl = false;
  addEventListener('pointerdown', () => (tabbedToControl = false), { capture: true });
  addEventListener('keydown', ({ key }) => (tabbedToControl ||= key === 'Tab'), { capture: true });

  function worksFocusedControl({ key, target }: KeyboardEvent): boolean {
    return tabbedToControl && target !== document.body && ACTIVATION_KEYS.includes(key);
  }

  return {
    subscribe(listener) {
      function onKeyDown(event: KeyboardEvent): void {
        if (event.repeat || isShortcut(event) || isTyping(event)) return;
        if (worksFocusedControl(event) || !listener(event.key)) return;
        tabbedToControl = false;
        event.preventDefault();
        event.stopImmediatePropagation();
      }
      addEventListener('keydown', onKeyDown, { capture: true });
      return () => removeEventListener('keydown', onKeyDown, { capture: true });
    },
  };
}
