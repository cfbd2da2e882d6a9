import type { AlarmKind, InjectableAlarm } from './alarmPolicy';
import { endAlarms, hasAlarm, raiseAlarm } from './alarms';
import { realMsOf } from './clock';
import type { OcclusionSite, SilentFault } from './commands';
import { followProgram, refill } from './containers';
import { completeInfusion } from './delivery';
import { hasRunDry, type LinePlace, type OcclusionKind } from './line';
import { newSegment, type Module } from './module';
import { attachModule, detachModule } from './moduleActions';
import { LOW_BATTERY_MS, type PowerSource, type PowerState } from './power';
import type { PumpState } from './pumpState';
import { NOT_AVAILABLE, type Refusal } from './refusals';
import { HOOKS, type Slot } from './slots';
import { log, type Turn } from './turn';

const DOWNSTREAM_PLACE: Record<OcclusionSite, LinePlace> = {
  shutClamp: 'clamp',
  kink: 'lowerTubing',
  closedStopcock: 'stopcock',
  blockedCannula: 'cannula',
};

export function canOccludeAt(kind: string, site: OcclusionSite): boolean {
  return kind === 'occlusionDown' || (kind === 'occlusionUp' && site === 'kink');
}

export function switchPower(power: PowerState, source: PowerSource): void {
  power.pluggedIn = source === 'mains';
  if (source === 'mains') power.outletDead = false;
}

function occlude(
  pump: PumpState,
  { line }: Module,
  kind: OcclusionKind,
  site: OcclusionSite | null,
): void {
  const place = site && (kind === 'occlusionUp' ? 'upperTubing' : DOWNSTREAM_PLACE[site]);
  if (place === 'clamp') line.clampOpen = false;
  else if (!line.blockages.some((each) => each.kind === kind && each.place === place)) {
    line.blockages.push({ kind, place, sinceRealMs: realMsOf(pump.clock) });
  }
}

function attachedAt(pump: PumpState, slot: Slot | null): Module | null {
  return slot && pump.modules[slot].attached ? pump.modules[slot] : null;
}

/** Brings about the alarm's real cause, so that the learner fixes it in the usual way. */
export function injectAlarm(
  turn: Turn,
  slot: Slot | null,
  kind: InjectableAlarm,
  site: OcclusionSite | null,
): Refusal | void {
  const { pump } = turn;
  if (site && !canOccludeAt(kind, site)) return NOT_AVAILABLE;
  if (kind === 'lowBattery' || kind === 'batteryDepleted') {
    log(turn, null, { code: 'alarmInjected', kind, site });
    const lowCharge = Math.min(pump.power.chargeMs || LOW_BATTERY_MS, LOW_BATTERY_MS);
    switchPower(pump.power, 'battery');
    pump.power.chargeMs = kind === 'lowBattery' ? lowCharge : 0;
    return;
  }
  const module = attachedAt(pump, slot);
  if (!module) return { code: 'noModule' };
  log(turn, slot, { code: 'alarmInjected', kind, site });
  const { line, infusion } = module;
  if (kind === 'occlusionUp' || kind === 'occlusionDown') occlude(pump, module, kind, site);
  if (kind === 'air') line.air = true;
  if (kind === 'doorOpen') module.doorOpen = true;
  if (kind === 'moduleDetached') detachModule(turn, module);
  if (kind === 'complete' && infusion) completeInfusion(turn, module, infusion);
  if (kind === 'syringeEmpty') {
    for (const hook of HOOKS) line[hook] &&= { ...line[hook], remaining: 0 };
  }
  raiseAlarm(turn, slot, kind);
}

/** The instructor fixes the cause. An alarm that needs RESTART still needs it. */
export function clearCause(turn: Turn, slot: Slot | null, kind: AlarmKind): Refusal | void {
  const { pump } = turn;
  if (!hasAlarm(pump, slot, kind)) return { code: 'noAlarm' };
  log(turn, slot, { code: 'faultRemoved', kind });
  if (slot === null) return switchPower(pump.power, 'mains');
  const module = pump.modules[slot];
  const { line, infusion } = module;
  line.blockages = line.blockages.filter((blockage) => blockage.kind !== kind);
  if (kind === 'occlusionDown') line.clampOpen = true;
  if (kind === 'air') line.air = false;
  if (kind === 'doorOpen') module.doorOpen = false;
  if (kind === 'moduleDetached') attachModule(turn, module, module.type);
  if (kind === 'complete' && infusion) {
    infusion.primary = newSegment('primary', infusion.primary.program);
    infusion.complete = false;
    followProgram(module, infusion.primary, false);
  }
  const needsFluid = kind === 'occlusionUp' || kind === 'syringeEmpty' || kind === 'complete';
  if (needsFluid && hasRunDry(line)) refill(turn, module);
  if (kind === 'nearEnd' || kind === 'complete') endAlarms(turn, slot, kind);
}

export function setFault(turn: Turn, slot: Slot | null, fault: SilentFault): Refusal | void {
  const { pump } = turn;
  if (fault === 'deadOutlet') {
    pump.power.outletDead = true;
    return log(turn, null, { code: 'faultSet', fault });
  }
  const module = attachedAt(pump, slot);
  if (!module) return { code: 'noModule' };
  if (fault === 'shutSecondaryClamp' || fault === 'lowSecondary') {
    if (!module.line.secondary) return NOT_AVAILABLE;
    module.line[fault === 'lowSecondary' ? 'secondaryRaised' : 'secondaryClampOpen'] = false;
  } else {
    occlude(pump, module, 'occlusionDown', fault);
  }
  log(turn, slot, { code: 'faultSet', fault });
}
