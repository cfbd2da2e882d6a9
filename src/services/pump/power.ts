import { MS_PER_MINUTE } from './clock';

export const POWER_SOURCES = ['mains', 'battery'] as const;
export type PowerSource = (typeof POWER_SOURCES)[number];

export interface PowerState {
  pluggedIn: boolean;
  outletDead: boolean;
  /** The pump time that the battery has left. It drains 1% a minute. */
  chargeMs: number;
}

export const BATTERY_RANGE_PCT = { min: 0, max: 100 };
export const LOW_BATTERY_MS = 10 * MS_PER_MINUTE;

export function chargeAt(batteryPct: number): number {
  return Math.round(batteryPct * MS_PER_MINUTE);
}

export function fullPower(): PowerState {
  return { pluggedIn: true, outletDead: false, chargeMs: chargeAt(100) };
}

export function powerSource(power: PowerState): PowerSource {
  return power.pluggedIn && !power.outletDead ? 'mains' : 'battery';
}

/** Rounded up, so that it reads 10% as the low alarm fires and 0% only when it is flat. */
export function batteryPct(power: PowerState): number {
  return Math.ceil(power.chargeMs / MS_PER_MINUTE);
}

export function batteryAlarmOf(power: PowerState): 'lowBattery' | 'batteryDepleted' | null {
  if (powerSource(power) === 'mains' || power.chargeMs > LOW_BATTERY_MS) return null;
  return power.chargeMs > 0 ? 'lowBattery' : 'batteryDepleted';
}

export function isDraining(power: PowerState): boolean {
  return powerSource(power) === 'battery' && power.chargeMs > 0;
}

export function msUntilBatteryAlarm(power: PowerState): number {
  if (!isDraining(power)) return Infinity;
  return power.chargeMs > LOW_BATTERY_MS ? power.chargeMs - LOW_BATTERY_MS : power.chargeMs;
}
