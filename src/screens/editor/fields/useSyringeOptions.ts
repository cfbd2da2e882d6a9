import { useMemo } from 'react';

import type { Option } from '@/components/form/option';
import { useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { SYRINGE_SIZES_ML, type SyringeSize } from '@/services/pump/slots';

export function useSyringeOptions(): Option<SyringeSize | null>[] {
  const term = useTranslator(clinicalMessages);
  return useMemo(
    () => SYRINGE_SIZES_ML.map((size) => ({ value: size, label: term('syringeOf', { size }) })),
    [term],
  );
}
