import { cellText, type Cell } from '../sheets/sheet';
import {
  FIELDS,
  type Column,
  type Field,
  type Layout,
  type LimitSubject,
  type UnclearColumn,
} from './fields';
import { headerMeaning, namesLimit, type HeaderMeaning } from './headerMeaning';
import { readHeader } from './headerWords';

type LimitColumn = Extract<HeaderMeaning, { kind: 'limit' }> & { column: Column };

const TWO_FIGURES = /\d.*([-–—]| to | a )\s*[.,]?\d/;

function isOfOtherDose({ header }: Column): boolean {
  const { concepts } = readHeader(header);
  return concepts.has('bolus') || concepts.has('loading');
}

/** The fields, and then the same limits on another subject. */
function withTwins(fields: Field[], subject: LimitSubject): Field[] {
  const twins = fields.map((field) => field.replace(/^\w+\./, `${subject}.`));
  return [...new Set([...fields, ...FIELDS.filter((field) => twins.includes(field))])];
}

/** A plain "Hard max" after a column such as "Bolus dose" may well belong to the bolus. */
function mayBeOfBolus(limit: LimitColumn, limits: LimitColumn[], columns: Column[]): boolean {
  const nearest = columns
    .slice(0, limit.column.index)
    .findLast((column) => isOfOtherDose(column) || readHeader(column.header).concepts.has('dose'));
  if (limit.named !== null || !nearest || !isOfOtherDose(nearest)) return false;
  if (!columns.some((column) => isOfOtherDose(column) && namesLimit(column.header))) return true;

  // The table names its bolus limits, so a plain one is the dose's unless those came earlier.
  const twins = withTwins(limit.candidates, 'bolus');
  const ofBolus = limits.filter(({ named }) => named === 'bolus');
  if (ofBolus.some(({ candidates }) => candidates.some((each) => twins.includes(each))))
    return false;
  return limits.some((other) => !ofBolus.includes(other) && other.column.index < nearest.index);
}

/** "Hard limit" heads ranges in some sheets, and single figures in others. */
function asItsCellsShow(limit: LimitColumn, sample: Cell[][]): LimitColumn {
  const kinds = (['soft', 'hard'] as const).filter((kind) =>
    limit.candidates.includes(`${kind}Range`),
  );
  const hasRanges = sample.some((cells) =>
    TWO_FIGURES.test(cellText(cells[limit.column.index]).slice(0, 80)),
  );
  if (kinds.length === 0 || hasRanges) return limit;
  const candidates = kinds.flatMap((kind): Field[] => [`dose.${kind}Max`, `dose.${kind}Min`]);
  return { ...limit, certain: false, candidates };
}

function limitColumns(columns: Column[], sample: Cell[][]): LimitColumn[] {
  const limits = columns.flatMap((column) => {
    const meaning = headerMeaning(column.header);
    return meaning.kind === 'limit' ? [asItsCellsShow({ ...meaning, column }, sample)] : [];
  });
  const ofDose = limits.filter(({ named }) => named === 'dose' || named === null);
  const namesDose = ofDose.some(({ named, certain }) => named === 'dose' && certain);

  return limits.flatMap((limit) => {
    // "Rate" limits are the dose's only where the table has no others.
    if (limit.named === 'rate' && namesDose) return [];
    if (limit.named === 'rate' && ofDose.length > 0) return [{ ...limit, certain: false }];
    if (!mayBeOfBolus(limit, limits, columns)) return [limit];
    return [{ ...limit, certain: false, candidates: withTwins(limit.candidates, 'bolus') }];
  });
}

function withFreeCandidates(unclear: UnclearColumn, taken: Layout['taken']): UnclearColumn {
  const candidates = unclear.candidates.filter((field) => !taken[field]);
  return candidates.length > 0 ? { ...unclear, candidates } : unclear;
}

/** A limit is taken only from the one column that plainly names it. The rest are asked about. */
export function matchLimits(
  columns: Column[],
  sample: Cell[][],
): Pick<Layout, 'taken' | 'unclear'> {
  const limits = limitColumns(columns, sample);
  const taken: Layout['taken'] = {};
  const unclear: UnclearColumn[] = [];
  for (const { column, candidates, certain } of limits) {
    const [field] = candidates;
    const rivals = limits.filter((other) => other.certain && other.candidates[0] === field);
    if (!certain) unclear.push({ column, candidates: withTwins(candidates, 'dose') });
    else if (field && rivals.length === 1) taken[field] = column;
    else unclear.push({ column, candidates: withTwins(candidates, 'bolus') });
  }
  return { taken, unclear: unclear.map((each) => withFreeCandidates(each, taken)) };
}
