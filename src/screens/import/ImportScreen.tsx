import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { InstructorPage } from '@/components/page/InstructorPage';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useLocale, useTranslator } from '@/services/i18n/hooks';
import { importMessages } from '@/services/i18n/messages/import';
import type { PickedFile } from '@/services/ports';
import { useFilePreview, useImportDesk } from '@/services/runtime/transfer/useImport';

import { problemInWords } from './faultWords';
import { PreviewPage } from './PreviewPage';
import { usePickFile } from './usePickFile';

function FileImport({ file }: { file: PickedFile }): ReactElement {
  const t = useTranslator(importMessages);
  const locale = useLocale();
  const pickFile = usePickFile();
  const { preview, failure, reading, choices, choose } = useFilePreview(file);
  const { name } = file;
  if (preview) {
    return (
      <PreviewPage
        name={name}
        preview={preview}
        reading={reading}
        choices={choices}
        onChoose={choose}
      />
    );
  }
  return (
    <InstructorPage title={t('title')}>
      {failure ? (
        <Banner
          tone="danger"
          title={t('refused', { name })}
          message={problemInWords(failure.error, locale)}
          action={{ label: t('chooseAnother'), icon: FolderOpen, onPress: pickFile }}
          testID="import-problem"
        >
          <Text>{t('nothingChanged')}</Text>
        </Banner>
      ) : (
        <ProgressBar label={t('reading', { name })} done={reading ?? 0} />
      )}
    </InstructorPage>
  );
}

/** Shows what a library file, a pack or a backup would change, and then changes it. */
export function ImportScreen(): ReactElement {
  const t = useTranslator(importMessages);
  const pickFile = usePickFile();
  const desk = useImportDesk();
  const { file, pickCount } = useStore(desk.store);
  if (file) return <FileImport key={pickCount} file={file} />;
  return (
    <InstructorPage title={t('title')}>
      <EmptyState
        icon={FolderOpen}
        title={t('noFile')}
        message={t('noFileHelp')}
        action={{ label: t('chooseFile'), variant: 'primary', onPress: pickFile }}
      />
    </InstructorPage>
  );
}
