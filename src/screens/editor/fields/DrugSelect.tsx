import { useMemo, type ReactElement } from 'react';

import type { FieldProps } from '@/components/form/Field';
import { Select } from '@/components/form/Select';
import type { Drug } from '@/services/clinical/drugSchema';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { scenarioFieldMessages } from '@/services/i18n/messages/scenarioFields';

import { alphabetically } from './alphabetically';
import type { BoundField } from './useFields';

interface DrugSelectProps extends FieldProps, BoundField<string | null> {
  drugs: readonly Drug[];
  /** What it means here to choose no entry. */
  noneLabel: string;
}

/** Chooses a library entry, by its id. */
export function DrugSelect({ drugs, noneLabel, ...select }: DrugSelectProps): ReactElement {
  const t = useTranslator(scenarioFieldMessages);
  const format = useFormat();
  const options = useMemo(() => {
    const entries = drugs.map((drug) => {
      const unit = drug.doseUnit === 'minutes' ? t('intermittent') : format.unit(drug.doseUnit);
      const description = drug.bolus ? `${unit} · ${t('allowsBolus')}` : unit;
      return { value: drug.id, label: format.drug(drug), description };
    });
    entries.sort((a, b) => alphabetically(a.label, b.label));
    return [{ value: null, label: noneLabel }, ...entries];
  }, [drugs, format, noneLabel, t]);
  return <Select {...select} options={options} />;
}
