import type { Patient } from '@/services/pump/orderSchema';
import type { Scenario } from '@/services/scenario/scenarioShape';
import type { SessionEvent } from '@/services/session/eventLog';

import { alarmResponses, type AlarmResponse } from './alarmResponses';
import { coursesOf, type Course } from './courses';
import { skipsOf, type Skip } from './skips';
import { slipsOf, type Slip } from './slips';
import { hasCode, standingEvents } from './standingEvents';
import { stretchesOf, type Stretch } from './stretches';

/**
 * `completed`: the scenario ran its course. `skipped`: Next brought its End step. `stopped`: it
 * was stopped or replaced first. `open`: it is still going on, or the app closed in the middle.
 */
export type Ending = 'completed' | 'skipped' | 'stopped' | 'open';

/** What happened in a session, as one consistent timeline. Checks and findings read this. */
export interface Run {
  scenario: Scenario | null;
  patient: Patient | null;
  /** Those that were not rewound, up to the end of the scenario. */
  events: SessionEvent[];
  ending: Ending;
  /** Pump time. */
  endMs: number;
  stretches: Stretch[];
  courses: Course[];
  slips: Slip[];
  skips: Skip[];
  alarms: AlarmResponse[];
}

function endingOf(events: readonly SessionEvent[], scenario: Scenario | null): Ending {
  const code = events.at(-1)?.detail.code;
  if (code === 'scenarioEnded') {
    return events.filter(hasCode('stepApplied')).at(-1)?.detail.forced ? 'skipped' : 'completed';
  }
  if (code !== 'scenarioStopped' && code !== 'sessionEnded') return 'open';
  // A script with no End step ends when it is stopped.
  return scenario?.steps.some((step) => step.event === 'end') ? 'stopped' : 'completed';
}

export function readRun(log: readonly SessionEvent[]): Run {
  const standing = standingEvents(log);
  const last = standing.findIndex(hasCode('scenarioEnded', 'scenarioStopped', 'sessionEnded'));
  const events = last < 0 ? standing : standing.slice(0, last + 1);
  const scenario = events.find(hasCode('scenarioStarted'))?.detail.scenario ?? null;
  const patient = scenario?.initialState.patient ?? null;
  const stretches = stretchesOf(events, patient);
  return {
    scenario,
    patient,
    events,
    ending: endingOf(events, scenario),
    endMs: events.at(-1)?.pumpMs ?? 0,
    stretches,
    courses: coursesOf(stretches),
    slips: slipsOf(events),
    skips: skipsOf(events, scenario),
    alarms: alarmResponses(events),
  };
}
