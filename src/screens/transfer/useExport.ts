import { useState } from 'react';

import { showNotice } from '@/components/overlay/notices';
import { useShareFile } from '@/screens/files/useShareFile';
import { problemInWords } from '@/screens/import/faultWords';
import { useLocale, useTranslator } from '@/services/i18n/hooks';
import { transferMessages } from '@/services/i18n/messages/transfer';
import { useRuntime } from '@/services/runtime/hooks';
import { prepareExport, type ExportRequest } from '@/services/runtime/transfer/exportFiles';
import { FileProblem } from '@/services/transfer/fileProblem';

interface Exporting {
  /** From 0 to 1 while the file is being written. */
  progress: number | null;
  start(request: ExportRequest): Promise<void>;
}

export function useExport(): Exporting {
  const t = useTranslator(transferMessages);
  const locale = useLocale();
  const runtime = useRuntime();
  const { share } = useShareFile();
  const [progress, setProgress] = useState<number | null>(null);

  async function start(request: ExportRequest): Promise<void> {
    setProgress(0);
    try {
      const { file, countLeftOut } = await prepareExport(runtime, request, locale, setProgress);
      await share(() => file);
      const count = countLeftOut();
      if (count > 0) showNotice(t('leftOut', { count }), { tone: 'caution' });
    } catch (error) {
      const words = error instanceof FileProblem ? problemInWords(error, locale) : t('readFailed');
      showNotice(words, { tone: 'danger' });
    }
    setProgress(null);
  }
  return { progress, start };
}
