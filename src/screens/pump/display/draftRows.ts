import { MINUTES_IN } from '@/services/clinical/units';
import { isEntryField, needsWeight, type Draft } from '@/services/pump/draft';
import { draftFigures, type DraftFigures } from '@/services/pump/draftValues';
import { entryFault, type EntryFault, type EntryField } from '@/services/pump/entry';
import type { Module } from '@/services/pump/module';
import { isDosed } from '@/services/pump/program';
import { divide, roundHalfUp } from '@/utils/ratio';

/** The figures that a draft's page lists, from the top. */
export function fieldsOf(draft: Draft): EntryField[] {
  const { step, segment, typedField, drug } = draft;
  if (step === 'hold') return ['hold'];
  const fields: EntryField[] = needsWeight(draft) ? ['weight'] : [];
  if (segment === 'bolus' || isDosed(drug)) fields.push('dose');
  if (segment === 'bolus' || typedField === 'duration')
    return [...fields, 'vtbi', 'duration', 'rate'];
  return isEntryField(step) ? [...fields, 'rate', 'vtbi'] : [...fields, 'rate', 'vtbi', 'duration'];
}

export function typedFault({ entry, step }: Draft): EntryFault | null {
  return entry && isEntryField(step) ? entryFault(entry, step) : null;
}

const worked = new WeakMap<Draft, { module: Module; figures: DraftFigures }>();

/** Every row asks after each key, and the arithmetic is done once. */
export function figuresOf(draft: Draft, module: Module): DraftFigures {
  const known = worked.get(draft);
  if (known?.module === module) return known.figures;
  const figures = draftFigures(draft, module);
  worked.set(draft, { module, figures });
  return figures;
}

const FIGURE_OF = {
  weight: 'weightKg',
  dose: 'doseValue',
  rate: 'rateMlH',
  vtbi: 'vtbiMl',
} as const;

/**
 * The keys typed into a field, or else its value. A duration is in seconds, but while it is being
 * asked for it is in the unit that the keys would be.
 */
export function shownValue(
  draft: Draft,
  module: Module,
  field: EntryField,
): string | number | null {
  const isActive = draft.step === field;
  if (isActive && draft.entry !== null) return draft.entry;
  if (field === 'hold') return null;
  const figures = figuresOf(draft, module);
  if (field !== 'duration') return figures[FIGURE_OF[field]];

  const { basis, durationUnit } = draft;
  const isAsTyped = basis?.field === 'duration' && basis.volumeMl === figures.vtbiMl;
  const seconds = isActive && isAsTyped ? Math.round(basis.minutes * 60) : figures.durationSec;
  if (!isActive || seconds === null) return seconds;
  return roundHalfUp(divide(seconds, 60 * MINUTES_IN[durationUnit]), 2);
}

/** Whether the pump works this field out from the others. */
export function isCalculated({ segment, typedField }: Draft, field: EntryField): boolean {
  if (segment === 'bolus') return field === 'rate';
  return (field === 'dose' || field === 'rate') && field !== typedField;
}
