import type { Column, Field, Layout, UnclearColumn } from './fields';
import { headerMeaning, type HeaderMeaning } from './headerMeaning';
import { readHeader } from './headerWords';

type LimitColumn = Extract<HeaderMeaning, { kind: 'limit' }> & { column: Column };

/** A plain "Soft max" after a column such as "Bolus dose" may well belong to the bolus. */
function followsOtherDose(column: Column, columns: Column[]): boolean {
  const subjects = columns
    .slice(0, column.index)
    .map(({ header }) => readHeader(header).concepts)
    .filter((concepts) => concepts.has('dose') || concepts.has('bolus') || concepts.has('loading'));
  const nearest = subjects.at(-1);
  return nearest !== undefined && (nearest.has('bolus') || nearest.has('loading'));
}

function withBolusTwins(fields: Field[]): Field[] {
  const twins = fields.map((field) => field.replace('dose.', 'bolus.') as Field);
  return [...new Set([...fields, ...twins])];
}

function limitColumns(columns: Column[]): LimitColumn[] {
  const limits = columns.flatMap((column) => {
    const meaning = headerMeaning(column.header);
    return meaning.kind === 'limit' ? [{ ...meaning, column }] : [];
  });
  const subjects = new Set(limits.map(({ named }) => named));
  const ofBolus = limits.flatMap(({ named, candidates }) => (named === 'bolus' ? candidates : []));

  return limits.flatMap((limit) => {
    // "Rate" limits are the dose's only where the table has no others.
    if (limit.named === 'rate' && subjects.has('dose')) return [];
    if (limit.named === 'rate' && subjects.has(null)) return [{ ...limit, certain: false }];
    const candidates = withBolusTwins(limit.candidates);
    const mayBeBolus = limit.named === null && !candidates.some((field) => ofBolus.includes(field));
    if (mayBeBolus && followsOtherDose(limit.column, columns)) {
      return [{ ...limit, certain: false, candidates }];
    }
    return [limit];
  });
}

/** A limit is taken only from the one column that plainly names it. The rest are asked about. */
export function matchLimits(columns: Column[]): Pick<Layout, 'taken' | 'unclear'> {
  const limits = limitColumns(columns);
  const taken: Layout['taken'] = {};
  const unclear: UnclearColumn[] = [];
  for (const { column, candidates, certain } of limits) {
    const [field] = candidates;
    const rivals = limits.filter((other) => other.certain && other.candidates[0] === field);
    if (!certain) unclear.push({ column, candidates });
    else if (field && rivals.length === 1) taken[field] = column;
    else unclear.push({ column, candidates: withBolusTwins(candidates) });
  }
  return { taken, unclear };
}
