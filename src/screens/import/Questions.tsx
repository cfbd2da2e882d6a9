import type { ReactElement } from 'react';

import { Chip } from '@/components/form/Chip';
import { radioGroupProps } from '@/components/form/radioGroup';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { importMessages } from '@/services/i18n/messages/import';
import { columnMessages } from '@/services/i18n/messages/libraryColumns';
import type { DoubtfulFigure } from '@/services/transfer/entries/decimalMark';
import { missingFields, withColumn, withoutColumn } from '@/services/transfer/layout/chosenColumns';
import type { Layout, UnclearColumn } from '@/services/transfer/layout/fields';
import type { ImportChoices, LibraryPreview } from '@/services/transfer/previewLibrary';
import { columnLetters } from '@/services/transfer/sheets/sheet';

export interface ChoiceProps {
  choices: ImportChoices;
  onChoose: (choices: ImportChoices) => void;
}

interface QuestionProps {
  question: string;
  help: string;
  answers: { label: string; selected: boolean; onPress: () => void }[];
  isOpen: boolean;
}

function Question({ question, help, answers, isOpen }: QuestionProps): ReactElement {
  return (
    <Banner tone={isOpen ? 'caution' : 'neutral'} title={question} message={help}>
      <Row {...radioGroupProps(question)}>
        {answers.map((answer) => (
          <Chip key={answer.label} role="radio" {...answer} />
        ))}
      </Row>
    </Banner>
  );
}

function NumberQuestion({
  doubt,
  choices,
  onChoose,
}: ChoiceProps & { doubt: DoubtfulFigure }): ReactElement {
  const t = useTranslator(importMessages);
  const format = useFormat();
  const { text, rowNumber, column, valueWith } = doubt;
  const marks = text.includes(',') ? (['.', ','] as const) : ([',', '.'] as const);
  return (
    <Question
      question={t('whichNumber', { text })}
      help={t('whichNumberHelp', { row: String(rowNumber), column: column.header })}
      isOpen={!choices.decimalMark}
      answers={marks.map((decimalMark) => ({
        label: t(text.includes(decimalMark) ? 'asDecimal' : 'asThousands', {
          value: format.plainNumber(valueWith[decimalMark]),
        }),
        selected: choices.decimalMark === decimalMark,
        onPress: () => onChoose({ ...choices, decimalMark }),
      }))}
    />
  );
}

function ColumnQuestion(props: ChoiceProps & UnclearColumn & { layout: Layout }): ReactElement {
  const t = useTranslator(importMessages);
  const fieldName = useTranslator(columnMessages);
  const { layout, column, candidates, choices, onChoose } = props;
  const answer = choices.columns?.[layout.key]?.[column.index];
  const choose = (columns: ImportChoices['columns']): void => onChoose({ ...choices, columns });
  return (
    <Question
      question={t('whichField', { letters: columnLetters(column.index), header: column.header })}
      help={t('whichFieldHelp')}
      isOpen={answer === undefined}
      answers={[
        ...candidates.map((field) => ({
          label: fieldName(field),
          selected: answer === field,
          onPress: () => choose(withColumn(choices.columns, layout, field, column.index)),
        })),
        {
          label: t('leaveOut'),
          selected: answer === null,
          onPress: () => choose(withoutColumn(choices.columns, layout, column.index)),
        },
      ]}
    />
  );
}

/** What must be settled before the rows can be read. An answered question stays, to be changed. */
export function Questions({
  preview,
  ...choice
}: ChoiceProps & { preview: LibraryPreview }): ReactElement {
  const t = useTranslator(importMessages);
  const fieldName = useTranslator(columnMessages);
  const { layouts, doubt } = preview;
  const lacking = layouts.map(missingFields);
  const missing = lacking.every((fields) => fields.length > 0) ? lacking[0] : undefined;
  const fields = missing?.map((field) => fieldName(field)).join(', ');
  return (
    <>
      {layouts.length === 0 && <Banner tone="danger" message={t('emptySheet')} />}
      {fields ? <Banner tone="danger" message={t('missingColumns', { fields })} /> : null}
      {layouts.flatMap((layout) =>
        layout.asked.map((asked) => (
          <ColumnQuestion
            key={`${layout.key}${asked.column.index}`}
            layout={layout}
            {...asked}
            {...choice}
          />
        )),
      )}
      {doubt && <NumberQuestion doubt={doubt} {...choice} />}
    </>
  );
}
