import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Drug } from '@/services/clinical/drugSchema';
import { selectDrugs } from '@/services/records/selection';
import type { Settings } from '@/services/records/settingsSchema';

import type { Library } from './library';
import type { Live } from './liveSession';
import type { Storage } from './storage';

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
  let entries: Drug[] | null = null;
  let latestRead = 0;

  function publish(): void {
    if (!entries) return store.setState({ drugs: null });
    const { pump, run } = live.getState().state;
    const own = run?.scenario.drugs.filter((drug) => drug.careAreaId === pump.careArea.id) ?? [];
    const byId = new Map([...entries, ...own].map((drug) => [drug.id, drug]));
    const { language } = settings.getState();
    store.setState({ drugs: selectDrugs([...byId.values()], { language }) });
  }

  async function read(): Promise<void> {
    const thisRead = ++latestRead;
    const careAreaId = live.getState().state.pump.careArea.id;
    // If the read fails, the pump still offers what it had, the scenario's entries and Basic.
    const listing = await library.allDrugs({ careAreaId }).catch(() => null);
    if (thisRead !== latestRead) return;
    entries = listing?.items ?? entries ?? [];
    publish();
  }

  live.subscribe(({ state }, { state: before }) => {
    if (state.pump.careArea.id !== before.pump.careArea.id) {
      entries = null;
      publish();
      void read();
    } else if (state.run?.scenario !== before.run?.scenario) {
      publish();
    }
  });
  settings.subscribe((now, before) => {
    if (now.language !== before.language) publish();
  });
  revisions.subscribe((now, before) => {
    if (now.library !== before.library) void read();
  });
  void read();
  return store;
}
