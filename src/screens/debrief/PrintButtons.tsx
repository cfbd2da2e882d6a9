import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { showNotice } from '@/components/overlay/notices';
import { Button } from '@/components/ui/Button';
import { useShareFile } from '@/screens/files/useShareFile';
import { useFormat, useLocale, useTranslator } from '@/services/i18n/hooks';
import { debriefMessages } from '@/services/i18n/messages/debrief';
import { debriefHtml } from '@/services/reports/debriefHtml';
import type { DebriefPage } from '@/services/reports/debriefPage';
import { useServices } from '@/services/runtime/hooks';

export function PrintButtons({
  page,
  startedAt,
}: {
  page: DebriefPage;
  startedAt: number;
}): ReactElement {
  const t = useTranslator(debriefMessages);
  const format = useFormat();
  const locale = useLocale();
  const { files } = useServices();
  const { sharePdf, isSharing } = useShareFile();
  const print = (): Promise<void> =>
    files
      .print(debriefHtml(page, locale))
      .catch(() => showNotice(t('printFailed'), { tone: 'danger' }));
  const share = (): Promise<void> =>
    sharePdf(`${t('fileName')}-${format.isoDate(startedAt)}.pdf`, debriefHtml(page, locale));

  return (
    <>
      <Button icon={Printer} label={t('print')} onPress={print} />
      {/* A browser makes its PDFs in the print dialog. */}
      {Platform.OS !== 'web' && (
        <Button icon={Share} label={t('sharePdf')} busy={isSharing} onPress={share} />
      )}
    </>
  );
}
