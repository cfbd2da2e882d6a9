import type { ReactElement } from 'react';

import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { controlMessages } from '@/services/i18n/messages/controls';
import { readTimeOffset } from '@/utils/readTimeOffset';

import { TextField } from './TextField';
import { useTypedNumber, type TypedNumberProps } from './useTypedNumber';

function secondsIn(text: string): number | null {
  return text.trim() === '' ? null : (readTimeOffset(text) ?? NaN);
}

/** Whole seconds, typed as `90` or `1:30`. */
export function TimeOffsetField({ onUnreadable, ...props }: TypedNumberProps): ReactElement {
  const t = useTranslator(controlMessages);
  const format = useFormat();
  const typed = useTypedNumber(
    { ...props, onUnreadable },
    {
      read: secondsIn,
      write: format.clock,
      unreadable: t('notATime'),
    },
  );
  return (
    <TextField
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      placeholder="m:ss"
      {...props}
      {...typed}
    />
  );
}
