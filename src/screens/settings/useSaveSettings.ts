import { showNotice } from '@/components/overlay/notices';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import type { Settings } from '@/services/records/settingsSchema';
import { useRuntime } from '@/services/runtime/hooks';

/** Saves a change at once, and says so if that fails. */
export function useSaveSettings(): (change: Partial<Settings>) => Promise<void> {
  const t = useTranslator(commonMessages);
  const { settings } = useRuntime();
  return async (change) => {
    const { saved } = await settings.save(change);
    if (!saved) showNotice(t('saveFailed'), { tone: 'danger' });
  };
}
