import type { Strength } from '@/services/clinical/dose';
import { VTBI_RANGE_ML } from '@/services/clinical/ranges';
import { canConvert, convertAmount, DRUG_UNITS, type DrugUnit } from '@/services/clinical/units';
import { roundSignificant } from '@/utils/ratio';

import type { Column, Field } from '../layout/fields';
import { readHeader } from '../layout/headerWords';
import {
  agreedUnit,
  checkRange,
  FIGURE_RANGE,
  isFilled,
  quantityAt,
  quantityIn,
  textAt,
  unitAt,
  unitName,
  withoutNoise,
  type Quantity,
  type RowSource,
} from './readCells';
import { cellFault, RowFault } from './rowFault';
import { quantitiesInNote } from './strengthNote';

/** What one cell says of the bag. `perMl` marks an amount in each mL. */
interface Content {
  amount: number;
  unit: DrugUnit | 'mL';
  perMl: boolean;
  volumeMl: number | null;
}

interface Bag {
  strength: Strength;
  /** False where the row gives only an amount per mL, which is then kept as so much in 1 mL. */
  hasVolume: boolean;
}

const TYPED_AT_BEDSIDE = /^([-–—_]\s*[-–—_]|custom|variable|wildcard|personalizada|libre)/i;
/** `4 mg/250 mL` or `4 mg en 250 ml`, and then perhaps the diluent's name or a note in brackets. */
const AMOUNT_IN_VOLUME =
  /^(.{1,40}?)(?:\/| in | en )\s*(\d[\d.,\s]{0,12}(?:ml|cc|l))\b\.?((?:\s*\(|\s+[a-z]|\s+[\d.,]+\s?%)[^+]*|\s*\([^()]*\))?$/i;
const NAME_THEN_STRENGTH =
  /^(.*[a-zà-ÿ%)])[\s,(]+(\d[\d.,]*\s?[a-zµμ]+\s?(?:\/| in | en )\s?\d[\d.,]*\s?ml)\)?$/i;
/** A stated concentration is often rounded: 0.067 for 1 mg in 15 mL. */
const ROUNDING_TOLERANCE = 0.05;

function millilitres({ value, unit }: Quantity, column: Column): number {
  if (unit?.kind === 'litres') return checkRange(withoutNoise(value * 1000), VTBI_RANGE_ML, column);
  agreedUnit(unit, { kind: 'amount', name: 'mL' }, column);
  return checkRange(value, VTBI_RANGE_ML, column);
}

function toContent(quantity: Quantity, volumeMl: number | null, column: Column): Content {
  const { value, unit } = quantity;
  if (!unit) throw new RowFault('noUnit', { column: column.header });
  if (unit.name === 'mL' || unit.name === 'L') {
    const amount = millilitres(quantity, column);
    return { amount, unit: 'mL', perMl: false, volumeMl: volumeMl ?? amount };
  }
  const name = DRUG_UNITS.find((known) => known === unit.name);
  if (!name) throw new RowFault('unknownUnit', { column: column.header, text: unitName(unit) });
  const amount = checkRange(value, FIGURE_RANGE, column);
  return { amount, unit: name, perMl: unit.kind === 'concentration', volumeMl };
}

/** A strength written whole, and then each figure of its note, which must agree with it. */
function contentsIn(text: string, source: RowSource, column: Column): Content[] {
  const [, amountText, volumeText, note = ''] =
    (text.length < 200 && AMOUNT_IN_VOLUME.exec(text)) || [];
  if (!amountText || !volumeText) return [];
  const amount = quantityIn(amountText, source, column);
  const volume = quantityIn(volumeText, source, column);
  if (!amount || !volume) throw cellFault('notANumber', source.row, column);
  const whole = toContent(amount, millilitres(volume, column), column);
  const noted = quantitiesInNote(note, source, column)
    .map((quantity) => toContent(quantity, null, column))
    .map((content) => (content.unit === 'mL' ? { ...whole, volumeMl: content.volumeMl } : content));
  // The same amount in another measure, as in `2 g/50 mL (8 mmol)`, cannot be checked.
  return [whole, ...noted.filter(({ unit }) => canConvert(unit, whole.unit))];
}

function contentsAt(source: RowSource, field: Field, unitField: Field): Content[] {
  const column = source.taken[field];
  if (!column || !isFilled(source, field)) return [];
  const whole = contentsIn(textAt(source, field), source, column);
  const { per } = readHeader(column.header);
  if (per && per !== 'ml') throw new RowFault('notPerBag', { column: column.header });
  const quantity = whole.length > 0 ? null : quantityAt(source, field);
  if (!quantity) return whole;
  const unit = agreedUnit(quantity.unit, unitAt(source, unitField), column);
  const content = toContent({ value: quantity.value, unit }, null, column);
  return [{ ...content, perMl: content.perMl || per === 'ml' }];
}

/** Splits `Heparin 25,000 units/250 mL`, in a table that gives the strength nowhere else. */
export function nameAndStrength(name: string, { taken }: RowSource): [string, string] {
  if (taken.amount || taken.concentration || name.length > 200) return [name, ''];
  const [, plainName = name, strength = ''] = NAME_THEN_STRENGTH.exec(name) ?? [];
  return [plainName, strength];
}

function contentsOf(source: RowSource): Content[] {
  const amount = contentsAt(source, 'amount', 'amountUnit');
  const [, inName] = nameAndStrength(textAt(source, 'name'), source);
  const named = inName && source.taken.name ? contentsIn(inName, source, source.taken.name) : [];
  const readStated = (): Content[] => contentsAt(source, 'concentration', 'concentrationUnit');
  return [...amount, ...(amount.length > 0 ? optional(readStated) : readStated()), ...named];
}

/** Beside an amount, the concentration is only a check, and may be a word such as "Standard". */
function optional(read: () => Content[]): Content[] {
  try {
    return read();
  } catch (error) {
    if (error instanceof RowFault) return [];
    throw error;
  }
}

function amountIn(volumeMl: number, { amount, perMl }: Content): number {
  return perMl ? withoutNoise(amount * volumeMl) : amount;
}

function agrees(content: Content, main: Content, volumeMl: number): boolean {
  if ((content.volumeMl ?? volumeMl) !== volumeMl) return false;
  if (content === main) return true;
  if (!canConvert(content.unit, main.unit)) return false;
  const stated = convertAmount(amountIn(volumeMl, content), content.unit, main.unit);
  return Math.abs(roundSignificant(stated, 6) / amountIn(volumeMl, main) - 1) <= ROUNDING_TOLERANCE;
}

/** A table that gives the drug's own volume beside the diluent's means the two together. */
function drugVolumeBeside(diluent: Column, source: RowSource): number {
  const column = source.taken.drugVolume;
  if (!column || !readHeader(diluent.header).concepts.has('diluent')) return 0;
  const quantity = quantityAt(source, 'drugVolume');
  return quantity?.value ? millilitres(quantity, column) : 0;
}

function diluentAt(source: RowSource): number | null {
  const column = source.taken.diluent;
  const quantity = quantityAt(source, 'diluent');
  if (!column || !quantity) return null;
  const unit = agreedUnit(quantity.unit, unitAt(source, 'diluentUnit'), column);
  const diluentMl = millilitres({ value: quantity.value, unit }, column);
  return withoutNoise(diluentMl + drugVolumeBeside(column, source));
}

export function readBag(source: RowSource): Bag {
  const fields = ['amount', 'diluent', source.taken.amount ? 'amount' : 'concentration'] as const;
  if (fields.some((field) => TYPED_AT_BEDSIDE.test(textAt(source, field)))) {
    throw new RowFault('customConcentration');
  }
  const contents = contentsOf(source);
  const [main] = contents;
  const namesDrugUnit = !main && (unitAt(source, 'amountUnit')?.name ?? 'mL') !== 'mL';
  if (namesDrugUnit) throw new RowFault('noAmount');

  const inContent = contents.find(({ volumeMl }) => volumeMl !== null)?.volumeMl;
  const volumeMl = diluentAt(source) ?? inContent ?? null;
  if (volumeMl === null && !main?.perMl) throw new RowFault('noVolume');

  const diluentMl = volumeMl ?? 1;
  if (main && !contents.every((content) => agrees(content, main, diluentMl))) {
    throw new RowFault('concentrationMismatch');
  }
  const unit = main && main.unit !== 'mL' ? main.unit : null;
  const amount = main && unit ? amountIn(diluentMl, main) : null;
  return {
    strength: { concentrationAmount: amount, concentrationUnit: unit, diluentMl },
    hasVolume: volumeMl !== null,
  };
}
