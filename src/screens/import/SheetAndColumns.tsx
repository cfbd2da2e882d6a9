import type { ReactElement } from 'react';

import type { Option } from '@/components/form/option';
import { Select } from '@/components/form/Select';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { importMessages } from '@/services/i18n/messages/import';
import type { SheetPreview } from '@/services/runtime/transfer/previewFile';
import { sumOf } from '@/utils/sumOf';

import { ColumnSelects } from './ColumnSelects';
import type { ChoiceProps } from './Questions';
import { useShowMore } from './useShowMore';

type SheetProps = ChoiceProps & { preview: SheetPreview };

export function SheetSelect({ preview, choices, onChoose }: SheetProps): ReactElement | null {
  const t = useTranslator(importMessages);
  if (preview.sheetChoices[0]?.sheets[0]?.csv) return null;
  const options = preview.sheetChoices.map(({ sheets, hasDrugs }, value): Option<number> => {
    const count = sumOf(sheets, ({ rows }) => rows.length);
    return {
      value,
      label:
        sheets.length > 1 ? t('sheetsAlike', { count: sheets.length }) : (sheets[0]?.name ?? ''),
      description: hasDrugs ? t('sheetRows', { count }) : t('sheetWithoutDrugs'),
    };
  });
  return (
    <Select
      label={t('sheet')}
      options={options}
      value={preview.sheet}
      onChange={(sheet) => onChoose({ ...choices, sheet, areaSource: undefined })}
    />
  );
}

function AreaSourceSelect({ preview, choices, onChoose }: SheetProps): ReactElement {
  const t = useTranslator(importMessages);
  const format = useFormat();
  const { careAreas, defaultCareAreaId } = preview.library;
  const defaultArea = careAreas.find(({ id }) => id === defaultCareAreaId);
  const name = defaultArea ? format.text(defaultArea.name) : '';
  return (
    <Select
      label={t('areaSource')}
      options={preview.areaSources.map((value) => ({
        value,
        label: t(`areaSource.${value}`, { name }),
      }))}
      value={preview.areaSource}
      onChange={(areaSource) => onChoose({ ...choices, areaSource })}
    />
  );
}

export function ColumnsSection({ preview, ...choice }: SheetProps): ReactElement | null {
  const t = useTranslator(importMessages);
  const { layouts, areaSources } = preview;
  const [shown, moreButton] = useShowMore(layouts);
  if (layouts.length === 0) return null;
  return (
    <Section title={t('columns')} description={t('columnsHelp')}>
      {areaSources.length > 0 && (
        <Card>
          <AreaSourceSelect preview={preview} {...choice} />
        </Card>
      )}
      {shown.map((layout) => (
        <Card key={layout.key}>
          {layouts.length > 1 && (
            <Text variant="strong">{t('tableFrom', { row: String(layout.firstRow) })}</Text>
          )}
          <ColumnSelects layout={layout} {...choice} />
        </Card>
      ))}
      {moreButton}
    </Section>
  );
}
