import { DOSE_LIMIT_FIELDS, FIELDS, limitFields, type Field, type Layout } from './fields';

/** What the instructor said that each column holds, by its index. Null leaves it out. */
export type ColumnChoices = Record<number, Field | null>;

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

/** The choices after giving a field another column, or none. `layout` has the choices so far. */
export function chooseColumn(
  layout: Layout,
  choices: ColumnChoices | undefined,
  field: Field,
  index: number | null,
): ColumnChoices {
  const chosen = { ...choices };
  const former = layout.taken[field];
  if (former) chosen[former.index] = null;
  if (index !== null) chosen[index] = field;
  return chosen;
}

/** The fields without which no row of the table can be an entry. */
export function missingFields({ taken, unclear }: Layout): Field[] {
  const givesUnit = ['doseUnit' as const, ...DOSE_LIMIT_FIELDS, ...limitFields('duration')];
  const hasDosing = unclear.length > 0 || givesUnit.some((field) => taken[field]);
  const missing: Field[] = taken.name || taken.otherName ? [] : ['name'];
  return hasDosing ? missing : [...missing, 'doseUnit'];
}
