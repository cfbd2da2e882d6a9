import type { ReactElement } from 'react';

import { useFormat, useLocale, useTranslator } from '@/services/i18n/hooks';
import { controlMessages } from '@/services/i18n/messages/controls';
import { readNumberInRegion, type NumberReading } from '@/utils/readNumber';

import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { TextField } from './TextField';
import { useTypedNumber, type TypedNumberProps } from './useTypedNumber';

function valueOf(reading: NumberReading): number | null {
  if (reading.kind === 'empty') return null;
  return reading.kind === 'number' ? reading.value : NaN;
}

/** Takes `7,5` and `7.5` alike, and asks when text such as `1,000` could be either. */
export function NumberField({ onUnreadable, ...props }: TypedNumberProps): ReactElement {
  const t = useTranslator(controlMessages);
  const format = useFormat();
  const { decimalMark } = useLocale();
  const typed = useTypedNumber(
    { ...props, onUnreadable },
    {
      read: (text) => valueOf(readNumberInRegion(text, decimalMark)),
      write: format.plainNumber,
      unreadable: t('notANumber', { example: 7.5 }),
    },
  );

  const reading = readNumberInRegion(typed.value, decimalMark);
  if (reading.kind !== 'ambiguous') return <TextField inputMode="decimal" {...props} {...typed} />;

  const meanings = Object.values(reading.valueWith).map(format.plainNumber);
  const question = (
    <Row>
      <Text variant="label" tone="danger" role="alert">
        {t('whichNumber', { typed: typed.value })}
      </Text>
      {meanings.map((meaning) => (
        <Button key={meaning} label={meaning} onPress={() => typed.onChange(meaning)} />
      ))}
    </Row>
  );
  return (
    <TextField
      inputMode="decimal"
      {...props}
      {...typed}
      error={undefined}
      invalid
      footer={question}
    />
  );
}
