import type { Slot } from '@/services/pump/slots';
import { NO_TEXT } from '@/utils/bilingual';
import type { Unfinished } from '@/utils/unfinished';

import type { Check, Moment } from '../checkSchema';

export type CheckKind = Check['kind'];
export type CheckDraft<Kind = CheckKind> = Unfinished<Extract<Check, { kind: Kind }>>;
export type MomentDraft = Unfinished<Moment>;

export const CHECK_KINDS = [
  'set',
  'action',
  'sequence',
  'count',
  'gap',
  'excess',
  'volume',
  'setAsOrdered',
  'observed',
] as const satisfies CheckKind[];

/** What every scenario checks, unless its author takes one away. */
export const STANDARD_CHECKS: Check[] = [
  { kind: 'count', id: 'overrides', event: 'override', times: 0 },
  { kind: 'count', id: 'hard-limit-blocks', event: 'hardLimitBlock', times: 0 },
  { kind: 'count', id: 'label-mismatches', event: 'labelMismatch', times: 0 },
  { kind: 'setAsOrdered', id: 'as-ordered' },
  {
    kind: 'observed',
    id: 'observed-1',
    text: { en: 'Checks the wristband', es: 'Comprueba la pulsera de identificación' },
  },
  {
    kind: 'observed',
    id: 'observed-2',
    text: {
      en: 'Compares the order, the label and the pump',
      es: 'Compara la orden, la etiqueta y la bomba',
    },
  },
  {
    kind: 'observed',
    id: 'observed-3',
    text: { en: 'Traces each line', es: 'Recorre cada línea' },
  },
];

/** A Set check that asks for nothing beyond its rate and its deadline. */
const NO_FURTHER_CONDITIONS = {
  drugId: null,
  doseValue: null,
  weightKg: null,
  vtbiMinMl: null,
  vtbiMaxMl: null,
  syringeSizeMl: null,
  from: null,
};

export function hasFurtherConditions(check: CheckDraft<'set'>): boolean {
  return Object.entries(check).some(
    ([key, value]) => key in NO_FURTHER_CONDITIONS && value !== null,
  );
}

export function newCheck(kind: CheckKind, id: string, slot: Slot): CheckDraft {
  const by: Moment = { after: 'end' };
  switch (kind) {
    case 'set':
      return { kind, id, slot, segment: 'primary', rateMlH: null, ...NO_FURTHER_CONDITIONS, by };
    case 'action':
      return { kind, id, action: 'restarted', slot: null, by };
    case 'sequence':
      return { kind, id, slot, alarm: 'air', actions: [] };
    case 'count':
      return { kind, id, event: 'restartRefused', times: 0 };
    case 'gap':
      return { kind, id, slots: [slot], maxSec: 60 };
    case 'excess':
      return { kind, id, slots: [slot], maxSec: 0 };
    case 'volume':
      return { kind, id, slot, source: null, minMl: null, maxMl: null, from: null, by };
    case 'setAsOrdered':
      return { kind, id };
    case 'observed':
      return { kind, id, text: NO_TEXT };
  }
}
