import type { HardKey, SoftKey } from '@/services/pump/commands';
import type { Draft } from '@/services/pump/draft';
import { DIGITS } from '@/services/pump/entry';
import type { PumpState } from '@/services/pump/pumpState';

import { answerTo, type Brief } from './brief';
import { PRACTICE_SLOT } from './exercise';

export type GuideTarget =
  | { kind: 'key'; key: HardKey }
  | { kind: 'softKey'; key: SoftKey }
  | { kind: 'door' }
  | { kind: 'drug' };

/** The next thing to press in a first infusion, and why. */
interface GuideStep {
  say:
    | 'select'
    | 'openDoor'
    | 'closeDoor'
    | 'drug'
    | 'rate'
    | 'vtbi'
    | 'enter'
    | 'clear'
    | 'back'
    | 'review'
    | 'start';
  target: GuideTarget;
}

const hardKey = (say: GuideStep['say'], key: HardKey): GuideStep => ({
  say,
  target: { kind: 'key', key },
});
const softKey = (say: GuideStep['say'], key: SoftKey): GuideStep => ({
  say,
  target: { kind: 'softKey', key },
});

function typing(field: 'rate' | 'vtbi', { entry }: Draft, value: number): GuideStep {
  const wanted = String(value);
  const typed = entry ?? '';
  if (typed === wanted) return hardKey('enter', 'enter');
  if (!wanted.startsWith(typed)) return hardKey('clear', 'clear');
  return hardKey(field, DIGITS.find((digit) => digit === wanted[typed.length]) ?? 'point');
}

/** It reads the pump as it stands, so it leads back from any wrong turn. */
export function guideStep(brief: Brief, { draft, page, modules }: PumpState): GuideStep {
  if (modules[PRACTICE_SLOT].doorOpen) return { say: 'closeDoor', target: { kind: 'door' } };
  if (!draft) return page === 'home' ? hardKey('select', 'channelSelect') : softKey('back', 'back');
  const { step, basis } = draft;
  if (step === 'load') return { say: 'openDoor', target: { kind: 'door' } };
  if (step === 'drug') return { say: 'drug', target: { kind: 'drug' } };
  if (draft.prompt) return softKey('back', 'no');
  if (draft.drug?.id !== brief.entry.id) return softKey('back', 'back');

  const { rateMlH, volumeMl } = answerTo(brief);
  if (step === 'rate') return typing('rate', draft, rateMlH);
  const isTimed = draft.typedField === 'duration';
  if (isTimed && (step === 'vtbi' || step === 'duration')) return softKey('back', 'rate');
  if (basis?.field !== 'rate' || basis.rateMlH !== rateMlH) return softKey('back', 'back');
  if (step === 'vtbi') return typing('vtbi', draft, volumeMl);
  if (draft.vtbiMl !== volumeMl) return softKey('back', 'back');
  return step === 'ready' ? hardKey('start', 'start') : softKey('review', 'confirm');
}
