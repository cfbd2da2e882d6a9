import type { ReactElement } from 'react';

import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { Select } from '@/components/form/Select';
import type { Drug } from '@/services/clinical/drugSchema';
import { useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { scenarioFieldMessages } from '@/services/i18n/messages/scenarioFields';
import type { ModuleType } from '@/services/pump/slots';
import type { ContainerDraft } from '@/services/scenario/authoring/containerDraft';

import { DrugSelect } from './DrugSelect';
import type { Part } from './part';
import { useFields } from './useFields';
import { useSyringeOptions } from './useSyringeOptions';

interface ContainerFieldsProps extends Part<ContainerDraft> {
  drugs: readonly Drug[];
  /** What it must fit. Null for a spare, which may be a bag or a syringe. */
  moduleType: ModuleType | null;
  volumeHint?: string;
}

/** One bag or syringe: its label, its size and what is left in it. */
export function ContainerFields(props: ContainerFieldsProps): ReactElement {
  const { drugs, moduleType, volumeHint, value } = props;
  const t = useTranslator(scenarioFieldMessages);
  const term = useTranslator(clinicalMessages);
  const { field, typed } = useFields(props);
  const syringes = useSyringeOptions();
  const bag = { value: null, label: t('bag') };

  return (
    <FieldRow minWidth={190}>
      <DrugSelect
        label={t('drug')}
        drugs={drugs}
        noneLabel={term('unnamedFluid')}
        {...field('drugId')}
      />
      {(moduleType !== 'pump' || value.syringeSizeMl !== null) && (
        <Select
          label={t('container')}
          options={moduleType === 'syringe' ? syringes : [bag, ...syringes]}
          {...field('syringeSizeMl')}
        />
      )}
      <NumberField
        label={t('volumeLeft')}
        unit="mL"
        placeholder={value.drugId ? t('fromLabel') : undefined}
        hint={volumeHint}
        {...typed('volumeMl')}
      />
    </FieldRow>
  );
}
