import type { CheckOf } from '@/services/debrief/checks/checkResult';
import type { Locale } from '@/services/i18n/locale';
import type { Slot } from '@/services/pump/slots';
import type { Check, Moment } from '@/services/scenario/checkSchema';
import type { Scenario } from '@/services/scenario/scenarioShape';

import { capitalised, wordingIn } from './debriefWording';

export type CheckContext = Pick<Scenario, 'drugs' | 'steps'>;

/** Above this, a count of seconds stops meaning anything. */
const MOST_PLAIN_SECONDS = 300;

/** `84 s`, so that a time and its limit can be compared at a glance. */
export function secondsInWords(seconds: number, locale: Locale): string {
  const { format } = wordingIn(locale);
  return seconds > MOST_PLAIN_SECONDS ? format.duration(seconds) : format.quantity(seconds, 's');
}

function onSlot(what: string, slot: Slot | null, locale: Locale): string {
  return slot ? wordingIn(locale).checkText('onSlot', { what, slot }) : what;
}

/** What a moment counts from: `the order at step 2`. */
export function anchorInWords(moment: Moment, { steps }: CheckContext, locale: Locale): string {
  const t = wordingIn(locale).checkText;
  if (moment.after === 'action') return onSlot(t(`anchor.${moment.action}`), moment.slot, locale);
  if (moment.after !== 'step') return t(`anchor.${moment.after}`);
  const index = steps.findIndex(({ id }) => id === moment.stepId);
  return t(steps[index]?.orders.length ? 'anchor.order' : 'anchor.step', { position: index + 1 });
}

function delayOf(moment: Moment): number {
  return moment.after === 'end' ? 0 : moment.plusSec;
}

function whenInWords(
  { from = null, by }: { from?: Moment | null; by: Moment },
  context: CheckContext,
  locale: Locale,
): string {
  const { checkText: t, format } = wordingIn(locale);
  const partsOf = (moment: Moment): { anchor: string; time: string } => ({
    anchor: anchorInWords(moment, context, locale),
    time: format.duration(delayOf(moment)),
  });
  const whole = (moment: Moment): string =>
    delayOf(moment) > 0 ? t('after', partsOf(moment)) : partsOf(moment).anchor;

  if (!from) return delayOf(by) > 0 ? t('within', partsOf(by)) : t('by', { moment: whole(by) });
  const sharesAnchor = partsOf(from).anchor === partsOf(by).anchor;
  if (sharesAnchor && delayOf(from) === 0) return t('during', partsOf(by));
  return t('between', { from: sharesAnchor ? partsOf(from).time : whole(from), to: whole(by) });
}

function volumeRange(minMl: number | null, maxMl: number | null, locale: Locale): string {
  const { checkText: t, format } = wordingIn(locale);
  if (maxMl === null)
    return minMl === null ? '' : t('atLeast', { min: format.quantity(minMl, 'mL') });
  const max = format.quantity(maxMl, 'mL');
  if (minMl === null) return t('atMost', { max });
  return minMl === maxMl ? max : t('range', { min: minMl, max });
}

function setInWords(check: CheckOf<'set'>, context: CheckContext, locale: Locale): string {
  const { checkText: t, term, format } = wordingIn(locale);
  const { slot, segment, weightKg, doseValue, rateMlH, syringeSizeMl } = check;
  const drug = context.drugs.find(({ id }) => id === check.drugId);
  const doseUnit = segment === 'bolus' ? drug?.bolus?.unit : drug?.doseUnit;
  const vtbi = volumeRange(check.vtbiMinMl, check.vtbiMaxMl, locale);
  const dose = (value: number): string =>
    doseUnit ? format.quantity(value, doseUnit) : `${term('field.dose')} ${format.number(value)}`;
  const values = [
    drug && format.drug(drug),
    weightKg && format.quantity(weightKg, 'kg'),
    doseValue && dose(doseValue),
    rateMlH && format.quantity(rateMlH, 'mL/h'),
    vtbi && `${term('field.vtbi')} ${vtbi}`,
    syringeSizeMl && term('syringeOf', { size: syringeSizeMl }),
  ]
    .filter(Boolean)
    .join(', ');
  const runs = t(`set.${segment}`, { slot });
  const when = whenInWords(check, context, locale);
  return values ? t('setWith', { runs, values, when }) : `${runs} ${when}`;
}

/** What a check asks for, as one sentence with no full stop. */
export function describeCheck(check: Check, context: CheckContext, locale: Locale): string {
  const { checkText: t, term, action, format } = wordingIn(locale);
  switch (check.kind) {
    case 'set':
      return setInWords(check, context, locale);
    case 'setAsOrdered':
      return t('setAsOrdered');
    case 'action': {
      const what = onSlot(action(check.action), check.slot, locale);
      return capitalised(`${what} ${whenInWords(check, context, locale)}`);
    }
    case 'sequence': {
      const actions = check.actions.map((each) => action(each)).join(', ');
      return t('sequence', { alarm: term(`alarm.${check.alarm}`), slot: check.slot, actions });
    }
    case 'count': {
      const params = { event: action(check.event), count: check.times };
      return capitalised(t(check.times === 0 ? 'count.none' : 'count', params));
    }
    case 'gap':
    case 'excess':
      return t(check.maxSec === 0 ? `${check.kind}.never` : check.kind, {
        slots: check.slots.join(' + '),
        limit: secondsInWords(check.maxSec, locale),
      });
    case 'volume':
      return t(`volume.${check.source ?? 'all'}`, {
        volume: volumeRange(check.minMl, check.maxMl, locale),
        slot: check.slot,
        when: whenInWords(check, context, locale),
      });
    case 'observed':
      return format.text(check.text);
  }
}
