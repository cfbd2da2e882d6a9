import type { Strength } from '@/services/clinical/dose';
import { VTBI_RANGE_ML } from '@/services/clinical/ranges';
import { canConvert, convertAmount, DRUG_UNITS, type DrugUnit } from '@/services/clinical/units';
import { roundSignificant } from '@/utils/ratio';

import type { Column, Field } from '../layout/fields';
import {
  agreedUnit,
  checkRange,
  FIGURE_RANGE,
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

/** What one cell says of the bag. `perMl` marks an amount in each mL. */
interface Content {
  amount: number;
  unit: DrugUnit | 'mL';
  perMl: boolean;
  volumeMl: number | null;
}

export interface Bag {
  strength: Strength;
  /** False where the row gives only an amount per mL, which is then kept as so much in 1 mL. */
  hasVolume: boolean;
}

const TYPED_AT_BEDSIDE = /^([-–—_]\s*[-–—_]|custom|variable|wildcard|personalizada|libre)/i;
/** `4 mg/250 mL` or `4 mg en 250 ml`, and then perhaps the diluent's name or a note in brackets. */
const AMOUNT_IN_VOLUME =
  /^(.{1,40}?)(?:\/| in | en )\s*(\d[\d.,\s]{0,12}(?:ml|cc|l))\b\.?(?:\s*\([^()]*\)|(?![^+]*\d\s*(?:ml|cc))\s+[a-z][^+]*)?$/i;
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

function contentIn(text: string, source: RowSource, column: Column): Content | null {
  const [, amountText, volumeText] = (text.length < 200 && AMOUNT_IN_VOLUME.exec(text)) || [];
  if (!amountText || !volumeText) return null;
  const amount = quantityIn(amountText, source, column);
  const volume = quantityIn(volumeText, source, column);
  if (!amount || !volume) throw cellFault('notANumber', source.row, column);
  return toContent(amount, millilitres(volume, column), column);
}

function contentAt(source: RowSource, field: Field, unitField: Field): Content | null {
  const column = source.taken[field];
  if (!column) return null;
  const whole = contentIn(textAt(source, field), source, column);
  const quantity = whole ? null : quantityAt(source, field);
  if (!quantity) return whole;
  const unit = agreedUnit(quantity.unit, unitAt(source, unitField), column);
  return toContent({ value: quantity.value, unit }, null, column);
}

/** Splits `Heparin 25,000 units/250 mL`, in a table that gives the strength nowhere else. */
export function nameAndStrength(name: string, { taken }: RowSource): [string, string] {
  if (taken.amount || taken.concentration || name.length > 200) return [name, ''];
  const [, plainName = name, strength = ''] = NAME_THEN_STRENGTH.exec(name) ?? [];
  return [plainName, strength];
}

function contentsOf(source: RowSource): Content[] {
  const amount = contentAt(source, 'amount', 'amountUnit');
  const [, inName] = nameAndStrength(textAt(source, 'name'), source);
  const named = inName && source.taken.name ? contentIn(inName, source, source.taken.name) : null;
  const stated = amount
    ? optional(() => contentAt(source, 'concentration', 'concentrationUnit'))
    : contentAt(source, 'concentration', 'concentrationUnit');
  return [amount, stated, named].filter((content) => content !== null);
}

/** Beside an amount, the concentration is only a check, and may be a word such as "Standard". */
function optional(read: () => Content | null): Content | null {
  try {
    return read();
  } catch (error) {
    if (error instanceof RowFault) return null;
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

function diluentAt(source: RowSource): number | null {
  const column = source.taken.diluent;
  const quantity = quantityAt(source, 'diluent');
  if (!column || !quantity) return null;
  const unit = agreedUnit(quantity.unit, unitAt(source, 'diluentUnit'), column);
  return millilitres({ value: quantity.value, unit }, column);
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
