import type { Hook } from '@/services/pump/slots';

import type { ScenarioStep } from './scenarioShape';

export type StepEvent = ScenarioStep['event'];

const UNIT_EVENTS: StepEvent[] = ['none', 'end', 'lowBattery', 'batteryDepleted', 'deadOutlet'];
const SECONDARY_EVENTS: StepEvent[] = ['hangSecondary', 'shutSecondaryClamp', 'lowSecondary'];

export function needsModule(event: StepEvent): boolean {
  return !UNIT_EVENTS.includes(event);
}

export function needsSecondary(event: StepEvent): boolean {
  return SECONDARY_EVENTS.includes(event);
}

/** Where the event hangs a container. Null if it hangs none. */
export function hookOfEvent(event: StepEvent): Hook | null {
  if (event === 'hang') return 'primary';
  return event === 'hangSecondary' ? 'secondary' : null;
}
