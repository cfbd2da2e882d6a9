import type { ReactElement } from 'react';

import { InstructorPage } from '@/components/page/InstructorPage';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { UndoImportButton } from '@/screens/import/UndoImportButton';
import { useTranslator } from '@/services/i18n/hooks';
import { transferMessages } from '@/services/i18n/messages/transfer';

import { FileButtons } from './FileButtons';
import { PackSection } from './PackSection';

export function TransferScreen(): ReactElement {
  const t = useTranslator(transferMessages);
  return (
    <InstructorPage title={t('title')} extraActions={<UndoImportButton />}>
      <PackSection />
      <Section title={t('backup')} description={t('backupHelp')}>
        <Card>
          <Text>{t('backupContents')}</Text>
          <FileButtons
            exportLabel={t('exportBackup')}
            openLabel={t('restoreBackup')}
            request={{ kind: 'backup' }}
          />
        </Card>
      </Section>
    </InstructorPage>
  );
}
