import { groupBy } from '@/utils/groupBy';

import { cellText, type Cell } from '../sheets/sheet';
import type { Column, Field, Layout } from './fields';
import { headerMeaning } from './headerMeaning';

const STRENGTH_FIELDS: Field[] = ['amount', 'diluent', 'concentration'];

export function textsBelow(index: number, sample: Cell[][]): string[] {
  return sample.map((cells) => cellText(cells[index])).filter(Boolean);
}

/** "Diluent" may name the fluid, such as D5W, and not give its volume. */
function namesFluid({ index }: Column, sample: Cell[][]): boolean {
  const texts = textsBelow(index, sample);
  return texts.length > 0 && texts.every((text) => /^[a-z]|^[\d.,\s]+%/i.test(text));
}

/** Those whose figures differ, as the ampoule's concentration does from the bag's. */
function rivalsAmong(columns: Column[], sample: Cell[][]): Column[] {
  const withFigures = columns.filter(({ index }) =>
    textsBelow(index, sample).some((text) => /\d/.test(text)),
  );
  return groupBy(withFigures, ({ index }) => textsBelow(index, sample)).map(([first]) => first);
}

/** The column that best names each field. Equally good ones for a strength are asked about. */
export function namedFields(
  columns: Column[],
  sample: Cell[][],
): Pick<Layout, 'taken' | 'unclear'> {
  const named = columns.flatMap((column) => {
    const meaning = headerMeaning(column.header);
    if (meaning.kind !== 'field') return [];
    return meaning.field === 'diluent' && namesFluid(column, sample) ? [] : { ...meaning, column };
  });
  const taken: Layout['taken'] = {};
  const unclear: Layout['unclear'] = [];
  named.sort((a, b) => a.rank - b.rank || a.column.index - b.column.index);
  for (const group of groupBy(named, ({ field }) => field)) {
    const [{ field, rank, column }] = group;
    const equals = group.filter((each) => each.rank === rank).map((each) => each.column);
    const rivals = STRENGTH_FIELDS.includes(field) ? rivalsAmong(equals, sample) : [];
    if (rivals.length < 2) taken[field] = rivals[0] ?? column;
    else unclear.push(...rivals.map((rival) => ({ column: rival, candidates: [field] })));
  }
  return { taken, unclear };
}
