import type { Slot } from './slots';

/** The kinds that an instructor or a scenario step can inject. */
export const INJECTABLE_ALARMS = [
  'occlusionUp',
  'occlusionDown',
  'air',
  'doorOpen',
  'nearEnd',
  'complete',
  'syringeEmpty',
  'moduleDetached',
  'lowBattery',
  'batteryDepleted',
] as const;
export const ALARM_KINDS = [...INJECTABLE_ALARMS, 'holdEnded'] as const;
export type InjectableAlarm = (typeof INJECTABLE_ALARMS)[number];
export type AlarmKind = (typeof ALARM_KINDS)[number];

/** Most urgent first. */
export const PRIORITIES = ['high', 'medium', 'low'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const SILENCE_REAL_MS = 120_000;

/** There is at most one alarm of a kind for each source. */
export interface Alarm {
  /** Null for the unit's own alarms, which are the battery's. */
  slot: Slot | null;
  kind: AlarmKind;
  /** On the real clock. */
  silencedUntil: number | null;
  causeCleared: boolean;
}

interface AlarmRule {
  priority: Priority;
  delivery: 'stops' | 'kvo' | 'goesOn';
  /** The key that ends the alarm once its cause is fixed. With none, fixing the cause ends it. */
  endedBy: 'restart' | 'start' | null;
}

export const ALARM_POLICY: Record<AlarmKind, AlarmRule> = {
  occlusionUp: { priority: 'high', delivery: 'stops', endedBy: 'restart' },
  occlusionDown: { priority: 'high', delivery: 'stops', endedBy: 'restart' },
  air: { priority: 'high', delivery: 'stops', endedBy: 'restart' },
  doorOpen: { priority: 'medium', delivery: 'stops', endedBy: 'restart' },
  nearEnd: { priority: 'low', delivery: 'goesOn', endedBy: null },
  complete: { priority: 'high', delivery: 'kvo', endedBy: null },
  syringeEmpty: { priority: 'high', delivery: 'stops', endedBy: 'start' },
  moduleDetached: { priority: 'high', delivery: 'stops', endedBy: 'restart' },
  lowBattery: { priority: 'medium', delivery: 'goesOn', endedBy: null },
  batteryDepleted: { priority: 'high', delivery: 'stops', endedBy: null },
  holdEnded: { priority: 'medium', delivery: 'stops', endedBy: 'restart' },
};

export function stopsDelivery(alarm: Alarm): boolean {
  return ALARM_POLICY[alarm.kind].delivery === 'stops';
}

/** Highest priority first, and the older one first within a priority. */
export function byUrgency(alarms: readonly Alarm[]): Alarm[] {
  return PRIORITIES.flatMap((priority) =>
    alarms.filter((alarm) => ALARM_POLICY[alarm.kind].priority === priority),
  );
}

/** The alarms that bear on a channel, most urgent first: its own and the unit's. */
export function alarmsOn(alarms: readonly Alarm[], slot: Slot): Alarm[] {
  return byUrgency(alarms.filter((alarm) => alarm.slot === slot || alarm.slot === null));
}

/** The keys that a channel's alarms are waiting for, the most urgent one's first. */
export function keysAwaitedOn(alarms: readonly Alarm[], slot: Slot): ('restart' | 'start')[] {
  return alarmsOn(alarms, slot).flatMap((alarm) => ALARM_POLICY[alarm.kind].endedBy ?? []);
}

/** The tone to play: that of the highest priority that is not silenced. */
export function soundingPriority(alarms: readonly Alarm[]): Priority | null {
  const loudest = byUrgency(alarms).find((alarm) => alarm.silencedUntil === null);
  return loudest ? ALARM_POLICY[loudest.kind].priority : null;
}
