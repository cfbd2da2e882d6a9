import { mismatchWords } from '@/services/i18n/describeEvent';
import type { Locale } from '@/services/i18n/locale';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { panelMessages } from '@/services/i18n/messages/panel';
import { translator } from '@/services/i18n/translator';
import type { PumpState } from '@/services/pump/pumpState';
import { readChannel } from '@/services/pump/reading';
import type { Slot } from '@/services/pump/slots';

/** What is wrong on a channel that the pump cannot tell the learner. */
export function hiddenFaultsInWords(pump: PumpState, slot: Slot, locale: Locale): string[] {
  const t = translator(panelMessages, locale);
  const term = translator(clinicalMessages, locale);
  const { line } = pump.modules[slot];
  return [
    ...readChannel(pump, slot).mismatches.map((each) => mismatchWords(each, locale).join(': ')),
    ...line.blockages.map(({ place }) => place && t('blocked', { place: term(`place.${place}`) })),
    !line.clampOpen && term('fault.shutClamp'),
    line.secondary && !line.secondaryClampOpen && term('fault.shutSecondaryClamp'),
    line.secondary && !line.secondaryRaised && term('fault.lowSecondary'),
  ].filter((words) => typeof words === 'string');
}
