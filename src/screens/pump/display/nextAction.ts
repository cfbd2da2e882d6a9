import type { MessageKey } from '@/services/i18n/catalogue';
import type { nextActionMessages } from '@/services/i18n/messages/nextAction';
import { ALARM_POLICY, byUrgency, type Alarm } from '@/services/pump/alarmPolicy';
import { causeOf } from '@/services/pump/alarms';
import { keyedModule } from '@/services/pump/channelKeys';
import { standingVtbi, type Draft } from '@/services/pump/draft';
import type { Module } from '@/services/pump/module';
import { attachedModules, hasInfusion, type PumpState } from '@/services/pump/pumpState';
import type { Slot } from '@/services/pump/slots';
import { offeredFix } from '@/services/pump/softKeys';

type Action = MessageKey<typeof nextActionMessages>;

export interface NextAction {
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

function forAlarm(pump: PumpState, alarm: Alarm): Action {
  const cause = causeOf(pump, alarm);
  if (!cause) return ALARM_POLICY[alarm.kind].endedBy === 'start' ? 'resume' : 'restart';
  if (cause === 'needsMains' && pump.power.pluggedIn) return 'noMains';
  const isOpen = pump.draft?.isTitration && pump.draft.slot === alarm.slot;
  return cause === 'needsVtbi' && isOpen ? 'reachVtbi' : `fix.${cause}`;
}

/** The most urgent alarm, unless the soft key on offer fixes another channel's. */
function alarmInHand(pump: PumpState): Alarm | undefined {
  const alarms = byUrgency(pump.alarms);
  const fix = offeredFix(pump);
  return alarms.find((alarm) => alarm.slot === fix?.slot) ?? alarms[0];
}

/** What the learner is best told to do now. */
export function nextAction(pump: PumpState): NextAction {
  const { draft, page } = pump;
  const inDraft = draft && { action: forStep(draft, pump.modules[draft.slot]), slot: draft.slot };
  // Selecting a channel opens its titration, so an untouched one says nothing of what is wanted.
  if (inDraft && (draft.touched || !draft.isTitration)) return inDraft;
  if (page !== 'home') return { action: page, slot: null };

  const alarm = alarmInHand(pump);
  if (alarm) return { action: forAlarm(pump, alarm), slot: alarm.slot };
  const modules = attachedModules(pump);
  const stopped = modules.find((module) => module.infusion?.run === 'stopped');
  if (stopped) return { action: 'restart', slot: stopped.slot };
  const keyed = keyedModule(pump);
  if (keyed?.infusion && keyed.infusion.run !== 'running') {
    const needsVtbi = draft ? 'reachVtbi' : 'fix.needsVtbi';
    return { action: keyed.infusion.complete ? needsVtbi : 'resume', slot: keyed.slot };
  }
  if (inDraft) return inDraft;
  if (modules.length === 0) return { action: 'attachModule', slot: null };
  return { action: hasInfusion(pump) ? 'selectToChange' : 'selectChannel', slot: null };
}
