import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { NumberField } from '@/components/form/NumberField';
import { Card } from '@/components/ui/Card';
import { drugSchema, type CareArea, type Drug } from '@/services/clinical/drugSchema';
import { RATE_RANGE_ML_H } from '@/services/clinical/ranges';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { libraryMessages } from '@/services/i18n/messages/library';
import { libraryFormMessages } from '@/services/i18n/messages/libraryForm';
import { hasTwinDrug } from '@/services/library/entries';
import { sampleWeightKg } from '@/services/library/limitFigures';

import { BolusSection } from './BolusSection';
import { DoseSection } from './DoseSection';
import { FormName, FormSelect } from './formFields';
import { FormPane, type PaneCallbacks } from './FormPane';
import { StrengthSection } from './StrengthSection';

interface DrugFormProps extends PaneCallbacks {
  initial: Drug;
  isNew: boolean;
  drugs: readonly Drug[];
  careAreas: readonly CareArea[];
  onSave: (drug: Drug) => Promise<void>;
}

export function DrugForm({
  initial,
  isNew,
  drugs,
  careAreas,
  ...pane
}: DrugFormProps): ReactElement {
  const t = useTranslator(libraryFormMessages);
  const library = useTranslator(libraryMessages);
  const format = useFormat();
  const schema = drugSchema.refine((drug) => !hasTwinDrug(drug, drugs), {
    path: ['name'],
    error: 'twinDrug',
  });
  const form = useForm<Drug>({ defaultValues: initial, resolver: zodResolver(schema) });
  const drug = useWatch({ control: form.control }) as Drug;
  const area = careAreas.find(({ id }) => id === drug.careAreaId);

  const [typedWeightKg, setTypedWeightKg] = useState<number | null>();
  const weightKg = typedWeightKg === undefined ? sampleWeightKg(area) : typedWeightKg;
  const preview = {
    drug,
    sample: { strength: drug, weightKg },
    sampleWeightField: (
      <NumberField
        label={t('sampleWeight')}
        hint={t('sampleWeightHint')}
        unit="kg"
        value={weightKg}
        onChange={setTypedWeightKg}
      />
    ),
  };

  return (
    <FormPane
      {...pane}
      form={form}
      title={isNew ? t('newDrug') : format.drug(initial)}
      description={initial.builtIn ? library('builtIn') : undefined}
      lead={
        <Card>
          <FormName name="name" label={t('name')} hint={t('nameHint')} />
          <FormSelect
            name="careAreaId"
            label={library('careArea')}
            options={careAreas.map(({ id, name }) => ({ value: id, label: format.text(name) }))}
          />
          <FormName name="labelName" label={t('labelName')} hint={t('labelNameHint')} optional />
        </Card>
      }
    >
      <StrengthSection drug={drug} />
      <DoseSection {...preview} maxRateMlH={area?.maxRateMlH ?? RATE_RANGE_ML_H.max} />
      <BolusSection {...preview} />
    </FormPane>
  );
}
