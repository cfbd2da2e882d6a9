import { router } from 'expo-router';

import { showNotice } from '@/components/overlay/notices';
import { useTranslator } from '@/services/i18n/hooks';
import { transferMessages } from '@/services/i18n/messages/transfer';
import { useImportDesk } from '@/services/runtime/transfer/useImport';

/** Opens the picker, and then the Import screen on the file that was chosen. */
export function usePickFile(): () => Promise<void> {
  const t = useTranslator(transferMessages);
  const desk = useImportDesk();
  return async () => {
    try {
      if (await desk.pick()) router.navigate('/import');
    } catch {
      showNotice(t('pickFailed'), { tone: 'danger' });
    }
  };
}
