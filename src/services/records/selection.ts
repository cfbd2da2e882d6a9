import type { Drug } from '@/services/clinical/drugSchema';
import type { EventLogEntry } from '@/services/session/eventLog';
import { foldText, LANGUAGES, textIn, type Language } from '@/utils/bilingual';
import { compareText } from '@/utils/compareText';

import type {
  DrugFilter,
  DrugQuery,
  EventQuery,
  Ids,
  Page,
  SessionQuery,
  StoredRecord,
} from './repository';
import type { SessionHeader } from './sessionSchema';

// The repository's queries, for records that are held in memory.

export function isAmong(ids: Ids | undefined, id: string): boolean {
  return ids === 'all' || (ids?.includes(id) ?? false);
}

export function asStored(record: { id: string }): StoredRecord {
  return { id: record.id, json: JSON.stringify(record) };
}

export function storedByKey(values: object = {}): StoredRecord[] {
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([id, value]) => ({ id, json: JSON.stringify(value) }));
}

export function pageOf<Item>(items: Item[], { offset = 0, limit = Infinity }: Page): Item[] {
  return items.slice(offset, offset + limit);
}

export function drugSortKey(drug: Drug, language: Language): string {
  return foldText(textIn(drug.name, language));
}

export function filterDrugs(drugs: readonly Drug[], { careAreaId, search }: DrugFilter): Drug[] {
  const part = foldText(search ?? '');
  return drugs
    .filter((drug) => careAreaId === undefined || drug.careAreaId === careAreaId)
    .filter((drug) => !part || LANGUAGES.some((each) => drugSortKey(drug, each).includes(part)));
}

export interface NamedDrug {
  drug: Drug;
  sortKey: string;
}

export function namedDrugs(drugs: readonly Drug[], language: Language): NamedDrug[] {
  return drugs.map((drug) => ({ drug, sortKey: drugSortKey(drug, language) }));
}

export function byName(a: NamedDrug, b: NamedDrug): number {
  return compareText(a.sortKey, b.sortKey) || compareText(a.drug.id, b.drug.id);
}

export function selectDrugs(drugs: readonly Drug[], query: DrugQuery): Drug[] {
  const sorted = namedDrugs(filterDrugs(drugs, query), query.language).sort(byName);
  return pageOf(sorted, query).map(({ drug }) => drug);
}

export function selectSessions<Item extends SessionHeader>(
  sessions: readonly Item[],
  { fromMs = -Infinity, toMs = Infinity, limit }: SessionQuery,
): Item[] {
  return sessions
    .filter(({ startedAt }) => startedAt >= fromMs && startedAt < toMs)
    .sort((a, b) => b.startedAt - a.startedAt || compareText(b.id, a.id))
    .slice(0, limit);
}

export function selectEvents(
  events: readonly EventLogEntry[],
  { sessionId, types, afterSeq = 0, newestFirst, limit }: EventQuery,
): EventLogEntry[] {
  return events
    .filter((event) => event.sessionId === sessionId && (types?.includes(event.type) ?? true))
    .filter(({ seq }) => seq > afterSeq)
    .sort((a, b) => (newestFirst ? b.seq - a.seq : a.seq - b.seq))
    .slice(0, limit);
}
