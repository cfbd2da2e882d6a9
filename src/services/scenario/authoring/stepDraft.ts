import { canOccludeAt } from '@/services/pump/faults';
import type { Slot } from '@/services/pump/slots';
import { NO_TEXT } from '@/utils/bilingual';
import type { Unfinished } from '@/utils/unfinished';

import type { ScenarioModule, ScenarioStep } from '../scenarioShape';
import { hookOfEvent, needsModule, type StepEvent } from '../stepEvents';
import { fittedTo, newContainerDraft } from './containerDraft';

export type StepDraft = Unfinished<ScenarioStep>;
type Modules = readonly Pick<ScenarioModule, 'slot' | 'type' | 'attached'>[];

const USUAL_INTERVAL_SEC = 60;

export const BLANK_STEP: Omit<ScenarioStep, 'id'> = {
  waitFor: null,
  offsetSec: 0,
  moduleSlot: null,
  event: 'none',
  site: null,
  container: null,
  power: 'unchanged',
  batteryPct: null,
  clockSpeed: 'unchanged',
  orders: [],
  cue: NO_TEXT,
  learnerCue: NO_TEXT,
};

function inserted(steps: StepDraft[], index: number, step: StepDraft): StepDraft[] {
  return [...steps.slice(0, index), step, ...steps.slice(index)];
}

/** A new step comes a minute after the last one, or just ahead of it if that is the End. */
export function withNewStep(steps: StepDraft[], id: string): StepDraft[] {
  const last = steps.at(-1);
  if (!last) return [{ ...BLANK_STEP, id }];
  const { waitFor, offsetSec } = last;
  const step = { ...BLANK_STEP, id, waitFor, offsetSec };
  if (last.event === 'end') return inserted(steps, steps.length - 1, step);
  const later = typeof offsetSec === 'number' ? offsetSec + USUAL_INTERVAL_SEC : null;
  return [...steps, { ...step, offsetSec: later }];
}

export function withStepCopied(
  steps: StepDraft[],
  index: number,
  newId: () => string,
): StepDraft[] {
  const step = steps[index];
  if (!step) return steps;
  const orders = step.orders.map((order) => ({ ...order, id: newId() }));
  return inserted(steps, index + 1, { ...step, id: newId(), orders });
}

/** The step keeps its time: nothing is sorted or renumbered for the user. */
export function withStepMoved(steps: StepDraft[], from: number, to: number): StepDraft[] {
  const step = steps[from];
  if (!step || from === to) return steps;
  const others = steps.filter((each) => each !== step);
  return inserted(others, to, step);
}

/** A step that hangs something has a container, of the kind that its module takes. */
export function withSlot(step: StepDraft, moduleSlot: Slot | null, modules: Modules): StepDraft {
  if (!hookOfEvent(step.event)) return { ...step, moduleSlot, container: null };
  const type = modules.find((module) => module.slot === moduleSlot)?.type ?? 'pump';
  const container = fittedTo(step.container ?? newContainerDraft(type), type);
  return { ...step, moduleSlot, container };
}

/** Drops the details that the new event has no use for, and suggests a module if it needs one. */
export function withEvent(step: StepDraft, event: StepEvent, modules: Modules): StepDraft {
  const site = step.site && canOccludeAt(event, step.site) ? step.site : null;
  const likely = modules.find((module) => module.attached !== (event === 'attach')) ?? modules[0];
  const suggested = needsModule(event) ? likely?.slot : null;
  return withSlot({ ...step, event, site }, step.moduleSlot ?? suggested ?? null, modules);
}
