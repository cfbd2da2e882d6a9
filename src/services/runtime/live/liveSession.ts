import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CareArea } from '@/services/clinical/drugSchema';
import type { DeviceServices } from '@/services/ports';
import { isTyping } from '@/services/pump/pump';
import type { Refusal } from '@/services/pump/refusals';
import { isAmong } from '@/services/records/selection';
import type { Scenario } from '@/services/scenario/scenarioShape';
import type { SessionEvent } from '@/services/session/eventLog';
import {
  applyCommand,
  newPatient,
  newSession,
  startScenario,
  type Command,
} from '@/services/session/session';
import {
  sessionOn,
  unchanged,
  type Outcome,
  type SessionState,
} from '@/services/session/sessionState';

import type { Storage } from '../saving/storage';
import type { Recorder } from './recorder';
import { createSounds } from './sounds';
import { createTicker } from './ticker';

export interface Live {
  sessionId: string;
  state: SessionState;
  /** The events of a practice exercise, which are kept only here. Null outside practice. */
  practiceEvents: SessionEvent[] | null;
}

export interface LiveSession {
  store: StoreApi<Live>;
  dispatch(command: Command): Refusal | null;
  newPatient(): void;
  runScenario(scenario: Scenario): void;
  /** Starts an exercise, in place of any other. It is never stored or offered for resume. */
  startPractice(exercise: Scenario): void;
  endPractice(): void;
  resume(): void;
  /** Changes an idle pump's care area without logging it. */
  followCareArea(careArea: CareArea): void;
  /** Holds the alarm tone back. Unlike SILENCE, it changes no alarm and logs nothing. */
  hush(isHushed: boolean): void;
  stop(): void;
}

export function createLiveSession(
  device: DeviceServices,
  storage: Storage,
  recorder: Recorder,
  defaultCareArea: () => CareArea,
): LiveSession {
  const store = createStore<Live>(() => ({
    sessionId: device.secrets.randomId(),
    state: newSession(defaultCareArea()),
    practiceEvents: null,
  }));
  const sounds = createSounds(device);
  const ticker = createTicker(device.clock, catchUp, () => void storage.writer.flush());
  /** The class's pump, whose modules come back after practice. */
  let beforePractice: SessionState | null = null;

  function accept(outcome: Outcome, live = store.getState()): void {
    const { state, events } = outcome;
    if (live.practiceEvents && events.length > 0) {
      store.setState({ ...live, state, practiceEvents: [...live.practiceEvents, ...events] });
    } else {
      if (!live.practiceEvents) recorder.record(live.sessionId, outcome);
      store.setState({ ...live, state });
    }
    // A subscriber may have moved the session on since.
    const latest = store.getState().state;
    ticker.pace(latest);
    sounds.follow({ ...outcome, state: latest });
  }

  function apply(command: Command): Outcome {
    const { state } = store.getState();
    const outcome = applyCommand(state, command);
    if (outcome.state !== state) accept(outcome);
    return outcome;
  }

  function catchUp(): void {
    const realMs = ticker.takeElapsedMs();
    const { state } = store.getState();
    // A session's time starts with its first event, however long the app has stood open.
    if (realMs > 0 && state.lastSeq > 0) apply({ type: 'elapse', realMs });
  }

  function dispatch(command: Command): Refusal | null {
    const typing = isTyping(command);
    ticker.setTyping(typing);
    if (!typing) catchUp();
    const outcome = apply(command);
    sounds.answer(command, outcome);
    return outcome.refusal;
  }

  function begin(outcome: Outcome, live: Partial<Live> = {}): void {
    ticker.takeElapsedMs();
    const sessionId = device.secrets.randomId();
    accept(outcome, { sessionId, state: outcome.state, practiceEvents: null, ...live });
  }

  /** Closes the record, and returns the class's pump as it was left. */
  function end(): SessionState {
    const classPump = beforePractice;
    beforePractice = null;
    if (!classPump) dispatch({ type: 'endSession' });
    return classPump ?? store.getState().state;
  }

  function beginIdle(previous: SessionState): void {
    begin(unchanged(sessionOn(newPatient(previous, defaultCareArea()).state.pump, null)));
  }

  storage.onCommitted(({ deletedSessions }) => {
    const { sessionId, state, practiceEvents } = store.getState();
    const isRecorded = state.lastSeq > 0 && !practiceEvents;
    if (isRecorded && deletedSessions.some((ids) => isAmong(ids, sessionId))) beginIdle(state);
  });

  return {
    store,
    dispatch,
    newPatient: () => begin(newPatient(end(), defaultCareArea())),
    runScenario(scenario) {
      const started = startScenario(scenario);
      end();
      begin(started);
    },
    startPractice(exercise) {
      const started = startScenario(exercise);
      const classPump = end();
      // The class's session has ended, so there is nothing of it to resume.
      recorder.record(store.getState().sessionId, unchanged(newSession(defaultCareArea())));
      beforePractice = classPump;
      begin(started, { practiceEvents: [] });
    },
    endPractice() {
      if (beforePractice) beginIdle(end());
    },
    resume() {
      const checkpoint = recorder.takeOffer();
      if (!checkpoint) return;
      end();
      begin(unchanged(checkpoint.state), { sessionId: checkpoint.sessionId });
    },
    followCareArea(careArea) {
      const { state } = store.getState();
      accept(unchanged({ ...state, pump: { ...state.pump, careArea, weightKg: null } }));
    },
    hush: sounds.hush,
    stop() {
      ticker.stop();
      device.audio.stop();
    },
  };
}
