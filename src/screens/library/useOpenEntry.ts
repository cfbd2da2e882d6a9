import { useCallback, useEffect, useState } from 'react';

import { useLeaveGuard } from '@/components/page/useLeaveGuard';
import type { CareArea, Drug } from '@/services/clinical/drugSchema';
import { useRuntime } from '@/services/runtime/hooks';

export type OpenEntry =
  | { kind: 'drug'; initial: Drug; isNew: boolean }
  | { kind: 'careArea'; initial: CareArea; isNew: boolean };

interface EntrySelection {
  entry: OpenEntry | null;
  /** Asks first if the form is changed, and resolves to whether it went ahead. */
  open: (entry: OpenEntry | null) => Promise<boolean>;
  /** Does not ask. */
  close: () => void;
  setChanged: (changed: boolean) => void;
}

/** Which entry the form holds. */
export function useOpenEntry(): EntrySelection {
  const { revisions } = useRuntime().storage;
  const [entry, setEntry] = useState<OpenEntry | null>(null);
  const [changed, setChanged] = useState(false);
  const { confirmLeave } = useLeaveGuard(changed);

  const open = useCallback(
    async (next: OpenEntry | null) => {
      const mayLeave = await confirmLeave();
      if (mayLeave) setEntry(next);
      return mayLeave;
    },
    [confirmLeave],
  );

  // After a restore or an import, an untouched form would show limits that no longer hold.
  useEffect(() => {
    if (changed) return undefined;
    return revisions.subscribe((now, before) => {
      if (now.library !== before.library) setEntry(null);
    });
  }, [changed, revisions]);

  return { entry, open, close: () => setEntry(null), setChanged };
}
