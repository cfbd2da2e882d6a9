import { sessionHeaderSchema } from '@/services/records/sessionSchema';
import { TYPE_OF_CODE, type EventLogEntry } from '@/services/session/eventLog';
import type { Command } from '@/services/session/session';

import type { Runtime } from '../runtime';
import type { SaveResult } from '../saving/storage';
import type { History } from './history';

export type Observation = Omit<Extract<Command, { type: 'observe' }>, 'type'>;

export interface HistoryEdits {
  renameSession(id: string, label: string): Promise<SaveResult>;
  /** Deleting the live session leaves the pump idle. */
  deleteSession(id: string): Promise<SaveResult>;
  eraseAll(): Promise<SaveResult>;
  /** Rates an observed check, in the live session or in a past one. */
  observe(sessionId: string, observation: Observation): Promise<SaveResult>;
}

export function createHistoryEdits(runtime: Runtime, history: History): HistoryEdits {
  const { storage, session, recorder, services } = runtime;

  function edit(task: () => Promise<SaveResult>): Promise<SaveResult> {
    return storage.inTurn(task).catch((error: unknown) => ({ saved: false, error }));
  }

  async function writeWaiting(): Promise<SaveResult> {
    await storage.writer.flush();
    if (storage.status.getState().writesFailing) throw new Error('The log could not be written');
    return { saved: true };
  }

  async function observePast(sessionId: string, observation: Observation): Promise<SaveResult> {
    await writeWaiting();
    const [last] = (await history.listEvents({ sessionId, newestFirst: true, limit: 1 })).items;
    if (!last) throw new Error('The session has no last event to follow');
    const event: EventLogEntry = {
      ...last,
      seq: last.seq + 1,
      wallTime: services.clock.wallMs(),
      by: 'instructor',
      type: TYPE_OF_CODE.observed,
      moduleSlot: null,
      detail: { code: 'observed', ...observation },
    };
    return storage.commit({ events: [event] });
  }

  async function observe(sessionId: string, observation: Observation): Promise<SaveResult> {
    const command: Command = { type: 'observe', ...observation };
    if (sessionId === session.store.getState().sessionId) {
      session.dispatch(command);
    } else if (sessionId === recorder.offer.getState().checkpoint?.sessionId) {
      recorder.amendOffer(command);
    } else {
      return observePast(sessionId, observation);
    }
    storage.touch('history');
    return writeWaiting();
  }

  return {
    observe: (sessionId, observation) => edit(() => observe(sessionId, observation)),
    deleteSession: (id) => edit(() => storage.commit({ deleteSessions: [id] })),
    eraseAll: () => edit(() => storage.commit({ deleteSessions: 'all' })),
    renameSession: (id, label) =>
      edit(async () => {
        await writeWaiting();
        const { value } = await history.getSession(id);
        const renamed = sessionHeaderSchema.parse({ ...value, label: label.trim() });
        return storage.commit({ sessions: [renamed] });
      }),
  };
}
