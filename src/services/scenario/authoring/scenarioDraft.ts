import { z } from 'zod';

import type { CareArea, Drug } from '@/services/clinical/drugSchema';
import { NO_TEXT } from '@/utils/bilingual';
import type { Unfinished } from '@/utils/unfinished';

import { scenarioShape, type Scenario } from '../scenarioShape';
import { fieldFaults, type Fault } from '../validation/fault';
import { scenarioFaults } from '../validation/scenarioFaults';
import { STANDARD_CHECKS } from './checkDraft';
import { drugCopiesFor } from './drugCopies';
import { idleModule } from './moduleDraft';

export type ScenarioDraft = Omit<Unfinished<Scenario>, 'careArea' | 'drugs'> &
  Pick<Scenario, 'careArea' | 'drugs'>;

/** Whether a person could have left this wrong in the form, as opposed to a broken structure. */
function isTypingIssue(issue: z.core.$ZodIssue): boolean {
  if (issue.path[0] === 'drugs' || issue.path[0] === 'careArea') return false;
  if (issue.code !== 'invalid_type') return ['too_small', 'too_big', 'custom'].includes(issue.code);
  const isTyped = issue.input === null || typeof issue.input === 'string';
  return issue.expected === 'int' || (issue.expected === 'number' && isTyped);
}

/** A stored draft has the whole structure of a scenario, whatever was typed into it. */
export const scenarioDraftSchema = z.custom<ScenarioDraft>((stored) => {
  const { error } = scenarioShape.safeParse(stored, { reportInput: true });
  return !error || error.issues.every(isTypingIssue);
});

/** It needs only a name to be valid. */
export function newScenario(id: string, careArea: CareArea): ScenarioDraft {
  return {
    id,
    name: NO_TEXT,
    builtIn: false,
    updatedAt: 0,
    level: 'beginner',
    lengthMin: 5,
    objective: NO_TEXT,
    careArea,
    drugs: [],
    initialState: {
      patient: null,
      handover: NO_TEXT,
      orders: [],
      modules: [idleModule('A')],
      spares: [],
      power: 'mains',
      batteryPct: 100,
      outletDead: false,
      checkLineDelaySec: 0,
    },
    steps: [],
    checks: STANDARD_CHECKS,
    questions: [],
    keyPoint: NO_TEXT,
  };
}

/**
 * The scenario to save, with its own copy of each library entry that it uses, or null and all that
 * is wrong with it. `cameWith` are the copies that it had when it was opened.
 */
export function readScenario(
  draft: ScenarioDraft,
  library: readonly Drug[],
  cameWith: readonly Drug[] = draft.drugs,
): { scenario: Scenario | null; faults: Fault[] } {
  const candidate = { ...draft, drugs: drugCopiesFor(draft, library, cameWith) };
  const { data, error } = scenarioShape.safeParse(candidate);
  const ofFields = fieldFaults(error);
  // Every unfinished number is among `ofFields`, and the rules pass over the parts that hold one.
  const faults = [...ofFields, ...scenarioFaults(data ?? (candidate as Scenario), ofFields)];
  return { scenario: data && faults.length === 0 ? data : null, faults };
}
