import { inRange } from '@/services/clinical/ranges';

import type { InstructorCommand, PumpCommand } from './commands';
import { fits, hang } from './containers';
import { clearCause, injectAlarm, setFault, switchPower } from './faults';
import { attachModule, detachModule } from './moduleActions';
import { BATTERY_RANGE_PCT, chargeAt } from './power';
import { NOT_AVAILABLE, type Refusal } from './refusals';
import { log, type Turn } from './turn';

const INSTRUCTOR_COMMANDS: Record<InstructorCommand['type'], true> = {
  injectAlarm: true,
  clearCause: true,
  setFault: true,
  setPower: true,
  setBattery: true,
  setSpeed: true,
  attach: true,
  detach: true,
  giveOrder: true,
  showCue: true,
  hang: true,
};

export function isInstructorCommand(command: PumpCommand): command is InstructorCommand {
  return command.type in INSTRUCTOR_COMMANDS;
}

export function applyInstructorCommand(turn: Turn, command: InstructorCommand): Refusal | void {
  const { modules, bedside, power, clock } = turn.pump;
  switch (command.type) {
    case 'injectAlarm':
      return injectAlarm(turn, command.slot, command.kind, command.site);
    case 'clearCause':
      return clearCause(turn, command.slot, command.kind);
    case 'setFault':
      return setFault(turn, command.slot, command.fault);
    case 'setPower':
      switchPower(power, command.source);
      return log(turn, null, { code: 'powerSet', source: command.source });
    case 'setBattery':
      if (!inRange(command.batteryPct, BATTERY_RANGE_PCT)) return NOT_AVAILABLE;
      power.chargeMs = chargeAt(command.batteryPct);
      return log(turn, null, { code: 'batterySet', batteryPct: command.batteryPct });
    case 'setSpeed':
      if (clock.speed === command.speed) return;
      clock.speed = command.speed;
      return log(turn, null, { code: 'speedSet', speed: command.speed });
    case 'attach':
      return attachModule(turn, modules[command.slot], command.moduleType);
    case 'detach':
      if (!modules[command.slot].attached) return { code: 'noModule' };
      return detachModule(turn, modules[command.slot]);
    case 'giveOrder':
      bedside.orders.push(command.order);
      return log(turn, null, { code: 'orderGiven', order: command.order });
    case 'showCue':
      bedside.cues.push(command.text);
      return log(turn, null, { code: 'cueShown', text: command.text });
    case 'hang': {
      const module = modules[command.slot];
      if (!fits(command.container, module.type, command.hook)) return { code: 'doesNotFit' };
      return hang(turn, module, command.hook, command.container);
    }
  }
}
