import type { Column } from '../layout/fields';
import { quantityIn, type Quantity, type RowSource } from './readCells';
import { readUnit } from './readUnit';

/** A figure that stands apart, unlike those of `D5W`, `0.9%` or `1/2 NS`, and the word after it. */
const FIGURE_AND_WORD =
  /(?:^|[\s(=+/])(\d+(?:[.,]\d+)*)(?![\d.,]*\s?[%/]|[.,]?\d)\s*([a-zµμ]*(?:\/\s?(?:ml|cc)\b)?)/gi;
/** A bare figure below this counts vials or names a diluent. From it on, it may be a volume. */
const LEAST_BARE_VOLUME = 20;

/**
 * The amounts, volumes and concentrations in what follows a strength: `(16 mcg/mL)`, or the
 * `in 250 mL D5W` that shows `4 mg/4 mL` to be the vial and not the bag.
 */
export function quantitiesInNote(note: string, source: RowSource, column: Column): Quantity[] {
  return [...note.matchAll(FIGURE_AND_WORD)].flatMap(([, figure, word = '']) => {
    const unit = readUnit(word);
    if (unit?.kind === 'time') return [];
    const quantity = quantityIn(`${figure} ${unit ? word : 'mL'}`, source, column);
    return quantity && (unit || quantity.value >= LEAST_BARE_VOLUME) ? quantity : [];
  });
}
