import { useCallback, useEffect, useState } from 'react';

import type { Drug } from '@/services/clinical/drugSchema';
import { useRuntime } from '@/services/runtime/hooks';
import { readScenario } from '@/services/scenario/authoring/scenarioDraft';
import type { Scenario } from '@/services/scenario/scenarioShape';

import type { Editor } from './editorContext';
import type { FaultMarker } from './fields/useFields';
import { firstFaultFinder } from './scroller';

/** The whole scenario is checked in a pause in the typing, never on a key. */
const RECHECK_DELAY_MS = 250;

interface Saving {
  status: 'idle' | 'writing' | 'failed';
  /** A new one follows each save that is refused. */
  faultMarker: FaultMarker | undefined;
  /** Resolves to whether the scenario was saved. */
  save: () => Promise<boolean>;
}

export function useSaving(editor: Editor, cameWith: readonly Drug[], draftKey: string): Saving {
  const { store, library, scroller } = editor;
  const { storage, services } = useRuntime();
  const { clock } = services;
  const [status, setStatus] = useState<Saving['status']>('idle');
  const [refusal, setRefusal] = useState<{ faultMarker: FaultMarker }>();

  const check = useCallback((): Scenario | null => {
    const shown = store.getState();
    const { scenario, faults } = readScenario(shown.draft, library, cameWith);
    if (JSON.stringify(faults) !== JSON.stringify(shown.faults)) store.setState({ faults });
    return scenario;
  }, [store, library, cameWith]);

  // Once a save has been refused, a mark goes away as soon as its fault is put right.
  useEffect(() => {
    if (!refusal) return undefined;
    let cancelCheck: (() => void) | undefined;
    const unsubscribe = store.subscribe((now, before) => {
      if (now.draft === before.draft) return;
      cancelCheck?.();
      cancelCheck = clock.after(RECHECK_DELAY_MS, check);
    });
    return () => {
      unsubscribe();
      cancelCheck?.();
    };
  }, [refusal, store, clock, check]);

  async function save(): Promise<boolean> {
    const scenario = check();
    if (!scenario) {
      setStatus('idle');
      setRefusal({ faultMarker: firstFaultFinder(scroller) });
      return false;
    }
    setStatus('writing');
    const { saved } = await storage.commit({
      scenarios: [{ ...scenario, updatedAt: clock.wallMs() }],
      deleteDocuments: [draftKey],
    });
    if (!saved) setStatus('failed');
    return saved;
  }

  return { status, faultMarker: refusal?.faultMarker, save };
}
