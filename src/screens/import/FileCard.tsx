import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { importMessages } from '@/services/i18n/messages/import';
import type { ArchivePreview, FilePreview } from '@/services/runtime/transfer/previewFile';

import type { ChoiceProps } from './Questions';
import { SheetSelect } from './SheetAndColumns';

function ArchiveSummary({ preview }: { preview: ArchivePreview }): ReactElement {
  const t = useTranslator(importMessages);
  const format = useFormat();
  const lists = { sessions: [], ...preview.contents };
  const contents = (['drugs', 'careAreas', 'scenarios', 'sessions'] as const)
    .filter((name) => lists[name].length > 0)
    .map((name) => t(`holds.${name}`, { count: lists[name].length }))
    .join(', ');
  return (
    <>
      <Text>{contents ? t('holds', { contents }) : t('holdsNothing')}</Text>
      <Text variant="caption" tone="quiet">
        {t('madeOn', { date: format.dateTime(preview.contents.createdAt) })}
      </Text>
    </>
  );
}

export function FileCard({
  name,
  preview,
  ...choice
}: ChoiceProps & { name: string; preview: FilePreview }): ReactElement {
  return (
    <Card>
      <Text variant="heading">{name}</Text>
      {preview.kind === 'library' ? (
        <SheetSelect preview={preview} {...choice} />
      ) : (
        <ArchiveSummary preview={preview} />
      )}
    </Card>
  );
}
