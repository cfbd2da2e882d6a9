import type { HardKey } from '@/services/pump/commands';

import type { PumpLayout } from '../layout';

/** CANCELAR and REANUDAR need this much at the smallest type. */
const WORD_KEY_WIDTH = 72;

interface SizedKey {
  key: HardKey;
  width: number;
}

function sized(width: number, ...keys: HardKey[]): SizedKey[] {
  return keys.map((key) => ({ key, width }));
}

export function keypadRows({ width, compact }: PumpLayout['keypad'], gap: number): SizedKey[][] {
  const wordColumns = compact ? 2 : 1;
  const word = Math.max(WORD_KEY_WIDTH, (width + gap) / (3 + wordColumns) - gap);
  const digit = (width + gap - wordColumns * (word + gap)) / 3 - gap;
  const numberRows = [
    [...sized(digit, '1', '2', '3'), ...sized(word, 'backspace')],
    [...sized(digit, '4', '5', '6'), ...sized(word, 'clear')],
    [...sized(digit, '7', '8', '9'), ...sized(word, 'cancel')],
    [...sized(digit, 'point', '0'), ...sized(digit + gap + word, 'enter')],
  ];
  if (compact) {
    const side = sized(word, 'channelSelect', 'channelOff', 'pause', 'start');
    return [
      ...numberRows.map((row, index) => [...row, ...side.slice(index, index + 1)]),
      sized((width - gap) / 2, 'silence', 'restart'),
    ];
  }
  const third = (width - 2 * gap) / 3;
  return [
    ...numberRows,
    sized(third, 'channelSelect', 'pause', 'start'),
    sized(third, 'silence', 'channelOff', 'restart'),
  ];
}

/** `key-channel-select` */
export function keyTestId(key: HardKey): string {
  return `key-${key.replace(/[A-Z]/, (capital) => `-${capital.toLowerCase()}`)}`;
}
