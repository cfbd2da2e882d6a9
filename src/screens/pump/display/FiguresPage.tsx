import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { pumpColors } from '@/components/pump/pumpColors';
import type { Format } from '@/services/i18n/format';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { pumpMessages } from '@/services/i18n/messages/pump';
import { isEntryField, titratedSegment, type Draft } from '@/services/pump/draft';
import type { EntryField } from '@/services/pump/entry';
import type { Module } from '@/services/pump/module';
import type { Slot } from '@/services/pump/slots';
import { usePump } from '@/services/runtime/hooks';

import { fieldsOf, figuresOf, isCalculated, shownValue, typedFault } from './draftRows';
import { Figure, FigureRow, LiveNote, RowNote, useRowSizes, type RowSizes } from './FigureRow';
import { DrugTitle } from './PageTitle';

/** Null for the moment between a draft closing and its page leaving. */
function useDraft<Part>(derive: (draft: Draft, module: Module) => Part): Part | null {
  return usePump(useShallow(({ draft, modules }) => draft && derive(draft, modules[draft.slot])));
}

/** A draft's figures, from the weight to the review. */
export function FiguresPage({ slot }: { slot: Slot }): ReactElement | null {
  const t = useTranslator(pumpMessages);
  const term = useTranslator(clinicalMessages);
  const format = useFormat();
  const fields = useDraft(fieldsOf) ?? [];
  const step = useDraft((draft) => draft.step);
  const segment = useDraft((draft) => draft.segment);
  const sharesChannel = useDraft(
    ({ step: asked }, { infusion }) =>
      asked !== 'hold' && Boolean(infusion?.bolus ?? infusion?.secondary),
  );
  const drug = useDraft((draft) => draft.drug);
  const doseUnit = useDraft((draft, module) => figuresOf(draft, module).doseUnit);
  const timeUnit = useDraft((draft) => draft.durationUnit) ?? '';
  const units: Record<EntryField, string> = {
    weight: 'kg',
    dose: format.unit(doseUnit ?? ''),
    rate: 'mL/h',
    vtbi: 'mL',
    duration: step === 'duration' ? timeUnit : '',
    hold: timeUnit,
  };
  const isTyping = step !== null && isEntryField(step);
  const sizes = useRowSizes(
    fields.map((field) => units[field]),
    isTyping,
  );
  if (!segment) return null;

  const stage = isTyping ? undefined : t(step === 'review' ? 'review' : 'confirmed');
  return (
    <>
      <DrugTitle
        slot={slot}
        drug={drug}
        tag={segment === 'primary' && !sharesChannel ? stage : term(`segment.${segment}`)}
      />
      {fields.map((field) => (
        <FigureRow
          key={field}
          label={term(`field.${field}`)}
          note={
            field === 'vtbi' ? (
              !fields.includes('duration') && <RunTime />
            ) : (
              <FieldNote field={field} />
            )
          }
          unit={units[field]}
          active={field === step}
          sizes={sizes}
        >
          <DraftFigure field={field} active={field === step} sizes={sizes} />
        </FigureRow>
      ))}
    </>
  );
}

function RunTime(): ReactElement {
  const format = useFormat();
  return (
    <LiveNote
      read={({ draft, modules }) => {
        const seconds = draft && figuresOf(draft, modules[draft.slot]).durationSec;
        return seconds === null ? '' : format.duration(seconds);
      }}
    />
  );
}

/** What a titration would replace, which runs on until START. */
function runningValue(draft: Draft, module: Module, field: EntryField): number | null {
  const program = titratedSegment(draft, module)?.program;
  if (!program || field !== draft.typedField || field === 'duration') return null;
  return field === 'dose' ? program.doseValue : program.rateMlH;
}

function FieldNote({ field }: { field: EntryField }): ReactElement | null {
  const t = useTranslator(pumpMessages);
  const note = useDraft((draft, module) => {
    const limitedField = draft.segment === 'bolus' ? 'dose' : draft.typedField;
    if (draft.overridden && field === limitedField && field !== draft.step) return 'overridden';
    return isCalculated(draft, field) ? 'calculated' : runningValue(draft, module, field);
  });
  if (note === null) return null;
  if (typeof note === 'number') return <RowNote text={t('now', { value: note })} />;
  return <RowNote text={t(note)} caution={note === 'overridden'} />;
}

interface DraftFigureProps {
  field: EntryField;
  active: boolean;
  sizes: RowSizes;
}

function figureText(value: string | number, inSeconds: boolean, format: Format): string {
  if (typeof value === 'string') return format.typed(value);
  return inSeconds ? format.duration(value) : format.number(value);
}

function DraftFigure({ field, active, sizes }: DraftFigureProps): ReactElement {
  const format = useFormat();
  return (
    <Figure
      testID={`draft-${field}`}
      active={active}
      sizes={sizes}
      read={({ draft, modules }) => {
        const value = draft && shownValue(draft, modules[draft.slot], field);
        if (value === null || value === '') return { text: '–', color: pumpColors.displayQuiet };
        const isInvalid = active && draft !== null && typedFault(draft) !== null;
        return {
          text: figureText(value, field === 'duration' && !active, format),
          color: isInvalid ? pumpColors.caution : undefined,
        };
      }}
    />
  );
}
