import {
  DOSE_LIMIT_FIELDS,
  FIELDS,
  limitFields,
  type Column,
  type Field,
  type Layout,
} from './fields';

/** What the instructor said that each column holds, by its index. Null leaves it out. */
type ColumnChoices = Record<number, Field | null>;
/** By the key of each layout. */
export type ChosenColumns = Record<string, ColumnChoices>;

/** A column holds one field and a field has one column, so a choice displaces what was found. */
export function withChoices(layout: Layout, choices: ColumnChoices = {}): Layout {
  const taken = { ...layout.taken };
  for (const field of FIELDS) {
    const column = taken[field];
    if (column && column.index in choices) delete taken[field];
  }
  for (const column of layout.columns) {
    const field = choices[column.index];
    if (field) taken[field] = column;
  }
  const unclear = layout.unclear.filter(({ column }) => !(column.index in choices));
  return { ...layout, taken, unclear };
}

export function withoutColumn(
  chosen: ChosenColumns = {},
  { key }: Layout,
  index: number,
): ChosenColumns {
  return { ...chosen, [key]: { ...chosen[key], [index]: null } };
}

/** Gives a field another column, or none. `layout` has the choices so far. */
export function withColumn(
  chosen: ChosenColumns = {},
  layout: Layout,
  field: Field,
  index: number | null,
): ChosenColumns {
  const former = layout.taken[field];
  const freed = former ? withoutColumn(chosen, layout, former.index) : chosen;
  return index === null
    ? freed
    : { ...freed, [layout.key]: { ...freed[layout.key], [index]: field } };
}

export function unusedColumns({ columns, taken }: Layout): Column[] {
  const read = Object.values(taken).flatMap(({ index, unitIndex }) => [index, unitIndex]);
  return columns.filter(({ index, header }) => header !== '' && !read.includes(index));
}

/** The fields without which no row of the table can be an entry. */
export function missingFields({ taken, unclear }: Layout): Field[] {
  const givesUnit = ['doseUnit' as const, ...DOSE_LIMIT_FIELDS, ...limitFields('duration')];
  const hasDosing = unclear.length > 0 || givesUnit.some((field) => taken[field]);
  const missing: Field[] = taken.name || taken.otherName ? [] : ['name'];
  return hasDosing ? missing : [...missing, 'doseUnit'];
}
