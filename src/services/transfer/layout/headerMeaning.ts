import { readUnit } from '../entries/readUnit';
import type { Field, LimitSubject } from './fields';
import { readHeader, type Concept, type HeaderWords } from './headerWords';

export type HeaderMeaning =
  /** Of two columns for one field, that of the lower rank is taken. */
  | { kind: 'field'; field: Field; rank: number }
  /** `named` is what the header says that the limit is on. */
  | { kind: 'limit'; candidates: Field[]; certain: boolean; named: LimitSubject | 'rate' | null }
  /** A column of units that does not say of what, or that serves the limit beside it. */
  | { kind: 'unit' }
  | { kind: 'other' };

/** The headers of each field, as concepts, best first. */
const HEADERS: Partial<Record<Field, string>> = {
  careArea: 'area, area name, area unit',
  name: 'drug name, drug, drug generic name, generic name, drug generic, generic, name',
  therapy: 'therapy, therapy name',
  otherName: 'spanish name, english name, spanish drug, english drug, spanish drug name, spanish',
  labelName: 'label name',
  otherLabelName: 'spanish label name, english label name',
  otherCareArea: 'spanish area, english area, spanish area name, english area name',
  copy: 'copy',
  amount: 'drug amount, amount, total amount, total drug amount, concentration amount, total drug',
  amountUnit: 'drug amount unit, amount unit, concentration amount unit, drug unit',
  diluent: `total volume, diluent volume, volume, concentration volume, diluent amount, diluent,
    concentration diluent`,
  drugVolume: 'drug volume',
  diluentUnit: 'diluent volume unit, volume unit, total volume unit, diluent unit',
  concentration: 'concentration, drug concentration, amount volume, amount diluent',
  concentrationUnit: 'concentration unit',
  doseUnit: `dose limit unit, dose unit, dose rate unit, limit unit, rate limit unit, rate unit,
    total dose unit`,
  durationUnit: 'duration unit, duration limit unit',
  bolusUnit: 'bolus dose limit unit, bolus limit unit, bolus dose unit, bolus unit',
  bolusCap: 'bolus cap',
  bolusCapUnit: 'bolus cap unit',
  bolusShortest: 'bolus shortest, bolus duration min, bolus duration hard min',
  areaMaxWeight: 'area max weight',
  areaMaxRate: 'area max rate',
};

function signature(concepts: Iterable<string>): string {
  return [...concepts].sort().join(' ');
}

const FIELD_OF_SIGNATURE = new Map(
  (Object.entries(HEADERS) as [Field, string][]).flatMap(([field, headers]) =>
    headers.split(/,\s+/).map((header, rank) => [signature(header.split(' ')), { field, rank }]),
  ),
);

const LIMIT_WORDS: Concept[] = ['soft', 'hard', 'min', 'max', 'range', 'limit'];
const SUBJECT_WORDS: Concept[] = ['dose', 'rate', 'duration', 'bolus', 'drug'];

/** Undefined for a limit on something that an entry does not have, such as its concentration. */
function subjectOf({ concepts, unit }: HeaderWords): LimitSubject | 'rate' | null | undefined {
  const has = (...any: Concept[]): boolean => any.some((concept) => concepts.has(concept));
  const unitKind = readUnit(unit)?.kind;
  const isTimed = has('duration') || unitKind === 'time' || unitKind === 'clock';
  if (has('foreign', 'loading', 'concentration', 'volume', 'diluent', 'total')) return undefined;
  if (unitKind === 'concentration' || (has('weight') && !has('dose'))) return undefined;
  if (has('bolus')) return has('rate') || isTimed || unitKind === 'dose' ? undefined : 'bolus';
  if (isTimed) return 'duration';
  if (has('dose')) return 'dose';
  return has('rate') ? 'rate' : null;
}

function limitMeaning(words: HeaderWords): HeaderMeaning {
  const { concepts } = words;
  const named = subjectOf(words);
  if (named === undefined) return { kind: 'other' };
  const subject = named === null || named === 'rate' ? 'dose' : named;

  const stated = (['soft', 'hard'] as const).filter((kind) => concepts.has(kind));
  const kinds = stated.length === 1 ? stated : (['soft', 'hard'] as const);
  const isRange = concepts.has('min') === concepts.has('max');
  const isVague = !words.understood && stated.length === 0;
  if (isRange && (subject !== 'dose' || isVague)) return { kind: 'other' };
  const side = concepts.has('min') ? 'Min' : 'Max';
  const candidates = kinds.map((kind): Field =>
    isRange ? `${kind}Range` : `${subject}.${kind}${side}`,
  );

  const expected = [...LIMIT_WORDS, ...SUBJECT_WORDS];
  const isPlain = words.understood && [...concepts].every((word) => expected.includes(word));
  const certain = isPlain && !words.weightyNote && candidates.length === 1;
  return { kind: 'limit', candidates, certain, named };
}

export function namesLimit(header: string): boolean {
  const { concepts } = readHeader(header);
  return LIMIT_WORDS.some((word) => concepts.has(word));
}

/** A header matches whole or not at all: "Bolus Dose Limits Soft Max" is never "Soft Max". */
export function headerMeaning(header: string): HeaderMeaning {
  const words = readHeader(header);
  const key = signature(words.concepts) || (readUnit(words.unit)?.name === 'mL' ? 'volume' : '');
  const known = words.understood && FIELD_OF_SIGNATURE.get(key);
  if (known) {
    const isAmountOfDrug = key === 'drug' && words.unit !== '';
    return { kind: 'field', ...known, field: isAmountOfDrug ? 'amount' : known.field };
  }
  if (words.concepts.has('unit') && words.understood) return { kind: 'unit' };
  return namesLimit(header) ? limitMeaning(words) : { kind: 'other' };
}
