import { useState } from 'react';

import { showNotice } from '@/components/overlay/notices';
import { problemInWords } from '@/screens/import/faultWords';
import { useLocale, useTranslator } from '@/services/i18n/hooks';
import { transferMessages } from '@/services/i18n/messages/transfer';
import { useRuntime } from '@/services/runtime/hooks';
import { exportFile, type ExportRequest } from '@/services/runtime/transfer/exportFiles';
import { FileProblem } from '@/services/transfer/fileProblem';

interface Export {
  /** From 0 to 1 while the file is being written. */
  progress: number | null;
  start(request: ExportRequest): Promise<void>;
}

export function useExport(): Export {
  const t = useTranslator(transferMessages);
  const locale = useLocale();
  const runtime = useRuntime();
  const [progress, setProgress] = useState<number | null>(null);

  async function start(request: ExportRequest): Promise<void> {
    setProgress(0);
    try {
      const result = await exportFile(runtime, request, locale, setProgress);
      const warnings = [
        result.outcome === 'kept' && t('fileKept', { path: result.path }),
        result.unreadable > 0 && t('leftOut', { count: result.unreadable }),
      ].filter(Boolean);
      if (warnings.length > 0) showNotice(warnings.join('\n'), { tone: 'caution' });
    } catch (error) {
      const words =
        error instanceof FileProblem ? problemInWords(error, locale) : t('exportFailed');
      showNotice(words, { tone: 'danger' });
    }
    setProgress(null);
  }
  return { progress, start };
}
