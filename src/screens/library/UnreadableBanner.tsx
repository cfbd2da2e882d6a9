import { useCallback, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { useTranslator } from '@/services/i18n/hooks';
import { libraryMessages } from '@/services/i18n/messages/library';
import { useRuntime } from '@/services/runtime/hooks';
import { useStored } from '@/services/runtime/useStored';

/** The list reads only the rows in view, so this goes through the whole library, once. */
export function UnreadableBanner(): ReactElement | null {
  const t = useTranslator(libraryMessages);
  const { library } = useRuntime();
  const areas = useStore(library.careAreas, ({ unreadable }) => unreadable.length);
  const { value: suspects } = useStored(
    null,
    useCallback(async () => (await library.allDrugs()).unreadable, [library]),
  );
  // A restore or an import can mend one.
  const { value: drugs = 0 } = useStored(
    'library',
    useCallback(async () => {
      const records = await Promise.all((suspects ?? []).map(({ id }) => library.getDrug(id)));
      return records.filter(({ status }) => status === 'unreadable').length;
    }, [library, suspects]),
  );

  const count = areas + drugs;
  return count > 0 ? <Banner tone="caution" message={t('unreadable', { count })} /> : null;
}
