import { byUrgency } from './alarmPolicy';
import { causeOf, type Cause } from './alarms';
import { keyedModule } from './channelKeys';
import type { FixKey, SoftKey } from './commands';
import { needsWeight, stepsOf, type Draft } from './draft';
import type { Module } from './module';
import { isDosed } from './program';
import { hasInfusion, type PumpState } from './pumpState';
import type { Slot } from './slots';

const FIX_FOR: Partial<Record<Cause, FixKey>> = {
  lineBlocked: 'checkLine',
  bagEmpty: 'replaceBag',
  syringeEmpty: 'replaceSyringe',
  air: 'clearAir',
  detached: 'acknowledge',
};

/** The soft key that fixes an alarm: the selected channel's, or else the most urgent one's. */
export function offeredFix(pump: PumpState): { key: FixKey; slot: Slot } | null {
  const fixes = byUrgency(pump.alarms).flatMap((alarm) => {
    const cause = causeOf(pump, alarm);
    const key = cause && FIX_FOR[cause];
    return key && alarm.slot ? [{ key, slot: alarm.slot }] : [];
  });
  return fixes.find((fix) => fix.slot === pump.selected) ?? fixes[0] ?? null;
}

/** A bolus and a secondary are always offered, so that a refusal can give its reason. */
function channelKeys(module: Module | null): SoftKey[] {
  const infusion = module?.infusion;
  if (!infusion) return [];
  const keys: SoftKey[] = [infusion.bolus ? 'stopBolus' : 'bolus', 'secondary', 'hold'];
  return infusion.run === 'running' ? keys : ['changeDrug', ...keys];
}

function figureKeys(draft: Draft): SoftKey[] {
  const { step, segment, typedField, drug } = draft;
  const keys: SoftKey[] = [];
  if (step === 'duration' || step === 'hold') {
    keys.push(draft.durationUnit === 'min' ? 'hours' : 'minutes');
  }
  const isDoseOrRate = step === 'dose' || step === 'rate';
  const isTimed = typedField === 'duration' && (step === 'vtbi' || step === 'duration');
  if (segment !== 'bolus' && (isDoseOrRate || isTimed)) {
    if (typedField !== 'dose' && isDosed(drug)) keys.push('dose');
    if (typedField !== 'rate') keys.push('rate');
  }
  if ((isDoseOrRate || step === 'review') && needsWeight(draft)) keys.push('changeWeight');
  if (segment !== 'bolus' && step === 'rate') keys.push('duration');
  return keys;
}

function draftKeys(draft: Draft, module: Module): SoftKey[] {
  const { step } = draft;
  if (draft.prompt) return ['no', 'yes'];
  const isFirst = stepsOf(draft, module)[0] === step;
  if (step === 'load' || step === 'syringeSize' || (isFirst && !module.infusion)) return [];
  const keys: SoftKey[] = ['back', ...figureKeys(draft)];
  if (step === 'review') keys.push('confirm');
  if (!draft.isTitration || !isFirst) return keys;
  if (draft.segment === 'secondary') return [...keys, 'stopSecondary'];
  return [...keys, ...channelKeys(module), 'volumeInfused'];
}

/** The soft keys of the page on the display, most used first, apart from an alarm's fix. */
export function pageKeys(pump: PumpState): SoftKey[] {
  const { draft, page } = pump;
  if (draft) return draftKeys(draft, pump.modules[draft.slot]);
  if (page === 'volumes') return ['back', 'clearVolumes'];
  if (page === 'careArea') return ['back'];
  if (!hasInfusion(pump)) return ['volumeInfused', 'careArea'];
  return ['volumeInfused', ...channelKeys(keyedModule(pump))];
}
