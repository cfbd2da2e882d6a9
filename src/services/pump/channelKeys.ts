import { ALARM_KINDS, ALARM_POLICY, keysAwaitedOn, stopsDelivery } from './alarmPolicy';
import { endAlarms, hasAlarm, obstacleOn, type Cause } from './alarms';
import { MS_PER_MINUTE } from './clock';
import { hasRunDry } from './line';
import type { Module } from './module';
import { forgetProgram } from './moduleActions';
import { askForSyringeSize, dropDraft } from './openDraft';
import { attachedModules, selectedModule, type PumpState } from './pumpState';
import type { Refusal } from './refusals';
import { log, type Turn } from './turn';

const ENDED_BY_A_KEY = ALARM_KINDS.filter((kind) => ALARM_POLICY[kind].endedBy !== null);

/** The channel that PAUSE, CHANNEL OFF and START act on: the selected one, or the only one. */
export function keyedModule(pump: PumpState): Module | null {
  const [only, ...others] = attachedModules(pump);
  return selectedModule(pump) ?? (others.length === 0 ? (only ?? null) : null);
}

export function refuseRestart(turn: Turn, module: Module, cause: Cause): Refusal {
  log(turn, module.slot, { code: 'restartRefused', cause });
  return { code: 'stillWrong', cause };
}

/** Sets a channel running, once nothing is in its way. */
export function resume(turn: Turn, module: Module): void {
  const { infusion, slot } = module;
  if (infusion?.run !== 'running') log(turn, slot, { code: 'restarted' });
  endAlarms(turn, slot, ...ENDED_BY_A_KEY);
  if (!infusion) return;
  infusion.run = 'running';
  infusion.holdUntil = null;
}

/** RESTART, or START with nothing new to start: the program goes on as it was. */
export function resumeWith(turn: Turn, module: Module, key: 'start' | 'restart'): Refusal | void {
  const { pump } = turn;
  const { infusion, slot } = module;
  const endedBy = keysAwaitedOn(pump.alarms, slot);
  if (!infusion && endedBy.length === 0) return { code: 'notProgrammed' };
  const obstacle = obstacleOn(pump, module);
  if (obstacle) return refuseRestart(turn, module, obstacle);
  // KVO comes back after another alarm, but never runs without its own.
  const keepsVeinOpen = hasAlarm(pump, slot, 'complete') && !hasRunDry(module.line);
  if (infusion?.complete && (infusion.run === 'running' || !keepsVeinOpen)) {
    return refuseRestart(turn, module, 'needsVtbi');
  }
  if (infusion?.run === 'running') return { code: 'alreadyRunning' };
  if (endedBy.length > 0 && !endedBy.includes(key)) {
    return { code: key === 'start' ? 'pressRestart' : 'pressStart' };
  }
  if (askForSyringeSize(pump, module)) return { code: 'finishStep' };
  resume(turn, module);
  if (infusion) dropUntouchedDraft(pump, module);
}

/** RESTART acts on a channel that an alarm stopped, the selected one first, or on a paused one. */
export function moduleToRestart(pump: PumpState): Module | null {
  const keyed = keyedModule(pump);
  const isStopped = ({ slot, infusion }: Module): boolean =>
    infusion?.run === 'stopped' ||
    pump.alarms.some((alarm) => alarm.slot === slot && stopsDelivery(alarm));
  const stopped = attachedModules(pump).filter(isStopped);
  return (
    stopped.find(({ slot }) => slot === keyed?.slot) ??
    stopped.find((each) => obstacleOn(pump, each) === null) ??
    stopped[0] ??
    keyed
  );
}

export function restart(turn: Turn): Refusal | void {
  const module = moduleToRestart(turn.pump);
  return module ? resumeWith(turn, module, 'restart') : { code: 'selectChannel' };
}

/** Selecting a channel opens its titration, which a key meant for the channel closes again. */
function dropUntouchedDraft(pump: PumpState, module: Module): void {
  if (!pump.draft?.touched) dropDraft(pump, module.slot);
}

export function pause(turn: Turn, module: Module): Refusal | void {
  const { infusion, slot } = module;
  if (!infusion || infusion.run === 'paused') return { code: 'notRunning' };
  infusion.run = 'paused';
  infusion.holdUntil = null;
  log(turn, slot, { code: 'paused' });
  endAlarms(turn, slot, 'complete', 'holdEnded');
  dropUntouchedDraft(turn.pump, module);
}

export function startHold(turn: Turn, module: Module, minutes: number): Refusal | void {
  const { pump } = turn;
  const { infusion, slot } = module;
  if (!infusion) return { code: 'notProgrammed' };
  infusion.run = 'held';
  infusion.holdUntil = pump.clock.pumpMs + Math.round(minutes * MS_PER_MINUTE);
  log(turn, slot, { code: 'holdStarted', minutes });
  endAlarms(turn, slot, 'complete', 'holdEnded');
  pump.draft = null;
}

/** Ends the program and its alarms. The set stays loaded, and a fault in the line stays too. */
export function channelOff(turn: Turn, module: Module): Refusal | void {
  const { pump } = turn;
  const { slot } = module;
  const inUse = pump.draft?.slot === slot || pump.alarms.some((alarm) => alarm.slot === slot);
  if (!module.infusion && !inUse) return { code: 'alreadyOff' };
  forgetProgram(module);
  module.switchedOff = true;
  log(turn, slot, { code: 'channelOff' });
  endAlarms(turn, slot, ...ALARM_KINDS);
  dropDraft(pump, slot);
}
