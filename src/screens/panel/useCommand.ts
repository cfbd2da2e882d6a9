import { useCallback } from 'react';

import { showNotice } from '@/components/overlay/notices';
import { refusalInWords } from '@/services/i18n/clinicalWords';
import { useLocale } from '@/services/i18n/hooks';
import { useDispatch } from '@/services/runtime/hooks';
import type { Command } from '@/services/session/session';

/** Sends a command, and shows why it was refused, or else the confirmation if there is one. */
export function useCommand(): (command: Command, confirmation?: string) => void {
  const dispatch = useDispatch();
  const locale = useLocale();
  return useCallback(
    (command, confirmation) => {
      const refusal = dispatch(command);
      if (refusal) showNotice(refusalInWords(refusal, locale), { tone: 'caution' });
      else if (confirmation) showNotice(confirmation, { tone: 'success' });
    },
    [dispatch, locale],
  );
}
