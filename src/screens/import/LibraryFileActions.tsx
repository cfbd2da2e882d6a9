import Download from 'lucide-react-native/icons/download';
import Sheet from 'lucide-react-native/icons/sheet';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useExport } from '@/screens/transfer/useExport';
import { useTranslator } from '@/services/i18n/hooks';
import { transferMessages } from '@/services/i18n/messages/transfer';

import { UndoImportButton } from './UndoImportButton';
import { usePickFile } from './usePickFile';

export function LibraryFileActions(): ReactElement {
  const t = useTranslator(transferMessages);
  const pickFile = usePickFile();
  const library = useExport();
  const template = useExport();
  return (
    <>
      <Button
        variant="quiet"
        icon={Download}
        label={t('import')}
        onPress={pickFile}
        testID="library-import"
      />
      <Button
        variant="quiet"
        icon={Upload}
        label={t('export')}
        busy={library.progress !== null}
        onPress={() => library.start({ kind: 'library' })}
      />
      <Button
        variant="quiet"
        icon={Sheet}
        label={t('template')}
        busy={template.progress !== null}
        onPress={() => template.start({ kind: 'template' })}
      />
      <UndoImportButton />
    </>
  );
}
