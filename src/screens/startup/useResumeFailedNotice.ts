import { useEffect, useEffectEvent } from 'react';

import { showNotice } from '@/components/overlay/notices';
import { useTranslator } from '@/services/i18n/hooks';
import { startupMessages } from '@/services/i18n/messages/startup';
import { useStorageStatus } from '@/services/runtime/hooks';

/** Says once, in place of the resume offer, that the checkpoint could not be read. */
export function useResumeFailedNotice(): void {
  const t = useTranslator(startupMessages);
  const resumeFailed = useStorageStatus((status) => status.resumeFailed);
  const tell = useEffectEvent(() => showNotice(t('resumeFailed'), { tone: 'caution' }));
  useEffect(() => {
    if (resumeFailed) tell();
  }, [resumeFailed]);
}
