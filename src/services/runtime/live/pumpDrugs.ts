import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Drug } from '@/services/clinical/drugSchema';
import { byName, namedDrugs, type NamedDrug } from '@/services/records/selection';
import type { Settings } from '@/services/records/settingsSchema';

import type { Library } from '../data/library';
import type { Storage } from '../saving/storage';
import type { Live } from './liveSession';

/** `drugs` is null while the care area's entries are being read. */
export type PumpDrugs = StoreApi<{ drugs: Drug[] | null }>;

/** The pump's drug list, by name. A scenario's own copies take the place of the library's. */
export function createPumpDrugs(
  live: StoreApi<Live>,
  library: Library,
  settings: StoreApi<Settings>,
  { revisions }: Storage,
): PumpDrugs {
  const store: PumpDrugs = createStore<{ drugs: Drug[] | null }>(() => ({ drugs: null }));
  /** Sorted already, so that starting a scenario costs little however large the library is. */
  const entriesByArea = new Map<string, NamedDrug[]>();
  let latestRead = 0;

  function publish(entries: NamedDrug[]): void {
    const { pump, run } = live.getState().state;
    const own = run?.scenario.drugs.filter((drug) => drug.careAreaId === pump.careArea.id) ?? [];
    const ownIds = new Set(own.map(({ id }) => id));
    const listed = entries
      .filter(({ drug }) => !ownIds.has(drug.id))
      .concat(namedDrugs(own, settings.getState().language));
    store.setState({ drugs: listed.sort(byName).map(({ drug }) => drug) });
  }

  async function refresh(): Promise<void> {
    const thisRead = ++latestRead;
    const careAreaId = live.getState().state.pump.careArea.id;
    const known = entriesByArea.get(careAreaId);
    if (known) return publish(known);
    store.setState({ drugs: null });
    // If the read fails, the pump still offers the scenario's entries and a Basic infusion.
    const listing = await library.allDrugs({ careAreaId }).catch(() => null);
    if (thisRead !== latestRead) return;
    const entries = namedDrugs(listing?.items ?? [], settings.getState().language).sort(byName);
    if (listing) entriesByArea.set(careAreaId, entries);
    publish(entries);
  }

  function readAgain(): void {
    entriesByArea.clear();
    void refresh();
  }

  live.subscribe(({ state: { pump, run } }, { state: before }) => {
    const isSameArea = pump.careArea.id === before.pump.careArea.id;
    if (!isSameArea || run?.scenario !== before.run?.scenario) void refresh();
  });
  settings.subscribe((now, before) => {
    if (now.language !== before.language) readAgain();
  });
  revisions.subscribe((now, before) => {
    if (now.library !== before.library) readAgain();
  });
  void refresh();
  return store;
}
