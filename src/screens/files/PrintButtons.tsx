import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { showNotice } from '@/components/overlay/notices';
import { Button } from '@/components/ui/Button';
import { useTranslator } from '@/services/i18n/hooks';
import { sharingMessages } from '@/services/i18n/messages/sharing';
import { useServices } from '@/services/runtime/hooks';

import { useShareFile } from './useShareFile';

interface PrintButtonsProps {
  fileName: string;
  makeHtml: () => string;
}

export function PrintButtons({ fileName, makeHtml }: PrintButtonsProps): ReactElement {
  const t = useTranslator(sharingMessages);
  const { files } = useServices();
  const { sharePdf, isSharing } = useShareFile();
  const print = (): Promise<void> =>
    files.print(makeHtml()).catch(() => showNotice(t('printFailed'), { tone: 'danger' }));
  const share = (): Promise<void> => sharePdf(fileName, makeHtml());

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
