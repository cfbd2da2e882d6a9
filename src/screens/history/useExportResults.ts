import { showNotice } from '@/components/overlay/notices';
import { useShareFile } from '@/screens/files/useShareFile';
import { useFormat, useLocale, useTranslator } from '@/services/i18n/hooks';
import { historyMessages } from '@/services/i18n/messages/history';
import { CSV_MIME_TYPE } from '@/services/reports/csv';
import { resultsCsv } from '@/services/reports/results';
import { sessionResults } from '@/services/runtime/data/sessionResults';
import { useHistory } from '@/services/runtime/useHistory';

import type { DateRange } from './dateRange';

export function useExportResults(range: DateRange): {
  exportResults: () => Promise<void>;
  isExporting: boolean;
} {
  const t = useTranslator(historyMessages);
  const format = useFormat();
  const locale = useLocale();
  const history = useHistory();
  const { share, isSharing } = useShareFile();

  const exportResults = async (): Promise<void> => {
    const listing = await history.listSessions(range).catch(() => null);
    if (!listing) return showNotice(t('readFailed'), { tone: 'danger' });
    const runs = listing.items.filter(({ scenarioId }) => scenarioId !== null).reverse();
    const [first] = runs;
    if (!first) return showNotice(t('noRuns.title'));

    const days = new Set([first, runs.at(-1) ?? first].map((run) => format.isoDate(run.startedAt)));
    let count = listing.unreadable.length;
    const results = sessionResults(history, runs, () => (count += 1));
    await share(() => ({
      name: `${[t('fileName'), ...days].join('_')}.csv`,
      mimeType: CSV_MIME_TYPE,
      content: resultsCsv(results, locale),
    }));
    if (count > 0) showNotice(t('unreadable', { count }), { tone: 'caution' });
  };
  return { exportResults, isExporting: isSharing };
}
