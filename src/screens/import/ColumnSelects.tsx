import { useState, type ReactElement } from 'react';

import { Select } from '@/components/form/Select';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/services/i18n/hooks';
import { importMessages } from '@/services/i18n/messages/import';
import { columnMessages } from '@/services/i18n/messages/libraryColumns';
import { unusedColumns, withColumn } from '@/services/transfer/layout/chosenColumns';
import {
  FIELDS,
  TEMPLATE_FIELDS,
  type Column,
  type Layout,
} from '@/services/transfer/layout/fields';
import { columnLetters } from '@/services/transfer/sheets/sheet';
import { joinFacts } from '@/utils/joinFacts';

import type { ChoiceProps } from './Questions';

function columnName({ index, header }: Column): string {
  return joinFacts([columnLetters(index), header]);
}

/** The column taken for each field of one table. */
export function ColumnSelects({
  layout,
  choices,
  onChoose,
}: ChoiceProps & { layout: Layout }): ReactElement {
  const t = useTranslator(importMessages);
  const fieldName = useTranslator(columnMessages);
  const [showsAll, setShowsAll] = useState(false);
  // A field stays in view after it loses its column.
  const [atFirst] = useState(layout.taken);
  const fields = FIELDS.filter(
    (field, index) =>
      showsAll || index < TEMPLATE_FIELDS.length || atFirst[field] || layout.taken[field],
  );
  const options = [
    { value: null, label: t('noColumn') },
    ...layout.columns.map((column) => ({ value: column.index, label: columnName(column) })),
  ];
  const unused = unusedColumns(layout).map(({ header }) => header);

  return (
    <>
      {fields.map((field) => (
        <Select
          key={field}
          label={fieldName(field)}
          options={options}
          value={layout.taken[field]?.index ?? null}
          onChange={(index) =>
            onChoose({ ...choices, columns: withColumn(choices.columns, layout, field, index) })
          }
        />
      ))}
      {!showsAll && (
        <Button variant="quiet" label={t('moreFields')} onPress={() => setShowsAll(true)} />
      )}
      {unused.length > 0 && (
        <Text variant="caption" tone="quiet">
          {t('unusedColumns', { columns: unused.join('; ') })}
        </Text>
      )}
    </>
  );
}
