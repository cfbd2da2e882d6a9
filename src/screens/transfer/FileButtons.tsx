import FolderOpen from 'lucide-react-native/icons/folder-open';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { usePickFile } from '@/screens/import/usePickFile';
import { useTranslator } from '@/services/i18n/hooks';
import { transferMessages } from '@/services/i18n/messages/transfer';
import type { ExportRequest } from '@/services/runtime/transfer/exportFiles';

import { useExport } from './useExport';

interface FileButtonsProps {
  exportLabel: string;
  openLabel: string;
  /** Null while there is nothing to export. */
  request: ExportRequest | null;
}

export function FileButtons({ exportLabel, openLabel, request }: FileButtonsProps): ReactElement {
  const t = useTranslator(transferMessages);
  const pickFile = usePickFile();
  const { progress, start } = useExport();
  return (
    <>
      <Row>
        <Button
          variant="primary"
          icon={Upload}
          label={exportLabel}
          busy={progress !== null}
          disabled={!request}
          onPress={() => request && start(request)}
        />
        <Button icon={FolderOpen} label={openLabel} onPress={pickFile} />
      </Row>
      {progress ? <ProgressBar label={t('writing')} done={progress} /> : null}
    </>
  );
}
