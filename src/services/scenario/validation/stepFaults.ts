import { canOccludeAt } from '@/services/pump/faults';

import type { Scenario, ScenarioModule, ScenarioStep } from '../scenarioShape';
import { hookOfEvent, needsModule, needsSecondary } from '../stepEvents';
import { triggerKey } from '../triggerKeys';
import { fitFaults } from './containerFaults';
import { faultAt, faultIf, under, type Fault } from './fault';
import { contentFaults } from './moduleFaults';
import { moduleAt, slotFaults } from './references';
import { whyImpossible } from './waitFaults';

function isAttachedAfter(module: ScenarioModule, steps: ScenarioStep[]): boolean {
  return steps.reduce((attached, { moduleSlot, event }) => {
    if (moduleSlot !== module.slot) return attached;
    return event === 'attach' || (attached && event !== 'detach' && event !== 'moduleDetached');
  }, module.attached);
}

function eventFaults(scenario: Scenario, step: ScenarioStep, before: ScenarioStep[]): Fault[] {
  const { event, moduleSlot: slot } = step;
  if (slot === null) return faultIf(needsModule(event), 'moduleSlot', 'needsModule');
  const module = moduleAt(scenario, slot);
  if (!module) return slotFaults(scenario, 'moduleSlot', slot);
  if (needsSecondary(event) && module.type === 'syringe') {
    return faultAt('event', 'secondaryOnSyringe');
  }
  // A container can be hung ready for a module that is attached later.
  if (!needsModule(event) || hookOfEvent(event)) return [];
  const attached = isAttachedAfter(module, before);
  if (event === 'attach') return faultIf(attached, 'moduleSlot', { code: 'alreadyAttached', slot });
  return faultIf(!attached, 'moduleSlot', { code: 'notAttached', slot });
}

function hangFaults(scenario: Scenario, { event, moduleSlot, container }: ScenarioStep): Fault[] {
  const hook = hookOfEvent(event);
  if (!container) return faultIf(hook !== null, 'container', 'required');
  const module = moduleAt(scenario, moduleSlot);
  const misfit = module && hook ? fitFaults(container, module.type, 'primary') : [];
  return under(['container'], [...misfit, ...contentFaults(scenario, container)]);
}

export function stepFaults(scenario: Scenario, step: ScenarioStep, index: number): Fault[] {
  const { event, site, waitFor } = step;
  const before = scenario.steps.slice(0, index);
  if (before.some((each) => each.event === 'end')) return faultAt('event', 'afterEnd');
  const impossible = waitFor && whyImpossible(scenario, waitFor, before);
  return [
    ...(impossible ? faultAt('waitFor', impossible) : []),
    ...eventFaults(scenario, step, before),
    ...faultIf(site !== null && !canOccludeAt(event, site), 'site', 'siteDoesNotFit'),
    ...hangFaults(scenario, step),
  ];
}

/** Among the steps that count from the same moment, none is due before the one above it. */
export function offsetFaults(steps: readonly (readonly [number, ScenarioStep])[]): Fault[] {
  const latest = new Map<string, { index: number; offsetSec: number }>();
  return steps.flatMap(([index, { waitFor, offsetSec }]): Fault[] => {
    const trigger = triggerKey(waitFor);
    const above = latest.get(trigger);
    latest.set(trigger, { index, offsetSec });
    if (!above || above.offsetSec <= offsetSec) return [];
    return [
      { path: [above.index, 'offsetSec'], code: 'laterThanStep', position: index + 1 },
      { path: [index, 'offsetSec'], code: 'earlierThanStep', position: above.index + 1 },
    ];
  });
}
