import type { CareArea, Drug } from '@/services/clinical/drugSchema';
import type { Scenario } from '@/services/scenario/scenarioShape';
import type { EventLogEntry, EventType } from '@/services/session/eventLog';
import type { Language } from '@/utils/bilingual';

import type { Checkpoint } from './checkpoint';
import type { SessionHeader } from './sessionSchema';
import type { Settings } from './settingsSchema';

/** A record as it is stored. Its schema is applied by the reader, so a bad one can be reported. */
export interface StoredRecord {
  id: string;
  json: string;
}

export interface StoredSession extends StoredRecord {
  eventCount: number;
}

export type Ids = readonly string[] | 'all';

/** Deletions are applied first. Saving a record replaces the one with its id. */
export interface Changes {
  deleteDrugs?: Ids;
  /** Their drugs go with them. */
  deleteCareAreas?: Ids;
  deleteScenarios?: Ids;
  /** Their events and their checkpoint go with them. */
  deleteSessions?: Ids;
  deleteDocuments?: readonly string[];
  careAreas?: readonly CareArea[];
  drugs?: readonly Drug[];
  scenarios?: readonly Scenario[];
  sessions?: readonly SessionHeader[];
  /** The log is never rewritten: an event whose session and number are taken is left out. */
  events?: readonly EventLogEntry[];
  settings?: Partial<Settings>;
  documents?: Record<string, unknown>;
  /** Null removes it. */
  checkpoint?: Checkpoint | null;
}

export type ChangeStream = Iterable<Changes> | AsyncIterable<Changes>;

export interface Page {
  offset?: number;
  limit?: number;
}

export interface DrugFilter {
  careAreaId?: string;
  /** Part of the name in either language, whatever its case and accents. */
  search?: string;
}

export interface DrugQuery extends DrugFilter, Page {
  /** The language whose names give the order. */
  language: Language;
}

export interface SessionQuery {
  /** On `startedAt`: `fromMs` is included and `toMs` is not. */
  fromMs?: number;
  toMs?: number;
  limit?: number;
}

export interface EventQuery {
  sessionId: string;
  types?: readonly EventType[];
  afterSeq?: number;
  newestFirst?: boolean;
  limit?: number;
}

/** A document that stands from a deletion of history until its scrub, so a crash cannot skip it. */
export const SCRUB_OWED = 'scrubOwed';

/** Every call rejects when the storage fails it. */
export interface Repository {
  /** One transaction: all of it is stored or none. The stream must not call the repository. */
  commit(changes: ChangeStream): Promise<void>;
  /** Removes the last traces of deleted sessions. It can take seconds. */
  scrub(): Promise<void>;
  listCareAreas(): Promise<StoredRecord[]>;
  listDrugs(query: DrugQuery): Promise<StoredRecord[]>;
  countDrugs(filter: DrugFilter): Promise<number>;
  getDrug(id: string): Promise<StoredRecord | null>;
  /** Last changed first. */
  listScenarios(page: Page): Promise<StoredRecord[]>;
  listScenarioSummaries(page: Page): Promise<StoredRecord[]>;
  getScenario(id: string): Promise<StoredRecord | null>;
  /** Newest first. */
  listSessions(query: SessionQuery): Promise<StoredSession[]>;
  getSession(id: string): Promise<StoredSession | null>;
  /** An event's id is its sequence number. */
  listEvents(query: EventQuery): Promise<StoredRecord[]>;
  /** One record for each setting that has been set. */
  listSettings(): Promise<StoredRecord[]>;
  getDocument(key: string): Promise<StoredRecord | null>;
  getCheckpoint(): Promise<StoredRecord | null>;
}

/** Rejects if the database will not open. Neither that nor `newerVersion` changes what is stored. */
export type OpenRepository = () => Promise<Repository | 'newerVersion'>;
