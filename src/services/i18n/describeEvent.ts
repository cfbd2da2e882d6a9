import type { Mismatch } from '@/services/pump/mismatch';
import type { ChannelReading } from '@/services/pump/reading';
import { shownMl } from '@/services/pump/volume';
import type { EventDetail, SessionEvent } from '@/services/session/eventLog';
import { joinFacts } from '@/utils/joinFacts';

import {
  breachInWords,
  containerInWords,
  labelInWords,
  orderInWords,
  programInWords,
} from './clinicalWords';
import { formatter } from './format';
import type { Locale } from './locale';
import { clinicalMessages } from './messages/clinical';
import { eventMessages } from './messages/events';
import { translator } from './translator';

/** What happened, and then its figures or text, if it has any. */
type EventWords = readonly [headline: string, particulars?: string];

/** The new figures, each with its old value where that changed. */
function titrationInWords(
  { from, program, typedVtbiMl }: Extract<EventDetail, { code: 'titrated' }>,
  locale: Locale,
): string {
  const t = translator(eventMessages, locale);
  const term = translator(clinicalMessages, locale);
  const format = formatter(locale);
  const figure = (field: 'weightKg' | 'doseValue' | 'rateMlH', unit: string): string | null => {
    const [before, after] = [from[field], program[field]];
    if (after === null) return null;
    const to = format.quantity(after, unit);
    const isComparable = field !== 'doseValue' || from.doseUnit === unit;
    if (before === null || before === after || !isComparable) return to;
    return t('titrated.change', { from: before, to });
  };
  return joinFacts([
    program.drug ? format.drug(program.drug) : term('basicInfusion'),
    figure('weightKg', 'kg'),
    figure('doseValue', program.doseUnit),
    figure('rateMlH', 'mL/h'),
    typedVtbiMl !== null && `${term('field.vtbi')} ${format.quantity(typedVtbiMl, 'mL')}`,
  ]);
}

/** `Wrong weight`, `the pump has 154 kg; the patient weighs 70 kg` */
export function mismatchWords(mismatch: Mismatch, locale: Locale): EventWords {
  const t = translator(eventMessages, locale);
  const format = formatter(locale);
  const headline = t(`mismatch.${mismatch.field}`);
  if (mismatch.field === 'drug') {
    const programmed = mismatch.programmed
      ? format.text(mismatch.programmed)
      : translator(clinicalMessages, locale)('basicInfusion');
    const actual = format.text(mismatch.actual);
    return [headline, t(`against.${mismatch.against}`, { programmed, actual })];
  }
  if (mismatch.field === 'concentration') {
    const programmed = format.drug(mismatch.programmed);
    return [headline, t('against.label', { programmed, actual: format.strength(mismatch.actual) })];
  }
  const { field, programmed, actual } = mismatch;
  return [headline, t(`against.${field}`, { programmed, actual })];
}

function readingWords(reading: ChannelReading, locale: Locale): EventWords {
  const t = translator(eventMessages, locale);
  const { quantity } = formatter(locale);
  const total = t('reading.total', { volume: quantity(shownMl(reading.delivered), 'mL') });
  if (reading.flowMlH === 0 || reading.source === null) return [t('reading.still'), total];
  return [
    t('reading.flowing', { rate: quantity(reading.flowMlH, 'mL/h') }),
    joinFacts([labelInWords(reading.labels[reading.source], locale), total]),
  ];
}

export function eventWords(detail: EventDetail, locale: Locale): EventWords {
  const t = translator(eventMessages, locale);
  const term = translator(clinicalMessages, locale);
  const { duration, quantity, text } = formatter(locale);
  switch (detail.code) {
    case 'programmed':
    case 'started':
    case 'secondaryStarted':
    case 'bolusStarted':
      return [t(detail.code), programInWords(detail.program, locale)];
    case 'titrated':
      return [
        t(detail.segment === 'secondary' ? 'titrated.secondary' : 'titrated'),
        titrationInWords(detail, locale),
      ];
    case 'secondaryEnded':
    case 'bolusEnded':
      return [
        t(detail.early ? `${detail.code}.early` : detail.code),
        t('ended.counted', { volume: quantity(detail.countedMl, 'mL') }),
      ];
    case 'holdStarted':
      return [t('holdStarted', { time: duration(detail.minutes * 60) })];
    case 'override':
    case 'hardLimitBlock':
      return [
        t(detail.code),
        joinFacts([
          text(detail.drugName),
          detail.segment !== 'primary' && term(`segment.${detail.segment}`),
          breachInWords(detail.breach, detail.code === 'override' ? 'soft' : 'hard', locale),
        ]),
      ];
    case 'labelMismatch':
      return mismatchWords(detail.mismatch, locale);
    case 'alarmRaised':
    case 'causeCleared':
    case 'alarmEnded':
    case 'faultRemoved':
      return [t(detail.code), term(`alarm.${detail.kind}`)];
    case 'alarmInjected':
      return [
        t('alarmInjected'),
        joinFacts([term(`alarm.${detail.kind}`), detail.site && term(`fault.${detail.site}`)]),
      ];
    case 'silenced': {
      const names = detail.alarms.map(({ slot, kind }) =>
        slot ? `${term(`alarm.${kind}`)} (${slot})` : term(`alarm.${kind}`),
      );
      return [t('silenced'), joinFacts(names)];
    }
    case 'restartRefused':
      return [t('restartRefused'), term(`cause.${detail.cause}`)];
    case 'lineInspected':
      return [
        t(detail.faultFound ? 'lineInspected.fault' : 'lineInspected.sound'),
        term(`place.${detail.place}`),
      ];
    case 'lineFixed':
      return [t('lineFixed'), joinFacts([detail.place && term(`place.${detail.place}`)])];
    case 'containerHung': {
      const volume = quantity(shownMl(detail.container.remaining), 'mL');
      return [
        t(`containerHung.${detail.hook}`),
        joinFacts([
          containerInWords(detail.container, locale),
          t('containerHung.left', { volume }),
        ]),
      ];
    }
    case 'volumesCleared':
      return [t('volumesCleared', { volume: quantity(detail.totalMl, 'mL') })];
    case 'careAreaChanged':
      return [t('careAreaChanged'), text(detail.name)];
    case 'faultSet':
      return [t('faultSet'), term(`fault.${detail.fault}`)];
    case 'powerSet':
      return [t(`powerSet.${detail.source}`)];
    case 'batterySet':
      return [t('batterySet', { level: detail.batteryPct })];
    case 'speedSet':
      return [t('speedSet', { speed: detail.speed })];
    case 'moduleAttached':
      return [t('moduleAttached'), term(`moduleType.${detail.moduleType}`)];
    case 'orderGiven':
      return [t('orderGiven'), orderInWords(detail.order, locale)];
    case 'cueShown':
      return [t('cueShown'), text(detail.text)];
    case 'reading':
      return readingWords(detail.reading, locale);
    case 'scenarioStarted':
      return [t('scenarioStarted'), text(detail.scenario.name)];
    case 'stepApplied': {
      const { forced, position, cue } = detail;
      return [t(forced ? 'stepApplied.forced' : 'stepApplied', { position }), text(cue)];
    }
    case 'rewound':
      return [t('rewound', { position: detail.position })];
    case 'marked':
      return [t('marked'), detail.note];
    case 'observed': {
      const rating = detail.met ? 'met' : 'notMet';
      return [t(`observed.${detail.met === null ? 'notRated' : rating}`), text(detail.text)];
    }
    default:
      return [t(detail.code)];
  }
}

/** One line, such as `Alarm raised: Air in line`. It names neither the channel nor the time. */
export function describeEvent({ detail }: Pick<SessionEvent, 'detail'>, locale: Locale): string {
  return eventWords(detail, locale).filter(Boolean).join(': ');
}
