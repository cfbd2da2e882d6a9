import { useEffect } from 'react';

import type { HardKey } from '@/services/pump/commands';
import { DIGITS } from '@/services/pump/entry';
import { usePump, useServices } from '@/services/runtime/hooks';
import { useLock } from '@/services/runtime/useLock';

import { useScreenState } from './screenState';
import { useCommands } from './useCommands';

const KEYPAD = new Map<string, HardKey>([
  ...DIGITS.map((digit) => [digit, digit] as const),
  ['.', 'point'],
  [',', 'point'],
  ['Enter', 'enter'],
  ['Backspace', 'backspace'],
]);

/** Lets a keyboard work the keypad while nothing covers the pump. */
export function useHardwareKeypad(): void {
  const { hardwareKeys } = useServices();
  const { press } = useCommands();
  const isLocked = useLock((lock) => lock.phase === 'locked');
  const isReading = useScreenState((screen) => screen.reading !== null);
  const hasTask = usePump((pump) => pump.bedside.task !== null);
  const inReach = isLocked && !isReading && !hasTask;

  useEffect(() => {
    if (!inReach) return;
    return hardwareKeys.subscribe((name) => {
      const key = KEYPAD.get(name);
      if (key) press({ type: 'key', key });
      return key !== undefined;
    });
  }, [hardwareKeys, press, inReach]);
}
