import { ALARM_KINDS } from './alarmPolicy';
import { endAlarms, raiseAlarm } from './alarms';
import { askForSpare, replaceContainer } from './containers';
import { hasRunDry } from './line';
import { isRunning, newModule, type Module } from './module';
import { dropDraft, openProgram } from './openDraft';
import { NOT_AVAILABLE, type Refusal } from './refusals';
import type { ModuleType } from './slots';
import { log, type Turn } from './turn';

/** Opening and then closing the door loads the set or the syringe. */
export function toggleDoor(turn: Turn, module: Module): void {
  const { pump } = turn;
  const { slot } = module;
  module.doorOpen = !module.doorOpen;
  log(turn, slot, { code: module.doorOpen ? 'doorOpened' : 'doorClosed' });
  if (module.doorOpen) {
    if (isRunning(module)) raiseAlarm(turn, slot, 'doorOpen');
  } else {
    module.loaded = true;
    if (module.type === 'syringe' && hasRunDry(module.line)) replaceContainer(turn, module);
    askForSpare(pump, module, 'primary');
  }
  // Loading an idle module starts its program, unless the unit is busy with something else.
  const { draft } = pump;
  const awaitsLoading = draft?.slot === slot && draft.step === 'load';
  const isFree = !draft?.touched && !pump.alarms.some((alarm) => alarm.slot === slot);
  if (awaitsLoading || (isFree && !module.infusion)) openProgram(pump, module);
}

function takeOff(turn: Turn, module: Module): void {
  const { pump } = turn;
  module.attached = false;
  dropDraft(pump, module.slot);
  if (pump.selected === module.slot) pump.selected = null;
  if (pump.bedside.task?.slot === module.slot) pump.bedside.task = null;
  endAlarms(turn, module.slot, ...ALARM_KINDS);
}

/** The learner's release. The module's program goes with it. */
export function releaseModule(turn: Turn, module: Module): Refusal | void {
  if (isRunning(module)) return { code: 'stopFirst' };
  const { line } = module;
  log(turn, module.slot, { code: 'moduleReleased' });
  takeOff(turn, module);
  forgetProgram(module);
  module.loaded = false;
  line.air = false;
  line.blockages = [];
}

/** Drops a channel's program, and the containers that were there only because of it. */
export function forgetProgram(module: Module): void {
  const { line } = module;
  module.infusion = null;
  if (line.primary?.followsProgram) line.primary = null;
  if (line.secondary?.followsProgram) line.secondary = null;
}

/** The instructor's detach. The program is kept for when the module is attached again. */
export function detachModule(turn: Turn, module: Module): void {
  const { infusion, slot } = module;
  const wasRunning = isRunning(module);
  log(turn, slot, { code: 'moduleDetached' });
  takeOff(turn, module);
  if (wasRunning) raiseAlarm(turn, slot, 'moduleDetached');
  // Its alarms went with it, so a near end must be able to sound again.
  for (const segment of [infusion?.primary, infusion?.secondary]) {
    if (segment) segment.nearEndWarned = false;
  }
  if (infusion?.run === 'held') Object.assign(infusion, { run: 'paused', holdUntil: null });
}

export function attachModule(turn: Turn, module: Module, type: ModuleType): Refusal | void {
  if (module.attached) return NOT_AVAILABLE;
  const { slot, counted, delivered } = module;
  log(turn, slot, { code: 'moduleAttached', moduleType: type });
  if (type === module.type) {
    module.attached = true;
  } else {
    turn.pump.modules[slot] = { ...newModule(slot, type, true), counted, delivered };
    endAlarms(turn, slot, 'moduleDetached');
  }
}

export function acknowledgeDetach(turn: Turn, { slot }: Module): void {
  log(turn, slot, { code: 'detachAcknowledged' });
  endAlarms(turn, slot, 'moduleDetached');
}
