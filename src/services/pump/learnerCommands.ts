import type { CareArea } from '@/services/clinical/drugSchema';

import { endAlarms, silence } from './alarms';
import { channelOff, keyedModule, pause, restart, resumeWith } from './channelKeys';
import type { HardKey, LearnerCommand } from './commands';
import { hangSpare } from './containers';
import { enter, typeKey } from './keypad';
import { fixLine, inspectLine, toggleClamp, toggleSecondaryHeight } from './lineActions';
import type { Module } from './module';
import { forgetProgram, releaseModule, toggleDoor } from './moduleActions';
import {
  cancel,
  chooseDrug,
  chooseSyringeSize,
  selectChannel,
  selectNextChannel,
} from './openDraft';
import { pressSoftKey } from './pressSoftKey';
import { hasInfusion } from './pumpState';
import type { Refusal } from './refusals';
import { startDraft } from './startDraft';
import { log, type Turn } from './turn';

function start(turn: Turn, module: Module): Refusal | void {
  const { draft } = turn.pump;
  if (draft?.step === 'ready') return startDraft(turn, draft);
  if (draft?.step === 'review') return { code: 'confirmFirst' };
  if (draft && (draft.touched || !draft.isTitration)) return { code: 'finishStep' };
  return resumeWith(turn, module, 'start');
}

const CHANNEL_KEYS = { start, pause, channelOff };

function pressKey(turn: Turn, key: HardKey): Refusal | void {
  switch (key) {
    case 'enter':
      return enter(turn);
    case 'cancel':
      return cancel(turn.pump);
    case 'channelSelect':
      return selectNextChannel(turn.pump);
    case 'silence':
      return silence(turn);
    case 'restart':
      return restart(turn);
    case 'start':
    case 'pause':
    case 'channelOff': {
      const module = keyedModule(turn.pump);
      return module ? CHANNEL_KEYS[key](turn, module) : { code: 'selectChannel' };
    }
    default:
      return typeKey(turn.pump, key);
  }
}

/** No program outlives the area whose limits it was checked against. */
function chooseCareArea(turn: Turn, careArea: CareArea): Refusal | void {
  const { pump } = turn;
  if (hasInfusion(pump)) return { code: 'stopFirst' };
  for (const module of Object.values(pump.modules)) {
    forgetProgram(module);
    if (!module.attached) endAlarms(turn, module.slot, 'moduleDetached');
  }
  Object.assign(pump, { careArea, weightKg: null, draft: null, page: 'home' });
  log(turn, null, { code: 'careAreaChanged', name: careArea.name });
}

export function applyLearnerCommand(turn: Turn, command: LearnerCommand): Refusal | void {
  const { modules, bedside, power, draft } = turn.pump;
  if ('slot' in command && !modules[command.slot].attached) return { code: 'noModule' };
  switch (command.type) {
    case 'key':
      return pressKey(turn, command.key);
    case 'softKey':
      return pressSoftKey(turn, command.key);
    case 'takeBackTyping':
      if (draft) Object.assign(draft, { entry: command.entry, touched: command.touched });
      return;
    case 'selectChannel':
      return selectChannel(turn.pump, command.slot);
    case 'chooseSyringeSize':
      return chooseSyringeSize(turn, command.sizeMl);
    case 'chooseDrug':
      return chooseDrug(turn, command.drug);
    case 'chooseCareArea':
      return chooseCareArea(turn, command.careArea);
    case 'toggleDoor':
      return toggleDoor(turn, modules[command.slot]);
    case 'releaseModule':
      return releaseModule(turn, modules[command.slot]);
    case 'toggleClamp':
      return toggleClamp(turn, modules[command.slot], command.hook);
    case 'toggleSecondaryHeight':
      return toggleSecondaryHeight(turn, modules[command.slot]);
    case 'hangSpare':
      return hangSpare(turn, modules[command.slot], command.hook, command.index);
    case 'inspectLine':
      return inspectLine(turn, command.place);
    case 'fixLine':
      return fixLine(turn, command.place);
    case 'toggleMains':
      power.pluggedIn = !power.pluggedIn;
      return log(turn, null, { code: power.pluggedIn ? 'mainsConnected' : 'mainsDisconnected' });
    case 'questionOrder':
      return log(turn, null, { code: 'orderQuestioned' });
    case 'closeTask':
      bedside.task = null;
      return;
    case 'readOrders':
      bedside.seen = { orders: bedside.orders.length, cues: bedside.cues.length };
      return;
  }
}
