import { MS_PER_SECOND } from '@/services/pump/clock';
import type { PumpEvent } from '@/services/pump/events';
import type { PumpState } from '@/services/pump/pumpState';
import type { Slot } from '@/services/pump/slots';

import { AWAITED_ACTIONS, type AwaitedAction } from './learnerActions';
import type { Scenario, ScenarioStep } from './scenarioShape';

interface FirstAction {
  action: AwaitedAction;
  slot: Slot | null;
  /** On the scenario clock. */
  atMs: number;
}

/** The world just before a step, for Previous. */
export interface Snapshot {
  pump: PumpState;
  clockMs: number;
  firstActions: FirstAction[];
  /** The sequence number of the last event before the step. */
  lastSeq: number;
}

export interface ScenarioRun {
  scenario: Scenario;
  /** `held` follows Previous: no step fires by itself until Next. */
  status: 'running' | 'held' | 'ended' | 'stopped';
  /** Runs with the pump clock, and Next moves it alone. */
  clockMs: number;
  firstActions: FirstAction[];
  /** One for each step applied so far. */
  snapshots: Snapshot[];
}

export function newRun(scenario: Scenario): ScenarioRun {
  return { scenario, status: 'running', clockMs: 0, firstActions: [], snapshots: [] };
}

export function isUnderWay(run: ScenarioRun | null): boolean {
  return run?.status === 'running' || run?.status === 'held';
}

export function currentStep(run: ScenarioRun): ScenarioStep | null {
  return run.scenario.steps[run.snapshots.length - 1] ?? null;
}

export function nextStep(run: ScenarioRun): ScenarioStep | null {
  return isUnderWay(run) ? (run.scenario.steps[run.snapshots.length] ?? null) : null;
}

export function canRewind(run: ScenarioRun): boolean {
  return run.status !== 'stopped' && run.snapshots.length > 0;
}

/** Scenario time until the next step is due. Infinity while it waits for the learner. */
export function msUntilNextStep(run: ScenarioRun): number {
  const step = nextStep(run);
  if (!step) return Infinity;
  const { waitFor, offsetSec } = step;
  const trigger = run.firstActions.find(
    ({ action, slot }) => action === waitFor?.action && slot === (waitFor.slot ?? slot),
  );
  const fromMs = waitFor ? (trigger?.atMs ?? Infinity) : 0;
  return Math.max(0, fromMs + offsetSec * MS_PER_SECOND - run.clockMs);
}

/** Notes the first time of each thing that a step may be waiting for. */
export function noteActions(run: ScenarioRun, events: readonly PumpEvent[]): ScenarioRun {
  return events.reduce((noted, { moduleSlot: slot, detail }) => {
    const action = AWAITED_ACTIONS.find((each) => each === detail.code);
    const { firstActions, clockMs } = noted;
    const isKnown = firstActions.some((first) => first.action === action && first.slot === slot);
    if (!action || isKnown) return noted;
    return { ...noted, firstActions: [...firstActions, { action, slot, atMs: clockMs }] };
  }, run);
}
