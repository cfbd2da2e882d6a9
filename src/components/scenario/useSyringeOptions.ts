import { useMemo } from 'react';

import { useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { SYRINGE_SIZES_ML, type SyringeSize } from '@/services/pump/slots';

import type { Option } from '../form/option';

export function useSyringeOptions(): Option<SyringeSize | null>[] {
  const term = useTranslator(clinicalMessages);
  return useMemo(
    () => SYRINGE_SIZES_ML.map((size) => ({ value: size, label: term('syringeOf', { size }) })),
    [term],
  );
}
