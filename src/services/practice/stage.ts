import { sourceOf } from '@/services/pump/line';
import type { PumpState } from '@/services/pump/pumpState';
import { trueFlow } from '@/services/pump/reading';
import type { EventCode, SessionEvent } from '@/services/session/eventLog';

import type { Brief } from './brief';
import { PRACTICE_SLOT } from './exercise';

/** `notFlowing`: the learner has finished at the keys, but has left a clamp shut. */
type Stage = 'working' | 'notFlowing' | 'answered';

const STARTS: EventCode[] = ['started', 'secondaryStarted', 'bolusStarted'];

function isStart({ detail }: SessionEvent, { prescription }: Brief): boolean {
  if (detail.code !== 'titrated') return STARTS.includes(detail.code);
  // Passing through the primary's pages is no answer to an order for a bolus or a secondary.
  return prescription.segment === 'primary' || detail.program.rateMlH !== detail.from.rateMlH;
}

/** How far the learner has got. It says nothing of whether they are right. */
export function stageOf(brief: Brief, pump: PumpState, events: readonly SessionEvent[]): Stage {
  if (events.some(({ detail }) => detail.code === 'orderQuestioned')) return 'answered';
  const module = pump.modules[PRACTICE_SLOT];
  if (brief.skill === 'alarms') {
    if (!module.infusion) return 'answered';
    if (pump.alarms.length > 0) return 'working';
  } else if (!events.some((event) => isStart(event, brief))) {
    return 'working';
  }
  if (module.infusion?.run !== 'running') return 'working';
  const isShutOff = module.infusion.secondary !== null && sourceOf(module.line) !== 'secondary';
  return trueFlow(module) > 0 && !isShutOff ? 'answered' : 'notFlowing';
}
