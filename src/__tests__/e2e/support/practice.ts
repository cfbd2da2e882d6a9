import type { Page } from 'playwright-core';

import { containerInWords } from '@/services/i18n/clinicalWords';
import { formatter } from '@/services/i18n/format';
import type { Locale } from '@/services/i18n/locale';
import { bedsideMessages } from '@/services/i18n/messages/bedside';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { translator } from '@/services/i18n/translator';
import type { Exercise } from '@/services/practice/exercise';
import { keyTestId } from '@/screens/pump/unit/keypadRows';

import { playing } from '../../support/bedside';
import { solve } from '../../support/student';
import { tap, tapLabel } from './touch';

async function tapSoftKey(page: Page, key: string): Promise<void> {
  while (!(await page.getByTestId(`soft-${key}`).isVisible())) await tap(page, 'soft-more');
  await tap(page, `soft-${key}`);
}

function touch(page, { command, pump }, locale) {
  const format = formatter(locale);
  const bedside = translator(bedsideMessages, locale);
  const term = translator(clinicalMessages, locale);
  const tapNamed = (name) => page.getByRole('dialog').getByRole('button', { name }).tap();
  switch (command.type) {
    case 'key':
      return tap(page, keyTestId(command.key));
    case 'softKey':
      return tapSoftKey(page, command.key);
    case 'questionOrder':
      return tapSoftKey(page, 'question').then(() => tapNamed(/^(Question|Cuestionar)/));
    case 'selectChannel':
      return tap(page, 'module-A');
    case 'toggleDoor':
      return tap(page, 'module-A-door');
    case 'chooseDrug':
      return tapLabel(page, format.drug(command.drug));
    case 'chooseSyringeSize':
      return tapLabel(page, format.quantity(command.sizeMl, 'mL'));
    case 'hangSpare':
      return tapNamed(` ${containerInWords(pump.bedside.spares[command.index], locale)}`);
    case 'inspectLine':
      return tapNamed(term(`place.${command.place}`));
    case 'fixLine':
      return tapLabel(page, bedside(`fix.${command.place}`));
    case 'toggleMains':
      return tapLabel(page, bedside('lead.unplugged'));
    case 'toggleClamp':
      return tapLabel(page, /^(roller )?clamp|^pinza/i);
    default:
      throw new Error(`No touch gives ${command.type}`);
  }
}

/** Rehearses an answer to a set's order on the core, and then gives it by touch. */
export async function answerByTouch(
  page: Page,
  { brief, scenario }: Exercise,
  locale: Locale,
  play = solve,
): Promise<void> {
  const bedside = playing(scenario);
  const send = bedside.send.bind(bedside);
  const moves = [];
  bedside.send = (command) => {
    moves.push({ command, pump: bedside.pump });
    return send(command);
  };
  play(bedside, brief);
  for (const move of moves) await touch(page, move, locale);
}
