import { drugSchema, type BolusRule, type Drug } from '@/services/clinical/drugSchema';
import { limitsOutOfOrder, NO_LIMITS, type Limits } from '@/services/clinical/limits';
import { blankDrug } from '@/services/library/entries';
import { nameKeys } from '@/services/library/identity';
import { NO_TEXT, type Bilingual } from '@/utils/bilingual';

import type { StatedBolus, StatedEntry, StatedName } from '../entries/readEntry';
import type { SkipReason } from '../entries/rowFault';
import type { Identity } from './newIdentities';

/** A file with both languages sets both. One that only spells a stored name anew changes none. */
export function mergeName(stated: StatedName, stored: Bilingual): Bilingual {
  const { en, es } = stated;
  if (en !== undefined && es !== undefined) return { en, es };
  const [key] = stored === NO_TEXT ? [] : nameKeys(stated);
  if (key && nameKeys(stored).includes(key)) return stored;
  return { en: en ?? stored.en, es: es ?? stored.es };
}

function mergeBolus(stated: StatedBolus, stored: BolusRule | null): BolusRule | null {
  const unit = stated.unit ?? stored?.unit;
  if (!unit) return null;
  // Limits in another unit say nothing of this one.
  const kept = stored?.unit === unit ? stored : { ...stored, ...NO_LIMITS };
  return { cap: null, shortestMin: null, ...kept, ...stated, unit };
}

export function blankEntry(entry: StatedEntry, careAreaId: string, identity: Identity): Drug {
  const drug = Object.assign(blankDrug(identity.id, careAreaId), entry.strength);
  drug.doseUnit = entry.doseUnit;
  drug.builtIn = identity.builtIn;
  return drug;
}

/** The stored entry with what the row states. A field that has no column keeps its value. */
export function mergeEntry(entry: StatedEntry, stored: Drug): Drug {
  const drug = Object.assign({ ...stored }, entry.limits);
  drug.name = mergeName(entry.name, stored.name);
  drug.labelName = mergeName(entry.labelName, stored.labelName);
  drug.bolus = entry.bolus && mergeBolus(entry.bolus, stored.bolus);
  return drug;
}

function isInOrder(limits: Partial<Limits> | null | undefined): boolean {
  return limitsOutOfOrder({ ...NO_LIMITS, ...limits }).length === 0;
}

/** Why the library's own rules refuse the merged entry, if they do. */
export function entryFault(drug: Drug, entry: StatedEntry): SkipReason | null {
  const issue = drugSchema.safeParse(drug).error?.issues[0];
  if (!issue) return null;
  switch (issue.message) {
    case 'limitOutOfOrder': {
      const isRowInOrder = isInOrder(entry.limits) && isInOrder(entry.bolus);
      return { code: isRowInOrder ? 'keptLimitOutOfOrder' : 'limitOutOfOrder', params: {} };
    }
    case 'unitsDoNotConvert': {
      const ofBolus = issue.path[1] === 'cap' ? drug.bolus?.cap?.unit : drug.bolus?.unit;
      const unit = (issue.path[0] === 'bolus' && ofBolus) || drug.doseUnit;
      return {
        code: 'unitsDoNotConvert',
        params: { unit, expected: drug.concentrationUnit ?? 'mL' },
      };
    }
    case 'bolusOnIntermittent':
      return { code: 'bolusOnIntermittent', params: {} };
    default:
      return { code: 'invalid', params: {} };
  }
}
