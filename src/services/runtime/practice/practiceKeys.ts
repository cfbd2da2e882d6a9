import { CODE_LENGTH } from '@/services/practice/setWork';
import type { HardKey } from '@/services/pump/commands';
import { isDigit } from '@/services/pump/entry';

import type { Runtime } from '../runtime';
import type { PracticeDesk } from './practiceDesk';

function typeCode({ services }: Runtime, desk: PracticeDesk, key: HardKey): void {
  const { typedCode } = desk.store.getState();
  if (key === 'enter') return desk.openSet(typedCode);
  if (isDigit(key) && typedCode.length === CODE_LENGTH) return desk.refuse('tooLong');
  if (!isDigit(key) && key !== 'clear' && key !== 'backspace') return desk.refuse('digitsOnly');
  const shortened = key === 'clear' ? '' : typedCode.slice(0, -1);
  desk.store.setState({ typedCode: isDigit(key) ? typedCode + key : shortened, refusal: null });
  services.audio.play('key');
  services.haptics.key();
}

/** The keypad on practice's own pages. It says whether the key was used. */
export function takePracticeKey(runtime: Runtime, desk: PracticeDesk, key: HardKey): boolean {
  const { page } = runtime.practiceView.getState();
  const { sheet } = desk.store.getState();
  // A keyboard reaches the keypad under a sheet. Only ENTER, for the next order, may act.
  if (sheet && !(sheet.kind === 'feedback' && !sheet.set && key === 'enter')) return true;
  const leavesMenu = key === 'channelSelect' && page !== 'answered';
  if (page === null || page === 'order' || leavesMenu) return false;

  if (key === 'cancel') {
    if (page === 'skills') desk.close();
    else desk.showSkills();
  } else if (page === 'code') {
    typeCode(runtime, desk, key);
  } else if (page === 'skills' && isDigit(key)) {
    desk.askForCode();
    typeCode(runtime, desk, key);
  } else if (page === 'answered' && key === 'enter') {
    desk.next();
  } else {
    desk.refuse(null);
  }
  return true;
}
