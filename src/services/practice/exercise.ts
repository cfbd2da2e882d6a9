import type { CareArea, Drug } from '@/services/clinical/drugSchema';
import type { Slot } from '@/services/pump/slots';
import type { Check } from '@/services/scenario/checkSchema';
import type { CountedEvent } from '@/services/scenario/learnerActions';
import type {
  Scenario,
  ScenarioContainer,
  ScenarioModule,
  ScenarioProgram,
  ScenarioStep,
} from '@/services/scenario/scenarioShape';
import { NO_TEXT } from '@/utils/bilingual';

import { answerTo, sensibleVtbi, type Brief } from './brief';
import { moduleTypeFor, syringeFor } from './entryUses';

/** Every exercise has one module. */
export const PRACTICE_SLOT: Slot = 'A';

export interface Exercise {
  brief: Brief;
  scenario: Scenario;
}

/** An order, and how its bedside differs from an idle pump with the right container hanging. */
export interface Plan {
  brief: Brief;
  module?: Partial<ScenarioModule>;
  /** Another entry that the bedside refers to. */
  otherEntry?: Drug | null;
  spares?: ScenarioContainer[];
  steps?: ScenarioStep[];
  checks?: Check[];
}

export function containerOf(entry: Drug): ScenarioContainer {
  return { drugId: entry.id, volumeMl: null, syringeSizeMl: syringeFor(entry) };
}

export function programOf(entry: Drug, figures: Partial<ScenarioProgram>): ScenarioProgram {
  return {
    drugId: entry.id,
    weightKg: null,
    rateMlH: null,
    doseValue: null,
    vtbiMl: entry.diluentMl,
    infusedMl: 0,
    syringeSizeMl: null,
    ...figures,
  };
}

export function never(event: CountedEvent): Check {
  return { kind: 'count', id: event, event, times: 0 };
}

function checksOf(brief: Brief): Check[] {
  const by = { after: 'end' } as const;
  if (brief.twist === 'unsafe') {
    return [{ kind: 'action', id: 'questioned', action: 'orderQuestioned', slot: null, by }];
  }
  const { segment } = brief.prescription;
  // A bolus can be typed in one way only, so its figures are given.
  const bolus = segment === 'bolus' ? answerTo(brief) : null;
  const vtbi = sensibleVtbi(brief);
  const set: Check = {
    kind: 'set',
    id: 'set',
    slot: PRACTICE_SLOT,
    segment,
    asOrdered: !bolus,
    doseValue: bolus?.dose?.value ?? null,
    rateMlH: bolus?.rateMlH ?? null,
    vtbiMinMl: vtbi?.min ?? null,
    vtbiMaxMl: vtbi?.max ?? null,
    // These three are held against the label and the wristband, so an equivalent entry is right.
    drugId: null,
    weightKg: null,
    syringeSizeMl: null,
    from: null,
    by,
  };
  return brief.skill === 'first' ? [set] : [set, never('orderQuestioned'), never('hardLimitBlock')];
}

export function exerciseOf(plan: Plan, careArea: CareArea): Exercise {
  const { brief, otherEntry, spares = [], steps = [], checks = [] } = plan;
  const { entry, patient, prescription, twist } = brief;
  const module: ScenarioModule = {
    slot: PRACTICE_SLOT,
    type: moduleTypeFor(entry),
    attached: true,
    hanging: containerOf(entry),
    programmed: null,
    secondary: null,
    ...plan.module,
  };
  const scenario: Scenario = {
    id: 'practice',
    name: { en: 'Practice', es: 'Práctica' },
    builtIn: false,
    updatedAt: 0,
    level: 'beginner',
    lengthMin: 2,
    objective: NO_TEXT,
    careArea,
    drugs: otherEntry ? [entry, otherEntry] : [entry],
    initialState: {
      patient,
      handover: NO_TEXT,
      orders: [{ id: 'order', prescription, figuresHidden: twist === 'byStep', text: NO_TEXT }],
      modules: [module],
      spares,
      power: 'mains',
      batteryPct: 100,
      outletDead: false,
      checkLineDelaySec: 0,
    },
    steps,
    checks: [...checksOf(brief), ...checks],
    questions: [],
    keyPoint: NO_TEXT,
  };
  return { brief, scenario };
}
