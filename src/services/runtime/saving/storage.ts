import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ClockPort, Persistence, StorageAccess } from '@/services/ports';
import type { Changes, Ids, Repository } from '@/services/records/repository';
import type { Settings } from '@/services/records/settingsSchema';
import { createQueue, type Queue } from '@/utils/queue';

import { createWriter, type Writer } from './writer';

export type SaveResult = { saved: true } | { saved: false; error: unknown };

/** Why nothing is being saved. */
export type StorageProblem = Exclude<StorageAccess, 'granted'> | 'newerVersion' | 'wontOpen';

export interface StorageStatus {
  /** The settings, the PIN among them, are known. Until then the stores hold defaults. */
  loaded: boolean;
  problem: StorageProblem | null;
  /** Events are waiting in memory after a failed write. */
  writesFailing: boolean;
  /** There was a checkpoint at start-up, and it could not be read. */
  resumeFailed: boolean;
  /** Null until the device has answered. */
  persistence: Persistence | null;
}

/** `events` changes with every event. `history` does only as sessions come, go or are amended. */
export type Topic = 'library' | 'scenarios' | 'history' | 'events';

/** What a transaction did that the stores in memory must follow. */
export interface Committed {
  topics: Set<Topic>;
  settings: Partial<Settings>;
  deletedSessions: Ids[];
}

export interface Storage {
  status: StoreApi<StorageStatus>;
  /** Each number goes up when what is stored under its topic changes. */
  revisions: StoreApi<Record<Topic, number>>;
  /** For reading. It resolves once start-up has settled what there is to read from. */
  repository: Promise<Repository>;
  writer: Writer;
  /** For an edit that reads before it writes, so that no other such edit comes between. */
  inTurn: Queue;
  touch(...topics: Topic[]): void;
  /** One transaction. A stream that throws rolls it back, and must not read while it runs. */
  commit(changes: Changes | (() => AsyncIterable<Changes>)): Promise<SaveResult>;
  onCommitted(follow: (committed: Committed) => Promise<void> | void): void;
}

function noteChanges(committed: Committed, changes: Changes): void {
  const { topics } = committed;
  if (changes.drugs ?? changes.deleteDrugs) topics.add('library');
  if (changes.careAreas ?? changes.deleteCareAreas) topics.add('library');
  if (changes.scenarios ?? changes.deleteScenarios) topics.add('scenarios');
  if (changes.sessions ?? changes.events ?? changes.deleteSessions) {
    topics.add('history').add('events');
  }
  if (changes.deleteSessions) committed.deletedSessions.push(changes.deleteSessions);
  Object.assign(committed.settings, changes.settings);
}

export function createStorage(repository: Promise<Repository>, clock: ClockPort): Storage {
  const status = createStore<StorageStatus>(() => ({
    loaded: false,
    problem: null,
    writesFailing: false,
    resumeFailed: false,
    persistence: null,
  }));
  const revisions = createStore(() => ({ library: 0, scenarios: 0, history: 0, events: 0 }));
  const followers: Parameters<Storage['onCommitted']>[0][] = [];
  const writer = createWriter(repository, clock, (writesFailing) => {
    if (writesFailing !== status.getState().writesFailing) status.setState({ writesFailing });
  });

  function touch(...topics: Topic[]): void {
    for (const topic of topics) revisions.setState((now) => ({ [topic]: now[topic] + 1 }));
  }

  return {
    status,
    revisions,
    repository,
    writer,
    inTurn: createQueue(),
    touch,
    onCommitted: (follow) => void followers.push(follow),
    async commit(changes) {
      const committed: Committed = { topics: new Set(), settings: {}, deletedSessions: [] };
      async function* noted(): AsyncGenerator<Changes> {
        for await (const part of typeof changes === 'function' ? changes() : [changes]) {
          noteChanges(committed, part);
          yield part;
        }
      }
      let following: (Promise<void> | void)[] = [];
      try {
        await writer.commit(noted(), () => {
          committed.deletedSessions.forEach(writer.forget);
          following = followers.map((follow) => follow(committed));
          touch(...committed.topics);
        });
      } catch (error) {
        return { saved: false, error };
      }
      if (status.getState().writesFailing) void writer.flush();
      // It is saved, even if reading it back fails.
      await Promise.allSettled(following);
      return { saved: true };
    },
  };
}
