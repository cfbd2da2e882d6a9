import type { InjectableAlarm } from '@/services/pump/alarmPolicy';
import type { OcclusionSite } from '@/services/pump/commands';
import { BLANK_STEP } from '@/services/scenario/authoring/stepDraft';
import type { LearnerAction } from '@/services/scenario/learnerActions';

import { containerOf, never, PRACTICE_SLOT, programOf, type Plan } from '../exercise';
import { syringeFor } from '../entryUses';
import { ALARM_TWISTS, type AlarmTwist, type Twist } from '../skills';
import { drawDrip, pickAny, type Draw } from './draw';

interface AlarmDrill {
  alarm: InjectableAlarm;
  sites?: OcclusionSite[];
  /** What the learner must do, in this order. */
  actions: LearnerAction[];
}

export const DRILLS: Record<AlarmTwist, AlarmDrill> = {
  air: { alarm: 'air', actions: ['clampClosed', 'airCleared', 'clampOpened', 'restarted'] },
  door: { alarm: 'doorOpen', actions: ['doorClosed', 'restarted'] },
  clamp: { alarm: 'occlusionDown', sites: ['shutClamp'], actions: ['clampOpened', 'restarted'] },
  blocked: {
    alarm: 'occlusionDown',
    sites: ['kink', 'closedStopcock', 'blockedCannula'],
    actions: ['lineFixed', 'restarted'],
  },
  kink: { alarm: 'occlusionUp', sites: ['kink'], actions: ['lineFixed', 'restarted'] },
  dry: { alarm: 'occlusionUp', actions: ['containerHung', 'restarted'] },
  battery: { alarm: 'lowBattery', actions: ['mainsConnected'] },
};

const NEED_A_BAG: Twist[] = ['air', 'kink', 'dry'];

export function alarmTwistOf(twist: Twist): AlarmTwist | null {
  return ALARM_TWISTS.find((each) => each === twist) ?? null;
}

export function planAlarm(draw: Draw): Plan | null {
  const { entry, random } = draw;
  const twist = alarmTwistOf(draw.twist);
  const brief = drawDrip(draw);
  if (!twist || !brief || (syringeFor(entry) && NEED_A_BAG.includes(twist))) return null;
  const { alarm, sites = [], actions } = DRILLS[twist];
  const site = pickAny(sites, random);
  // An empty bag raises its alarm by itself.
  const isDry = twist === 'dry';
  return {
    brief,
    module: {
      hanging: { ...containerOf(entry), volumeMl: isDry ? 0 : null },
      programmed: programOf(entry, { doseValue: brief.prescription.dose }),
    },
    steps: isDry
      ? []
      : [{ ...BLANK_STEP, id: 'alarm', moduleSlot: PRACTICE_SLOT, event: alarm, site }],
    checks: [
      { kind: 'sequence', id: 'sequence', slot: PRACTICE_SLOT, alarm, actions },
      never('restartRefused'),
    ],
  };
}
