import type { MessageKey } from '@/services/i18n/catalogue';
import type { nextActionMessages } from '@/services/i18n/messages/nextAction';
import { byUrgency, keysAwaitedOn } from '@/services/pump/alarmPolicy';
import { causeOf, obstacleOn, type Cause } from '@/services/pump/alarms';
import { keyedModule, moduleToRestart } from '@/services/pump/channelKeys';
import { standingVtbi, type Draft } from '@/services/pump/draft';
import type { Module } from '@/services/pump/module';
import { attachedModules, hasInfusion, type PumpState } from '@/services/pump/pumpState';
import { moduleState } from '@/services/pump/reading';
import type { Slot } from '@/services/pump/slots';
import { offeredFix } from '@/services/pump/softKeys';

type Action = MessageKey<typeof nextActionMessages>;

interface NextAction {
  action: Action;
  slot: Slot | null;
}

function forStep(draft: Draft, module: Module): Action {
  const { step, entry } = draft;
  if (draft.prompt) return 'answer';
  if (step === 'load') return module.doorOpen ? `closeDoor.${module.type}` : 'openDoor';
  if (draft.isTitration && (step === 'dose' || step === 'rate')) return `new.${step}`;
  if (entry !== null) return step;
  const stands =
    (step === 'weight' && draft.weightKg !== null) ||
    (step === 'vtbi' && standingVtbi(draft, module) !== null) ||
    (step === 'duration' && draft.basis !== null);
  return stands ? 'keepOrType' : step;
}

function forCause(pump: PumpState, cause: Cause, slot: Slot | null): Action {
  if (cause === 'needsMains' && pump.power.pluggedIn) return 'noMains';
  const isOpen = pump.draft?.isTitration && pump.draft.slot === slot;
  return cause === 'needsVtbi' && isOpen ? 'reachVtbi' : `fix.${cause}`;
}

/** It names only a key that will work, and the channel that the key will act on. */
function forAlarms(pump: PumpState): NextAction | undefined {
  const stopped = moduleToRestart(pump);
  if (stopped && moduleState(pump, stopped.slot) === 'alarm' && !obstacleOn(pump, stopped)) {
    const { slot, infusion } = stopped;
    const endedBy = keysAwaitedOn(pump.alarms, slot);
    if (infusion?.complete) return { action: forCause(pump, 'needsVtbi', slot), slot };
    return { action: endedBy[0] === 'start' ? 'resume' : 'restart', slot };
  }
  const faults = byUrgency(pump.alarms).flatMap((alarm) => {
    const cause = causeOf(pump, alarm);
    return cause ? { action: forCause(pump, cause, alarm.slot), slot: alarm.slot } : [];
  });
  const fix = offeredFix(pump);
  return faults.find((fault) => fault.slot === fix?.slot) ?? faults[0];
}

/** What the learner is best told to do now. */
export function nextAction(pump: PumpState): NextAction {
  const { draft, page } = pump;
  const inDraft = draft && { action: forStep(draft, pump.modules[draft.slot]), slot: draft.slot };
  // Selecting a channel opens its titration, so an untouched one says nothing of what is wanted.
  if (inDraft && (draft.touched || !draft.isTitration)) return inDraft;
  if (page !== 'home') return { action: page, slot: null };

  const forAlarm = forAlarms(pump);
  if (forAlarm) return forAlarm;
  const keyed = keyedModule(pump);
  if (keyed?.infusion && keyed.infusion.run !== 'running') {
    const needsVtbi = draft ? 'reachVtbi' : 'fix.needsVtbi';
    return { action: keyed.infusion.complete ? needsVtbi : 'resume', slot: keyed.slot };
  }
  if (inDraft) return inDraft;
  // A tap on the module would open the primary, which is not what the display shows.
  if (keyed?.infusion?.bolus) return { action: 'stopBolus', slot: keyed.slot };
  if (keyed?.infusion?.secondary) return { action: 'changeSecondary', slot: keyed.slot };
  if (attachedModules(pump).length === 0) return { action: 'attachModule', slot: null };
  return { action: hasInfusion(pump) ? 'selectToChange' : 'selectChannel', slot: null };
}
