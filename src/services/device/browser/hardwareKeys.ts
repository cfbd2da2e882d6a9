import type { HardwareKeysPort } from '@/services/ports';

const ACTIVATION_KEYS = ['Enter', ' '];

function isShortcut(event: KeyboardEvent): boolean {
  return event.ctrlKey || event.metaKey || event.altKey;
}

function isTyping({ target }: KeyboardEvent): boolean {
  return target instanceof Element && target.matches('input, textarea, select');
}

export function createBrowserKeys(): HardwareKeysPort {
  // The focus stays on a control after a click on it, and while a number is typed. Enter must then
  // mean ENTER, and not that control once more.
  let leftBehind: Node | null = null;
  const leave = ({ target }: Event): void => void (leftBehind = target as Node);
  addEventListener('pointerdown', leave, { capture: true });
  addEventListener('focusin', ({ target }) => {
    if (!(target as Node).contains(leftBehind)) leftBehind = null;
  });

  function worksFocusedControl({ key, target }: KeyboardEvent): boolean {
    const isControl = target instanceof HTMLElement && target.tabIndex >= 0;
    return isControl && ACTIVATION_KEYS.includes(key) && !target.contains(leftBehind);
  }

  return {
    subscribe(listener) {
      function onKeyDown(event: KeyboardEvent): void {
        if (event.repeat || isShortcut(event) || isTyping(event)) return;
        if (worksFocusedControl(event) || !listener(event.key)) return;
        leave(event);
        event.preventDefault();
        event.stopImmediatePropagation();
      }
      addEventListener('keydown', onKeyDown, { capture: true });
      return () => removeEventListener('keydown', onKeyDown, { capture: true });
    },
  };
}
