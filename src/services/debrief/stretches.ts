import { ALARM_POLICY, type AlarmKind } from '@/services/pump/alarmPolicy';
import type { Patient, Prescription } from '@/services/pump/orderSchema';
import type { ChannelReading } from '@/services/pump/reading';
import { SLOTS, type SegmentKind, type Slot } from '@/services/pump/slots';
import { volumePerMs, type Volume } from '@/services/pump/volume';
import type { Actor, SessionEvent } from '@/services/session/eventLog';
import { sumOf } from '@/utils/sumOf';

import { flowingLabel, isFromWrongBag, roleOf, shareOf, trueWeightKg } from './flow';

export interface GivenOrder {
  prescription: Prescription;
  atMs: number;
  by: Actor;
}

/** A channel and its orders, from the event that last changed either. */
export interface ChannelState {
  slot: Slot;
  reading: ChannelReading;
  readAtMs: number;
  orders: Partial<Record<SegmentKind, GivenOrder>>;
  /** The order that its fluid answers to. */
  order: GivenOrder | null;
  /** The part of that order that it gives. Null with no order, or for another drug. */
  share: number | null;
  weightKg: number | null;
  /** Who last changed what flows, and when. */
  by: Actor;
  sinceMs: number;
  /** The alarm that last stopped it. */
  alarm: AlarmKind | null;
  detached: boolean;
}

/** A span of pump time in which no channel and no order changed. */
export interface Stretch {
  fromMs: number;
  toMs: number;
  channels: Record<Slot, ChannelState>;
  /** What reached the patient during it. */
  volumes: Record<Slot, Volume>;
}

const UNUSED: ChannelReading = {
  run: null,
  segment: null,
  programs: { bolus: null, secondary: null, primary: null },
  syringeSizeMl: null,
  labels: { primary: null, secondary: null },
  source: null,
  flowMlH: 0,
  mismatches: [],
  delivered: 0,
};

function bySlot<Value>(valueAt: (slot: Slot) => Value): Record<Slot, Value> {
  return { A: valueAt('A'), B: valueAt('B'), C: valueAt('C'), D: valueAt('D') };
}

function unusedChannel(slot: Slot): ChannelState {
  return {
    slot,
    reading: UNUSED,
    readAtMs: 0,
    orders: {},
    order: null,
    share: null,
    weightKg: null,
    by: 'pump',
    sinceMs: 0,
    alarm: null,
    detached: false,
  };
}

function flowKey(reading: ChannelReading): string {
  return JSON.stringify([reading.flowMlH, reading.segment, flowingLabel(reading)]);
}

/** What an event changes on a channel, if anything. */
function changeOf(channel: ChannelState, event: SessionEvent): Partial<ChannelState> | null {
  const { detail, moduleSlot, pumpMs, by } = event;
  if (moduleSlot !== null && moduleSlot !== channel.slot) return null;
  switch (detail.code) {
    case 'reading': {
      const isSameFlow = flowKey(detail.reading) === flowKey(channel.reading);
      const read = { reading: detail.reading, readAtMs: pumpMs };
      return isSameFlow ? read : { ...read, by, sinceMs: pumpMs };
    }
    case 'orderGiven': {
      const { prescription } = detail.order;
      if (!prescription?.slots.includes(channel.slot)) return null;
      const order = { prescription, atMs: pumpMs, by };
      return { orders: { ...channel.orders, [prescription.segment]: order } };
    }
    case 'alarmRaised':
      return ALARM_POLICY[detail.kind].delivery === 'goesOn' ? null : { alarm: detail.kind };
    case 'moduleDetached':
    case 'moduleAttached':
      return { detached: detail.code === 'moduleDetached' };
    default:
      return null;
  }
}

function againstOrder(channel: ChannelState, patient: Patient | null): ChannelState {
  const { reading, orders } = channel;
  const role = roleOf(reading);
  const order = (role && orders[role]) ?? null;
  const weightKg = trueWeightKg(reading, patient);
  const share = order && shareOf(reading, order.prescription, weightKg);
  return { ...channel, order, weightKg, share };
}

function deliveredAt({ reading, readAtMs }: ChannelState, pumpMs: number): Volume {
  return reading.delivered + volumePerMs(reading.flowMlH) * (pumpMs - readAtMs);
}

/** The events that open a scenario tell how things stood at handover. Its first step comes after. */
function setsTheScene({ by, detail }: SessionEvent): boolean {
  return detail.code === 'scenarioStarted' || (by === 'scenario' && detail.code !== 'stepApplied');
}

/**
 * Cuts a run at each change. A state that lasted no time is dropped, but for the first and the
 * last: what runs at handover, or when a scenario is stopped, counts as running.
 */
export function stretchesOf(events: readonly SessionEvent[], patient: Patient | null): Stretch[] {
  let latest = { fromMs: 0, channels: bySlot(unusedChannel) };
  const states = [latest];
  let isHandedOver = false;
  for (const event of events) {
    isHandedOver ||= !setsTheScene(event);
    for (const slot of SLOTS) {
      const change = changeOf(latest.channels[slot], event);
      if (!change) continue;
      const endsHandover = states.length === 1 && isHandedOver;
      if (event.pumpMs > latest.fromMs || endsHandover) {
        latest = { fromMs: event.pumpMs, channels: { ...latest.channels } };
        states.push(latest);
      }
      latest.channels[slot] = againstOrder({ ...latest.channels[slot], ...change }, patient);
    }
  }

  const end = { fromMs: events.at(-1)?.pumpMs ?? 0, channels: latest.channels };
  return states.map(({ fromMs, channels }, index) => {
    const next = states[index + 1] ?? end;
    const volumes = bySlot(
      (slot) => deliveredAt(next.channels[slot], next.fromMs) - deliveredAt(channels[slot], fromMs),
    );
    return { fromMs, toMs: next.fromMs, channels, volumes };
  });
}

/** Once the secondary bag has emptied by itself, the primary only flushes the line. */
export function missesSecondary({ reading, by }: ChannelState): boolean {
  return isFromWrongBag(reading) && by !== 'pump';
}

export function lengthMs({ fromMs, toMs }: { fromMs: number; toMs: number }): number {
  return toMs - fromMs;
}

export function totalMs(spans: readonly { fromMs: number; toMs: number }[]): number {
  return sumOf(spans, lengthMs);
}
