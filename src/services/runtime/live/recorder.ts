import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ClockPort } from '@/services/ports';
import { isWorthResuming, type Checkpoint } from '@/services/records/checkpoint';
import { isAmong } from '@/services/records/selection';
import { applyCommand, type Command } from '@/services/session/session';
import type { Outcome } from '@/services/session/sessionState';

import type { Storage } from '../saving/storage';

/** Turns what happens in a session into its stored record, and keeps the one checkpoint. */
export interface Recorder {
  /** The session that a crash or a reload cut short, until it is resumed or left. */
  offer: StoreApi<{ checkpoint: Checkpoint | null }>;
  record(sessionId: string, outcome: Outcome): void;
  makeOffer(checkpoint: Checkpoint): void;
  /** Adds to the offered session's record without resuming it. */
  amendOffer(command: Command): void;
  takeOffer(): Checkpoint | null;
  declineOffer(): void;
}

export function createRecorder(storage: Storage, clock: ClockPort): Recorder {
  const { writer, touch } = storage;
  const offer = createStore<{ checkpoint: Checkpoint | null }>(() => ({ checkpoint: null }));
  let hasCheckpoint = false;

  function log(sessionId: string, { state, events }: Outcome, wallTime: number): void {
    if (events.length === 0) return;
    writer.addEvents(events.map((event) => ({ ...event, sessionId, wallTime })));
    const isFirst = events[0]?.seq === 1;
    if (isFirst) {
      writer.addSession({
        id: sessionId,
        startedAt: wallTime,
        scenarioId: state.run?.scenario.id ?? null,
        scenarioName: state.run?.scenario.name ?? null,
        label: '',
      });
    }
    // Readers hear of it once the session's state is set, since one of them may dispatch.
    void Promise.resolve().then(() => (isFirst ? touch('events', 'history') : touch('events')));
  }

  function keep(checkpoint: Checkpoint | null): void {
    if (checkpoint || hasCheckpoint) writer.setCheckpoint(checkpoint);
    hasCheckpoint = checkpoint !== null;
  }

  function takeOffer(): Checkpoint | null {
    const { checkpoint } = offer.getState();
    if (checkpoint) offer.setState({ checkpoint: null });
    return checkpoint;
  }

  function declineOffer(): void {
    const left = takeOffer();
    if (!left) return;
    // Its debrief then counts all that was delivered up to the moment that it was cut short.
    log(left.sessionId, applyCommand(left.state, { type: 'takeReadings' }), left.savedAt);
    keep(null);
  }

  storage.onCommitted(({ deletedSessions }) => {
    const offeredId = offer.getState().checkpoint?.sessionId;
    if (offeredId && deletedSessions.some((ids) => isAmong(ids, offeredId))) takeOffer();
  });

  return {
    offer,
    takeOffer,
    declineOffer,
    record(sessionId, outcome) {
      // A stray key loses nothing: the offer stands until another session logs something.
      if (outcome.events.length > 0) declineOffer();
      if (offer.getState().checkpoint) return;
      const { state } = outcome;
      const savedAt = clock.wallMs();
      log(sessionId, outcome, savedAt);
      keep(isWorthResuming(state) ? { sessionId, savedAt, state } : null);
    },
    makeOffer(checkpoint) {
      // Keys pressed before the database opened must not replace what is about to be offered.
      if (hasCheckpoint) writer.setCheckpoint(checkpoint);
      hasCheckpoint = true;
      offer.setState({ checkpoint });
    },
    amendOffer(command) {
      const offered = offer.getState().checkpoint;
      if (!offered) return;
      const outcome = applyCommand(offered.state, command);
      const checkpoint = { ...offered, state: outcome.state };
      log(offered.sessionId, outcome, clock.wallMs());
      keep(checkpoint);
      offer.setState({ checkpoint });
    },
  };
}
