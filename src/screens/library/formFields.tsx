import type { ComponentProps, ReactElement } from 'react';
import { useController, type RefCallBack } from 'react-hook-form';

import { BilingualField } from '@/components/form/BilingualField';
import { NumberField } from '@/components/form/NumberField';
import { Select } from '@/components/form/Select';
import type { Range } from '@/services/clinical/ranges';
import { useLocale, useTranslator } from '@/services/i18n/hooks';
import { issueInWords } from '@/services/i18n/issueWords';
import { libraryFormMessages } from '@/services/i18n/messages/libraryForm';
import type { Bilingual } from '@/utils/bilingual';

// The shared fields, bound by name to the form that they are in.

const LIBRARY_CODES = [
  'unitsDoNotConvert',
  'limitOutOfOrder',
  'bolusOnIntermittent',
  'twinDrug',
  'twinCareArea',
] as const;

type Bound<Props> = Omit<Props, 'value' | 'onChange'> & { name: string };

interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  ref: RefCallBack;
}

/** A bilingual text has its issue on the whole, or on one language. */
interface Issue {
  message?: string;
  en?: Issue;
  es?: Issue;
}

function useBinding<Value>(name: string, range?: Range): Binding<Value> {
  const t = useTranslator(libraryFormMessages);
  const locale = useLocale();
  const { field, fieldState } = useController({ name });
  const issue: Issue | undefined = fieldState.error;
  const code = issue?.message ?? issue?.en?.message ?? issue?.es?.message;
  const libraryCode = LIBRARY_CODES.find((known) => known === code);
  const error = libraryCode ? t(`issue.${libraryCode}`) : code && issueInWords(code, locale, range);
  const { value, onChange, ref } = field;
  return { value: value ?? null, onChange, error, ref };
}

export function FormName({
  name,
  ...props
}: Bound<ComponentProps<typeof BilingualField>>): ReactElement {
  return (
    <BilingualField
      autoCorrect={false}
      autoCapitalize="none"
      {...props}
      {...useBinding<Bilingual>(name)}
    />
  );
}

export function FormNumber({
  name,
  range,
  ...props
}: Bound<ComponentProps<typeof NumberField>> & { range?: Range }): ReactElement {
  return <NumberField {...props} {...useBinding<number | null>(name, range)} />;
}

type FormSelectProps = Bound<ComponentProps<typeof Select<string | null>>> & {
  onChosen?: (value: string | null) => void;
};

export function FormSelect({ name, onChosen, ...props }: FormSelectProps): ReactElement {
  const { onChange, ...binding } = useBinding<string | null>(name);
  const choose = (value: string | null): void => {
    onChange(value);
    onChosen?.(value);
  };
  return <Select {...props} {...binding} onChange={choose} />;
}
