import type { DrugLabel } from '@/services/clinical/label';
import { needsRestart, type AlarmResponse } from '@/services/debrief/alarmResponses';
import type { Truths } from '@/services/debrief/truths';
import { prescribedDoseInWords } from '@/services/i18n/clinicalWords';
import type { Locale } from '@/services/i18n/locale';
import { MS_PER_SECOND } from '@/services/pump/clock';
import type { Mismatch } from '@/services/pump/mismatch';
import type { Patient } from '@/services/pump/orderSchema';
import { joinFacts } from '@/utils/joinFacts';

import { secondsInWords } from './checkWords';
import { nameOnLabel, wordingIn } from './debriefWording';

export interface Cell {
  /** Empty where the column has nothing to say. */
  text: string;
  differs: boolean;
}

export interface TableRow {
  head: string;
  note?: string;
  cells: Cell[];
}

export interface Table {
  caption: string;
  /** Over the rows' heads. */
  corner: string;
  columns: string[];
  rows: TableRow[];
}

function cell(text?: string | null | false, differs = false): Cell {
  return { text: text || '', differs: Boolean(text) && differs };
}

function drugRows(truths: Truths, locale: Locale): TableRow[] {
  const { pageText: t, term, format } = wordingIn(locale);
  const { ordered, hanging, program, delivered, mismatches } = truths;
  const strength = (label: DrugLabel | null): string | null =>
    label?.concentrationUnit ? format.strength(label) : null;
  const isOff = (field: Mismatch['field']): boolean => mismatches.some((m) => m.field === field);
  return [
    {
      head: t('drug'),
      cells: [
        cell(ordered && format.text(ordered.prescription.drugName)),
        cell(nameOnLabel(hanging, locale), ordered?.rateMlH === null),
        cell(
          program.drug ? nameOnLabel(program.drug, locale) : term('basicInfusion'),
          isOff('drug'),
        ),
        cell(nameOnLabel(delivered.label, locale), truths.isWrongDrug),
      ],
    },
    {
      head: t('strength'),
      cells: [
        cell(),
        cell(strength(hanging)),
        cell(strength(program.drug), isOff('concentration')),
        cell(),
      ],
    },
  ];
}

function figureRows(truths: Truths, patient: Patient | null, locale: Locale): TableRow[] {
  const { pageText: t, term, format, amount } = wordingIn(locale);
  const { ordered, program, delivered, mismatches, syringeSizeMl, isWrongDose } = truths;
  const figure = (value: number | null | undefined, unit: string, differs = false): Cell =>
    cell(typeof value === 'number' && format.quantity(value, unit), differs);
  const syringe = mismatches.find((mismatch) => mismatch.field === 'syringeSize');
  const trueSizeMl = typeof syringe?.actual === 'number' ? syringe.actual : syringeSizeMl;
  const prescription = ordered?.prescription;
  const isTypedAsOrdered =
    program.doseUnit === prescription?.unit && program.doseValue === prescription.dose;
  // A dose in mL/h is only the rate again.
  const orderedRate = prescription?.unit === 'mL/h' ? prescription.dose : ordered?.rateMlH;
  const given = delivered.dose && delivered.dose.unit !== 'mL/h' && amount(delivered.dose);
  const isTimed = prescription?.kind === 'timed';
  return [
    {
      head: t('syringe'),
      cells: [
        cell(),
        figure(trueSizeMl, 'mL'),
        figure(syringeSizeMl, 'mL', Boolean(syringe)),
        cell(),
      ],
    },
    {
      head: term('field.weight'),
      cells: [
        figure(program.weightKg && patient?.weightKg, 'kg'),
        cell(),
        figure(
          program.weightKg,
          'kg',
          mismatches.some(({ field }) => field === 'weight'),
        ),
        cell(),
      ],
    },
    {
      head: term('field.dose'),
      cells: [
        cell(
          prescription &&
            prescription.unit !== 'mL/h' &&
            prescribedDoseInWords(prescription, locale),
        ),
        cell(),
        figure(program.doseValue, program.doseUnit, isWrongDose && !isTypedAsOrdered),
        isTimed ? cell(given && t('inAll', { amount: given })) : cell(given, isWrongDose),
      ],
    },
    {
      head: term('field.rate'),
      cells: [
        figure(orderedRate, 'mL/h'),
        cell(),
        figure(program.rateMlH, 'mL/h', isWrongDose),
        figure(delivered.rateMlH, 'mL/h', isWrongDose && (isTimed || !given)),
      ],
    },
  ];
}

/** Ordered, hanging, programmed and delivered, side by side. A column with nothing in it is left out. */
export function truthsTable(truths: Truths, patient: Patient | null, locale: Locale): Table {
  const { pageText: t, term, clock } = wordingIn(locale);
  const rows = [...drugRows(truths, locale), ...figureRows(truths, patient, locale)].filter(
    ({ cells }) => cells.some(({ text }) => text),
  );
  const isUsed = (_: unknown, index: number): boolean =>
    rows.some(({ cells }) => cells[index]?.text);
  return {
    caption: t(truths.disagree ? 'truths.worst' : 'truths.last', { at: clock(truths.atMs) }),
    corner: term(`segment.${truths.segment}`),
    columns: [t('ordered'), t('hanging'), t('programmed'), t('delivered')].filter(isUsed),
    rows: rows.map((row) => ({ ...row, cells: row.cells.filter(isUsed) })),
  };
}

function alarmRow(alarm: AlarmResponse, locale: Locale): TableRow {
  const { pageText: t, term, format, clock } = wordingIn(locale);
  const { kind, slot, raised, looked, refusedRestarts } = alarm;
  const time = (ms: number | null): string =>
    ms === null ? t('alarms.never') : secondsInWords(Math.round(ms / MS_PER_SECOND), locale);
  const fixed = time(alarm.fixedAfterMs);
  const places = looked.map((place) => term(`place.${place}`)).join(', ');
  return {
    head: term(`alarm.${kind}`),
    note: joinFacts([
      clock(raised.pumpMs),
      slot && term('channel', { slot }),
      places && t('alarms.looked', { places }),
    ]),
    cells: [
      cell(alarm.silencedAfterMs === null ? t('alarms.notSilenced') : time(alarm.silencedAfterMs)),
      cell(
        kind !== 'holdEnded' &&
          (alarm.fixedForLearner ? t('alarms.byInstructor', { time: fixed }) : fixed),
      ),
      cell(needsRestart(kind) && time(alarm.restartedAfterMs)),
      cell((needsRestart(kind) || refusedRestarts > 0) && format.number(refusedRestarts)),
    ],
  };
}

export function alarmsTable(alarms: readonly AlarmResponse[], locale: Locale): Table {
  const t = wordingIn(locale).pageText;
  return {
    caption: t('alarms.description'),
    corner: t('alarms.alarm'),
    columns: [t('alarms.silence'), t('alarms.fix'), t('alarms.restart'), t('alarms.refused')],
    rows: alarms.map((alarm) => alarmRow(alarm, locale)),
  };
}
