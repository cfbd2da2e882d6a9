import { builtInCareAreas, builtInDrugs } from '@/services/clinical/builtInLibrary';
import { entryKeys, indexBy, nameKeys, pairUp } from '@/services/library/identity';
import type { Session } from '@/services/records/sessionSchema';
import type { Scenario } from '@/services/scenario/scenarioShape';

import {
  libraryChanges,
  writesFor,
  type MergeMode,
  type Reversible,
} from '../merge/libraryChanges';
import {
  compareById,
  isSame,
  type Comparison,
  type LibraryComparison,
  type LibraryContents,
  type StoredLibrary,
} from '../merge/libraryContents';
import type { Identity } from '../merge/newIdentities';
import type { ArchiveContents } from './envelope';

interface DeviceContents extends StoredLibrary {
  scenarios: readonly Scenario[];
}

export interface ArchiveComparison extends LibraryComparison {
  scenarios: Comparison<Scenario>;
  /** The file's default care area, by the id that it has on this device. */
  defaultCareAreaId: string | null;
}

/** Two tablets that imported the same sheet hold the same entries under different ids. */
function withStoredIds<Item extends Identity>(
  incoming: readonly Item[],
  stored: readonly Item[],
  keysOf: (item: Item) => string[],
): Item[] {
  const incomingIds = new Set(incoming.map(({ id }) => id));
  const storedIds = new Set(stored.map(({ id }) => id));
  const alike = indexBy(
    stored.filter(({ id }) => !incomingIds.has(id)),
    keysOf,
  );
  const unknown = incoming.filter(({ id }) => !storedIds.has(id));
  const pairs = pairUp(unknown, (item) => alike(keysOf(item)), [() => true]);
  return incoming.map((item) => {
    const twin = pairs.get(item);
    return twin ? { ...item, id: twin.id, builtIn: twin.builtIn } : item;
  });
}

/** The time of the last save is no difference between two scenarios. */
function compareScenarios(
  incoming: readonly Scenario[],
  stored: readonly Scenario[],
): Comparison<Scenario> {
  const comparison = compareById(incoming, stored);
  const differs = ({ before, after }: { before: Scenario; after: Scenario }): boolean =>
    !isSame(before, { ...after, updatedAt: before.updatedAt });
  const alike = comparison.changed.filter((pair) => !differs(pair)).map(({ before }) => before);
  return {
    ...comparison,
    changed: comparison.changed.filter(differs),
    unchanged: [...comparison.unchanged, ...alike],
  };
}

export function compareArchive(file: ArchiveContents, device: DeviceContents): ArchiveComparison {
  const careAreas = withStoredIds(file.careAreas, device.careAreas, ({ name }) => nameKeys(name));
  const areaIds = new Map(file.careAreas.map(({ id }, index) => [id, careAreas[index]?.id ?? id]));
  const placed = file.drugs.map((drug) => ({
    ...drug,
    careAreaId: areaIds.get(drug.careAreaId) ?? drug.careAreaId,
  }));
  const scenarios = file.scenarios.map((scenario) => ({ ...scenario, builtIn: false }));
  return {
    careAreas: compareById(careAreas, device.careAreas),
    drugs: compareById(withStoredIds(placed, device.drugs, entryKeys), device.drugs),
    scenarios: compareScenarios(scenarios, device.scenarios),
    defaultCareAreaId: areaIds.get(file.defaultCareAreaId ?? '') ?? null,
  };
}

/** A log only grows, so a session that has gone on since the backup is not changed by it. */
export function compareSessions(
  incoming: readonly Session[],
  stored: readonly Session[],
): Comparison<Session> {
  const counts = new Map(stored.map(({ id, eventCount }) => [id, eventCount]));
  const longest = incoming.map((session) => ({
    ...session,
    eventCount: Math.max(session.eventCount, counts.get(session.id) ?? 0),
  }));
  return compareById(longest, stored);
}

export function archiveChanges(
  comparison: ArchiveComparison,
  modes: { library: MergeMode; scenarios: MergeMode },
  defaultId: string,
): Reversible {
  const wantedId = modes.library === 'replace' ? comparison.defaultCareAreaId : null;
  const library = libraryChanges(comparison, modes.library, defaultId, wantedId ?? defaultId);
  const { apply, undo } = writesFor(comparison.scenarios, modes.scenarios);
  return {
    apply: { ...library.apply, scenarios: apply.save, deleteScenarios: apply.remove },
    undo: { ...library.undo, scenarios: undo.save, deleteScenarios: undo.remove },
  };
}

/** Whether the library is still as the first launch left it, so that replacing it loses no work. */
export function isAsShipped({ careAreas, drugs }: LibraryContents): boolean {
  return [compareById(builtInCareAreas(), careAreas), compareById(builtInDrugs(), drugs)].every(
    ({ added, changed, absent }) => added.length + changed.length + absent.length === 0,
  );
}
