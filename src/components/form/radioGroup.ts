import type { KeyboardEvent } from 'react';

const STEP_OF_ARROW: Record<string, number> = {
  ArrowRight: 1,
  ArrowDown: 1,
  ArrowLeft: -1,
  ArrowUp: -1,
};

/**
 * Makes a view a radio group. In a browser, an arrow chooses the next radio and wraps at the ends.
 * In a `list`, which closes on a choice and may not have drawn its far end, it only moves the focus.
 */
export function radioGroupProps(label: string, kind: 'row' | 'list' = 'row'): object {
  function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const step = STEP_OF_ARROW[event.key];
    if (!step || event.altKey || event.ctrlKey || event.metaKey) return;
    const radios = [...event.currentTarget.querySelectorAll<HTMLElement>('[role="radio"]')];
    const from = radios.findIndex((radio) => radio === event.target);
    if (from < 0) return;
    event.preventDefault();
    const next = kind === 'row' ? radios.at((from + step) % radios.length) : radios[from + step];
    next?.focus();
    if (kind === 'row') next?.click();
  }
  return { role: 'radiogroup', 'aria-label': label, onKeyDown };
}
