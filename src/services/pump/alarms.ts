import {
  alarmsOn,
  SILENCE_REAL_MS,
  stopsDelivery,
  type Alarm,
  type AlarmKind,
} from './alarmPolicy';
import { realMsOf } from './clock';
import { hasRunDry, isOccluded } from './line';
import { isRunning, type Module } from './module';
import { batteryAlarmOf } from './power';
import type { PumpState } from './pumpState';
import type { Refusal } from './refusals';
import type { Slot } from './slots';
import { log, type Turn } from './turn';

/** What is still wrong. */
export const CAUSES = [
  'lineBlocked',
  'bagEmpty',
  'syringeEmpty',
  'air',
  'doorOpen',
  'detached',
  'needsVtbi',
  'needsMains',
] as const;
export type Cause = (typeof CAUSES)[number];

export function causeOf(pump: PumpState, { slot, kind }: Alarm): Cause | null {
  if (slot === null) return 'needsMains';
  const { line, doorOpen, attached, type } = pump.modules[slot];
  const emptiness = type === 'syringe' ? 'syringeEmpty' : 'bagEmpty';
  const dry = hasRunDry(line) ? emptiness : null;
  switch (kind) {
    case 'occlusionUp':
      return isOccluded(line, kind) ? 'lineBlocked' : dry;
    case 'occlusionDown':
      return isOccluded(line, kind) ? 'lineBlocked' : null;
    case 'syringeEmpty':
      return dry;
    case 'air':
      return line.air ? 'air' : null;
    case 'doorOpen':
      return doorOpen ? 'doorOpen' : null;
    case 'moduleDetached':
      return attached ? null : 'detached';
    case 'nearEnd':
    case 'complete':
      return 'needsVtbi';
    default:
      return null;
  }
}

/** What keeps a channel from running now, if anything. */
export function obstacleOn(pump: PumpState, module: Module): Cause | null {
  const causes = alarmsOn(pump.alarms, module.slot)
    .filter(stopsDelivery)
    .map((alarm) => causeOf(pump, alarm));
  return causes.find(Boolean) ?? (module.doorOpen ? 'doorOpen' : null);
}

export function hasAlarm(pump: PumpState, slot: Slot | null, kind: AlarmKind): boolean {
  return pump.alarms.some((alarm) => alarm.slot === slot && alarm.kind === kind);
}

export function raiseAlarm(turn: Turn, slot: Slot | null, kind: AlarmKind): void {
  const { pump } = turn;
  const active = pump.alarms.find((alarm) => alarm.slot === slot && alarm.kind === kind);
  if (active && !active.causeCleared) return;
  // A fault that comes back before RESTART is a new alarm, and sounds as one.
  endAlarms(turn, slot, kind);
  const alarm: Alarm = { slot, kind, silencedUntil: null, causeCleared: false };
  pump.alarms.push(alarm);
  log(turn, slot, { code: 'alarmRaised', kind });
  if (!stopsDelivery(alarm)) return;
  for (const module of slot ? [pump.modules[slot]] : Object.values(pump.modules)) {
    if (isRunning(module)) module.infusion.run = 'stopped';
  }
}

export function endAlarms(turn: Turn, slot: Slot | null, ...kinds: AlarmKind[]): void {
  const { alarms } = turn.pump;
  for (const kind of kinds) {
    const index = alarms.findIndex((alarm) => alarm.slot === slot && alarm.kind === kind);
    if (index < 0) continue;
    alarms.splice(index, 1);
    log(turn, slot, { code: 'alarmEnded', kind });
  }
}

export function silence(turn: Turn): Refusal | void {
  const { alarms, clock } = turn.pump;
  if (alarms.length === 0) return { code: 'noAlarm' };
  for (const alarm of alarms) alarm.silencedUntil = realMsOf(clock) + SILENCE_REAL_MS;
  log(turn, null, { code: 'silenced', alarms: alarms.map(({ slot, kind }) => ({ slot, kind })) });
}

export function settleBattery(turn: Turn): void {
  const due = batteryAlarmOf(turn.pump.power);
  for (const kind of ['lowBattery', 'batteryDepleted'] as const) {
    if (kind === due) raiseAlarm(turn, null, kind);
    else endAlarms(turn, null, kind);
  }
}

/** Ends the silences that have run out, and records the causes that have been fixed. */
export function settleAlarms(turn: Turn): void {
  const { pump } = turn;
  for (const alarm of pump.alarms) {
    if (alarm.silencedUntil !== null && alarm.silencedUntil <= realMsOf(pump.clock)) {
      alarm.silencedUntil = null;
    }
    const cleared = causeOf(pump, alarm) === null;
    if (cleared && !alarm.causeCleared) {
      log(turn, alarm.slot, { code: 'causeCleared', kind: alarm.kind });
    }
    alarm.causeCleared = cleared;
  }
}
