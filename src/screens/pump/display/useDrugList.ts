import { useMemo } from 'react';

import type { Drug } from '@/services/clinical/drugSchema';
import { useFormat } from '@/services/i18n/hooks';
import { isOffered } from '@/services/pump/openDraft';
import { usePump, usePumpDrugs } from '@/services/runtime/hooks';

import { useScreenStore } from '../screenState';
import type { SoftKeyAction } from '../unit/SoftKeyBar';
import { letterRanges } from './letterRanges';

const SHORT_LIST = 8;

/** The entries on the display, which follow Basic infusion. None on any other page. */
export function useOfferedDrugs(): Drug[] {
  const drugs = usePumpDrugs();
  const segment = usePump(({ draft }) => (draft?.step === 'drug' ? draft.segment : null));
  return useMemo(
    () => (drugs && segment ? drugs.filter((drug) => isOffered(drug, segment)) : []),
    [drugs, segment],
  );
}

/** Soft keys that scroll a long list to a range of letters, and on to its next letter each time. */
export function useLetterKeys(count: number): SoftKeyAction[] {
  const format = useFormat();
  const screen = useScreenStore();
  const drugs = useOfferedDrugs();
  return useMemo(() => {
    if (drugs.length <= SHORT_LIST) return [];
    const names = drugs.map((drug) => format.text(drug.name));
    return letterRanges(names, count).map(({ label, starts }) => ({
      id: label,
      label,
      onPress: () => {
        const rows = starts.map((start) => start + 1);
        const turn = rows.indexOf(screen.getState().soughtRow?.index ?? 0) + 1;
        screen.setState({ soughtRow: { index: rows[turn % rows.length] ?? 0 } });
      },
    }));
  }, [drugs, format, screen, count]);
}
