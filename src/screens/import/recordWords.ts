import type { BolusRule, CareArea, Drug } from '@/services/clinical/drugSchema';
import { LIMIT_NAMES, type Limits } from '@/services/clinical/limits';
import { formatter } from '@/services/i18n/format';
import type { Locale } from '@/services/i18n/locale';
import { importMessages } from '@/services/i18n/messages/import';
import { columnMessages } from '@/services/i18n/messages/libraryColumns';
import { translator } from '@/services/i18n/translator';
import type { Session } from '@/services/records/sessionSchema';
import type { Scenario } from '@/services/scenario/scenarioShape';
import type { Bilingual } from '@/utils/bilingual';
import { joinFacts } from '@/utils/joinFacts';

/** A record as the preview lists it. */
export interface RecordWords {
  title: string;
  subtitle: string;
  /** What a change is shown in, as a label and its value. Null is no value. */
  facts: [label: string, value: string | null][];
}

function bothNames({ en, es }: Bilingual): string | null {
  return [en, es].filter(Boolean).join(' / ') || null;
}

function limitsInWords(limits: Limits, locale: Locale): string[] {
  const field = translator(columnMessages, locale);
  return LIMIT_NAMES.flatMap((name) => {
    const limit = limits[name];
    return limit === null ? [] : [`${field(`dose.${name}`)} ${formatter(locale).number(limit)}`];
  });
}

function bolusInWords(bolus: BolusRule, locale: Locale): string {
  const field = translator(columnMessages, locale);
  const { number, quantity, unit } = formatter(locale);
  const parts = [unit(bolus.unit), ...limitsInWords(bolus, locale)];
  if (bolus.cap) parts.push(`${field('bolusCap')} ${quantity(bolus.cap.amount, bolus.cap.unit)}`);
  if (bolus.shortestMin) parts.push(`${field('bolusShortest')} ${number(bolus.shortestMin)}`);
  return parts.join(' · ');
}

export function drugWords(drug: Drug, areaName: string, locale: Locale): RecordWords {
  const t = translator(importMessages, locale);
  const field = translator(columnMessages, locale);
  const format = formatter(locale);
  const limits = limitsInWords(drug, locale).join(' · ') || t('noLimits');
  const bolus = drug.bolus && bolusInWords(drug.bolus, locale);
  const lines = [`${areaName} · ${format.unit(drug.doseUnit)}`, limits];
  return {
    title: format.drug(drug),
    subtitle: (bolus ? [...lines, `${t('bolus')}: ${bolus}`] : lines).join('\n'),
    facts: [
      [t('name'), bothNames(drug.name)],
      [field('labelName'), bothNames(drug.labelName)],
      [field('careArea'), areaName],
      [field('concentration'), format.strength(drug)],
      [field('doseUnit'), format.unit(drug.doseUnit)],
      ...LIMIT_NAMES.map((name): RecordWords['facts'][number] => {
        const limit = drug[name];
        return [
          field(`dose.${name}`),
          limit === null ? null : format.quantity(limit, drug.doseUnit),
        ];
      }),
      [t('bolus'), bolus],
    ],
  };
}

export function careAreaWords(area: CareArea, locale: Locale): RecordWords {
  const field = translator(columnMessages, locale);
  const { number, text } = formatter(locale);
  return {
    title: text(area.name),
    subtitle: field('careArea'),
    facts: [
      [translator(importMessages, locale)('name'), bothNames(area.name)],
      [field('areaMaxWeight'), number(area.maxWeightKg)],
      [field('areaMaxRate'), number(area.maxRateMlH)],
    ],
  };
}

export function scenarioWords(scenario: Scenario, locale: Locale): RecordWords {
  const t = translator(importMessages, locale);
  const { dateTime, text } = formatter(locale);
  return {
    title: text(scenario.name),
    subtitle: t('scenarioNeeds', {
      area: text(scenario.careArea.name),
      count: scenario.drugs.length,
    }),
    facts: [
      [t('name'), bothNames(scenario.name)],
      [t('lastSaved'), dateTime(scenario.updatedAt)],
    ],
  };
}

export function sessionWords(session: Session, locale: Locale): RecordWords {
  const t = translator(importMessages, locale);
  const { dateTime, number, text } = formatter(locale);
  const parts = [t('session'), session.scenarioName && text(session.scenarioName), session.label];
  return {
    title: dateTime(session.startedAt),
    subtitle: joinFacts(parts),
    facts: [
      [t('name'), session.label || null],
      [t('events'), number(session.eventCount)],
    ],
  };
}

/** Each fact that differs, old and new. */
export function changesInWords(before: RecordWords, after: RecordWords, locale: Locale): string[] {
  const t = translator(importMessages, locale);
  return after.facts.flatMap(([field, value], index) => {
    const old = before.facts[index]?.[1] ?? null;
    if (old === value) return [];
    return [t('change', { field, before: old ?? t('noValue'), after: value ?? t('noValue') })];
  });
}
