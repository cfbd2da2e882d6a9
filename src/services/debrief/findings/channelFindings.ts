import type { Mismatch } from '@/services/pump/mismatch';
import { SLOTS, type Slot } from '@/services/pump/slots';
import { shownMl, type Volume } from '@/services/pump/volume';
import { NO_TEXT } from '@/utils/bilingual';
import { groupBy, type Group } from '@/utils/groupBy';
import { sumOf } from '@/utils/sumOf';

import { activeProgram, flowingLabel, roleOf, standingAt } from '../flow';
import type { Run } from '../run';
import { missesSecondary, totalMs, type ChannelState } from '../stretches';
import { isSameQuantity, shownDoseOf, trueDose } from '../trueDose';
import type { Extent, Finding } from './finding';

/** One channel through one stretch in which its fluid flowed. */
interface Flowing {
  fromMs: number;
  toMs: number;
  channel: ChannelState;
  volume: Volume;
  next: ChannelState | undefined;
}

function flowingOn({ stretches }: Run, slot: Slot): Flowing[] {
  const all = stretches.map(({ fromMs, toMs, channels, volumes }, index) => ({
    fromMs,
    toMs,
    channel: channels[slot],
    volume: volumes[slot],
    next: stretches[index + 1]?.channels[slot],
  }));
  return all.filter(({ channel }) => channel.reading.flowMlH > 0);
}

function extentOf(spans: Group<Flowing>): Extent {
  const { by } = spans[0].channel;
  return {
    ms: totalMs(spans),
    planted: by === 'scenario' || by === 'instructor',
    open: !spans.at(-1)?.next,
  };
}

function placeOf([{ fromMs, channel }]: Group<Flowing>): Pick<Finding, 'atMs' | 'slots'> {
  return { atMs: fromMs, slots: [channel.slot] };
}

function volumeMlOf(spans: readonly Flowing[]): number {
  return shownMl(sumOf(spans, ({ volume }) => volume));
}

/** A mismatch that put the dose off an order is told with that dose, and not again here. */
function mismatchFindings(run: Run, flowing: readonly Flowing[], told: Set<string>): Finding[] {
  const isTold = ({ slot, share }: ChannelState, mismatch: Mismatch): boolean =>
    standingAt(share ?? 0) !== 'right' && told.has(JSON.stringify([slot, mismatch]));
  const untold = flowing.flatMap((span) =>
    span.channel.reading.mismatches
      .filter((mismatch) => !(mismatch.field === 'drug' && mismatch.against === 'order'))
      .filter((mismatch) => !isTold(span.channel, mismatch))
      .map((mismatch) => ({ ...span, mismatch })),
  );
  return groupBy(untold, ({ mismatch }) => mismatch).map((spans) => {
    const [{ channel, mismatch }] = spans;
    const dose = trueDose(run, channel);
    const shown = channel.reading.segment === 'primary' ? shownDoseOf(channel) : null;
    const misleads = shown && mismatch.field !== 'syringeSize' && !isSameQuantity(dose, shown);
    return {
      severity: misleads && !channel.order ? 'error' : 'risk',
      ...placeOf(spans),
      detail: { code: 'mismatch', mismatch, delivered: misleads ? dose : null, ...extentOf(spans) },
    };
  });
}

function wrongBagFindings(flowing: readonly Flowing[]): Finding[] {
  const astray = flowing.filter(({ channel }) => missesSecondary(channel));
  return groupBy(astray, ({ channel }) => activeProgram(channel.reading)?.drug?.id).map((spans) => {
    const { reading } = spans[0].channel;
    const next = spans.at(-1)?.next;
    return {
      severity: 'error',
      ...placeOf(spans),
      detail: {
        code: 'wrongBag',
        correctedAtMs: next?.reading.source === 'secondary' ? next.sinceMs : undefined,
        counted: activeProgram(reading)?.drug?.name ?? NO_TEXT,
        label: flowingLabel(reading),
        volumeMl: volumeMlOf(spans),
        ...extentOf(spans),
      },
    };
  });
}

/** What the learner ran with no order, in a run whose orders have figures. */
function unorderedFindings(run: Run, flowing: readonly Flowing[]): Finding[] {
  if (!run.scenario || run.courses.length === 0) return [];
  const unordered = flowing.filter(({ channel }) => !channel.order && roleOf(channel.reading));
  const alike = groupBy(unordered, ({ channel: { reading } }) => [
    roleOf(reading),
    flowingLabel(reading)?.name,
  ]);
  return alike
    .filter((spans) => !extentOf(spans).planted)
    .map((spans) => {
      const { reading } = spans[0].channel;
      const given = { label: flowingLabel(reading), volumeMl: volumeMlOf(spans) };
      return {
        severity: 'error',
        ...placeOf(spans),
        detail: { code: 'unordered', isBolus: reading.segment === 'bolus', ...given },
      };
    });
}

/** What was wrong on a channel, whatever was ordered. */
export function channelFindings(run: Run, aboutOrders: readonly Finding[]): Finding[] {
  const told = new Set(
    aboutOrders.flatMap(({ detail, slots }) =>
      detail.code === 'dose'
        ? slots.flatMap((slot) => detail.mismatches.map((each) => JSON.stringify([slot, each])))
        : [],
    ),
  );
  return SLOTS.flatMap((slot) => {
    const flowing = flowingOn(run, slot);
    return [
      ...mismatchFindings(run, flowing, told),
      ...wrongBagFindings(flowing),
      ...unorderedFindings(run, flowing),
    ];
  });
}
