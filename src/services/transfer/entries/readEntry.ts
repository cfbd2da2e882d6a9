import type { Strength } from '@/services/clinical/dose';
import { MAX_NAME_LENGTH, type BolusRule } from '@/services/clinical/drugSchema';
import {
  DURATION_RANGE_MIN,
  RATE_RANGE_ML_H,
  WEIGHT_RANGE_KG,
  type Range,
} from '@/services/clinical/ranges';
import { AMOUNT_UNITS } from '@/services/clinical/units';
import { foldText, type Bilingual } from '@/utils/bilingual';

import { NUMBER_FIELDS, type Field } from '../layout/fields';
import {
  agreedUnit,
  checkRange,
  quantityAt,
  textAt,
  unitAt,
  unitName,
  type RowSource,
} from './readCells';
import { minutesAt } from './readDuration';
import { readDosing, readLimits, type StatedDosing } from './readLimits';
import { nameAndStrength, readBag } from './readStrength';
import { cellFault, RowFault } from './rowFault';

// What a table has no column for is absent here, so that an update keeps the stored value.

export type StatedName = Partial<Bilingual>;
export type StatedBolus = Partial<BolusRule>;

export interface StatedArea {
  /** With no text, it is the default care area. */
  name: StatedName;
  maxWeightKg: number | null;
  maxRateMlH: number | null;
}

export interface StatedEntry extends StatedDosing {
  name: StatedName;
  labelName: StatedName;
  strength: Strength;
  /** Null where the row says that the entry has no bolus. */
  bolus: StatedBolus | null;
  /** Tells apart entries that are otherwise the same one. */
  copy: string;
}

/** UTF-8 that was opened as Latin-1 and saved again, or a character that was lost on the way. */
const GARBLED = /\ufffd|Ã[\u0080-\u00bf]|Â[\u00a0-\u00bf]/;
const ENTRY_FIELDS: Field[] = [
  ...NUMBER_FIELDS.filter((field) => !field.startsWith('area')),
  'doseUnit',
];

function checkedName(written: string): string {
  if (written.length > MAX_NAME_LENGTH) {
    throw new RowFault('nameTooLong', { max: MAX_NAME_LENGTH });
  }
  if (GARBLED.test(written)) throw new RowFault('garbled', { text: written });
  return written.replace(/\s*[\n\t\u00a0]\s*/g, ' ').normalize('NFC');
}

function statedName(source: RowSource, main: string | null, otherField: Field): StatedName {
  const name: StatedName = {};
  if (main !== null) name[source.language] = checkedName(main);
  if (source.taken[otherField]) {
    name[source.language === 'en' ? 'es' : 'en'] = checkedName(textAt(source, otherField));
  }
  return name;
}

function figureAt(source: RowSource, field: Field, range: Range): number | null {
  const column = source.taken[field];
  const value =
    field === 'bolusShortest' ? minutesAt(source, field) : quantityAt(source, field)?.value;
  return column && typeof value === 'number' ? checkRange(value, range, column) : null;
}

export function readArea(source: RowSource, name: string): StatedArea {
  return {
    name: statedName(source, name, 'otherCareArea'),
    maxWeightKg: figureAt(source, 'areaMaxWeight', WEIGHT_RANGE_KG),
    maxRateMlH: figureAt(source, 'areaMaxRate', RATE_RANGE_ML_H),
  };
}

function readBolusCap(source: RowSource): BolusRule['cap'] {
  const column = source.taken.bolusCap;
  const quantity = quantityAt(source, 'bolusCap');
  if (!column || !quantity) return null;
  const stated = agreedUnit(quantity.unit, unitAt(source, 'bolusCapUnit'), column);
  const unit = AMOUNT_UNITS.find((known) => stated && known === unitName(stated));
  if (!unit) throw cellFault('noUnit', source.row, column);
  return { amount: quantity.value, unit };
}

function readBolus(source: RowSource): StatedBolus | null {
  const { taken } = source;
  const { limits, unit } = readLimits(source, 'bolus');
  const rule: Partial<BolusRule> = limits;
  if (taken.bolusCap) rule.cap = readBolusCap(source);
  if (taken.bolusShortest) rule.shortestMin = figureAt(source, 'bolusShortest', DURATION_RANGE_MIN);
  if (unit?.kind === 'amount') return { ...rule, unit: unit.name };

  const stated = Object.values(rule);
  if (unit || stated.some((value) => value !== null)) throw new RowFault('noBolusUnit');
  return taken.bolusUnit ? null : rule;
}

/** A therapy goes into the entry's name, and the label keeps the drug's plain name. */
function readNames(source: RowSource): Pick<StatedEntry, 'name' | 'labelName'> {
  const [drug] = nameAndStrength(textAt(source, 'name'), source);
  const therapy = textAt(source, 'therapy').replace(/^([-–—\s]+|n\/a|none)$/i, '');
  if (!drug && !textAt(source, 'otherName')) throw new RowFault('noName');
  const namesDrug = therapy !== '' && foldText(therapy).includes(foldText(drug));
  const name = namesDrug ? therapy : `${drug} ${therapy}`.trim();
  const label = source.taken.labelName ? textAt(source, 'labelName') : null;
  return {
    name: statedName(source, name, 'otherName'),
    labelName: statedName(source, name === drug ? label : label || drug, 'otherLabelName'),
  };
}

/** Whether the row has any of an entry's figures. A note or a heading has none. */
export function hasEntryFigures(source: RowSource): boolean {
  if (ENTRY_FIELDS.some((field) => textAt(source, field) !== '')) return !source.row.isHeading;
  return nameAndStrength(textAt(source, 'name'), source)[1] !== '';
}

export function readEntry(source: RowSource): StatedEntry {
  const { name, labelName } = readNames(source);
  const { strength, hasVolume } = readBag(source);
  const { doseUnit, limits } = readDosing(source);
  if (doseUnit === 'minutes' && !hasVolume) throw new RowFault('noVolume');
  const needsAmount = doseUnit !== 'minutes' && !doseUnit.startsWith('mL/');
  if (strength.concentrationAmount === null && needsAmount) throw new RowFault('noAmount');
  const bolus = readBolus(source);
  return { name, labelName, strength, doseUnit, limits, bolus, copy: textAt(source, 'copy') };
}
