import type { Unfinished } from '@/utils/unfinished';

import type { AwaitedTrigger, Moment } from './checkSchema';

/** Text that is equal for equal triggers. Null is the start of the scenario. */
export function triggerKey(trigger: AwaitedTrigger | null): string {
  return trigger ? `${trigger.action} ${trigger.slot ?? 'any'}` : 'start';
}

/** Text that is equal for moments that count from the same thing. */
export function anchorKey(moment: Unfinished<Moment>): string {
  if (moment.after === 'step') return `step ${moment.stepId}`;
  return moment.after === 'action' ? triggerKey(moment) : moment.after;
}
