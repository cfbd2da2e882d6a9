import type { LimitName } from '@/services/clinical/limits';

/** What a set of four limits applies to. */
export type LimitSubject = 'dose' | 'duration' | 'bolus';
type LimitField = `${LimitSubject}.${LimitName}`;

function fieldsOf(subject: LimitSubject): Record<LimitName, LimitField> {
  return {
    hardMin: `${subject}.hardMin`,
    softMin: `${subject}.softMin`,
    softMax: `${subject}.softMax`,
    hardMax: `${subject}.hardMax`,
  };
}

export const LIMIT_FIELDS = {
  dose: fieldsOf('dose'),
  duration: fieldsOf('duration'),
  bolus: fieldsOf('bolus'),
};

export function limitFields(subject: LimitSubject): LimitField[] {
  return Object.values(LIMIT_FIELDS[subject]);
}

/** The template's columns, in its order. */
export const TEMPLATE_FIELDS = [
  'careArea',
  'name',
  'amount',
  'amountUnit',
  'diluent',
  'doseUnit',
  'dose.hardMin',
  'dose.softMin',
  'dose.softMax',
  'dose.hardMax',
] as const;

/** The columns that an export has after the template's. */
export const FURTHER_FIELDS = [
  'otherName',
  'labelName',
  'otherLabelName',
  'bolusUnit',
  'bolus.hardMin',
  'bolus.softMin',
  'bolus.softMax',
  'bolus.hardMax',
  'bolusCap',
  'bolusCapUnit',
  'bolusShortest',
  'otherCareArea',
  'areaMaxWeight',
  'areaMaxRate',
] as const;

/** All that a column can hold. `other` is a name in the second language. */
export const FIELDS = [
  ...TEMPLATE_FIELDS,
  'therapy',
  'diluentUnit',
  'drugVolume',
  'concentration',
  'concentrationUnit',
  'softRange',
  'hardRange',
  'duration.hardMin',
  'duration.softMin',
  'duration.softMax',
  'duration.hardMax',
  'durationUnit',
  ...FURTHER_FIELDS,
  'copy',
] as const;

export type Field = (typeof FIELDS)[number];

export const DOSE_LIMIT_FIELDS: Field[] = [...limitFields('dose'), 'softRange', 'hardRange'];

export const NUMBER_FIELDS: Field[] = [
  'amount',
  'diluent',
  'drugVolume',
  'concentration',
  ...DOSE_LIMIT_FIELDS,
  ...limitFields('duration'),
  ...limitFields('bolus'),
  'bolusCap',
  'bolusShortest',
  'areaMaxWeight',
  'areaMaxRate',
];

export interface Column {
  index: number;
  /** As written, with the rows of a header of several rows joined. */
  header: string;
  /** The unit that the header gives for the figures below it, or an empty text. */
  headerUnit: string;
  /** For a limit, the column that holds the unit of each of its figures. */
  unitIndex: number | null;
}

/** A column that may hold a limit, where its header does not say which. */
export interface UnclearColumn {
  column: Column;
  candidates: Field[];
}

export type TakenColumns = Partial<Record<Field, Column>>;

export interface Layout {
  /** Equal for tables with the same header. */
  key: string;
  columns: Column[];
  taken: TakenColumns;
  unclear: UnclearColumn[];
}
