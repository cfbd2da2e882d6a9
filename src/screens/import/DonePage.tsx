import type { ReactElement } from 'react';

import { Select } from '@/components/form/Select';
import { useInstructorNavigation } from '@/components/page/InstructorNavigation';
import { InstructorPage } from '@/components/page/InstructorPage';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useDefaultCareAreaId } from '@/screens/library/useDefaultCareAreaId';
import { useSaveSettings } from '@/screens/settings/useSaveSettings';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { importMessages } from '@/services/i18n/messages/import';
import { useCareAreas } from '@/services/runtime/hooks';
import type { FilePreview } from '@/services/runtime/transfer/previewFile';

import { Counts } from './Counts';
import type { OutcomeLines } from './outcomeLines';
import { UndoImportButton } from './UndoImportButton';

interface DonePageProps {
  kind: FilePreview['kind'];
  name: string;
  lines: OutcomeLines;
}

export function DonePage({ kind, name, lines }: DonePageProps): ReactElement {
  const t = useTranslator(importMessages);
  const common = useTranslator(commonMessages);
  const format = useFormat();
  const { back } = useInstructorNavigation();
  const saveSettings = useSaveSettings();
  const defaultId = useDefaultCareAreaId();
  const areas = useCareAreas().map((area) => ({ value: area.id, label: format.text(area.name) }));
  return (
    <InstructorPage title={t(`title.${kind}`)} action={{ label: common('done'), onPress: back }}>
      <Banner tone="success" title={t(`done.${kind}`)} message={name} testID="import-done" />
      <Counts lines={lines} isSheet={kind === 'library'} />
      <Card>
        <Select
          label={t('startArea')}
          hint={t('startAreaHint')}
          options={areas}
          value={defaultId}
          onChange={(defaultCareAreaId) => saveSettings({ defaultCareAreaId })}
        />
      </Card>
      <Row>
        <UndoImportButton onUndone={back} />
      </Row>
    </InstructorPage>
  );
}
