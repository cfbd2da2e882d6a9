import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { Card } from '@/components/ui/Card';
import { drugSchema, type Drug } from '@/services/clinical/drugSchema';
import { RATE_RANGE_ML_H } from '@/services/clinical/ranges';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { libraryMessages } from '@/services/i18n/messages/library';
import { libraryFormMessages } from '@/services/i18n/messages/libraryForm';
import { sampleWeightKg } from '@/services/library/limitFigures';
import { twinDrugIn } from '@/services/library/twins';
import type { Library } from '@/services/runtime/data/library';
import { useCareAreas, useRuntime } from '@/services/runtime/hooks';

import { BolusSection } from './BolusSection';
import { DoseSection } from './DoseSection';
import { FormName, FormSelect } from './formFields';
import { FormPane, type EntryFormProps } from './FormPane';
import { StrengthSection } from './StrengthSection';
import { useEntryActions } from './useEntryActions';

interface DrugFormProps extends EntryFormProps<Drug> {
  onDuplicate: () => void;
}

async function isDistinct(drug: Drug, library: Library): Promise<boolean> {
  for (const search of Object.values(drug.name).filter(Boolean)) {
    // If the storage is failing, the save that follows says so.
    const namesakes = await library
      .allDrugs({ careAreaId: drug.careAreaId, search })
      .catch(() => null);
    if (twinDrugIn(namesakes?.items ?? [])(drug)) return false;
  }
  return true;
}

export function DrugForm({
  initial,
  isNew,
  onDone,
  onDuplicate,
  ...pane
}: DrugFormProps): ReactElement {
  const t = useTranslator(libraryFormMessages);
  const listText = useTranslator(libraryMessages);
  const format = useFormat();
  const { library } = useRuntime();
  const careAreas = useCareAreas();
  const { save, remove } = useEntryActions(onDone);
  const schema = drugSchema.refine((drug) => isDistinct(drug, library), {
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

  const deleteDrug = (): Promise<void> =>
    remove(format.drug(initial), listText('deleteDrugMessage'), { deleteDrugs: [initial.id] });

  return (
    <FormPane
      {...pane}
      form={form}
      title={isNew ? t('newDrug') : format.drug(initial)}
      description={initial.builtIn ? listText('builtIn') : undefined}
      onSave={(saved) => save({ drugs: [saved] })}
      onDuplicate={isNew ? undefined : onDuplicate}
      onDelete={isNew ? undefined : deleteDrug}
      lead={
        <Card>
          <FormName name="name" label={t('name')} hint={t('nameHint')} />
          <FieldRow minWidth={280}>
            <FormSelect
              name="careAreaId"
              label={listText('careArea')}
              options={careAreas.map(({ id, name }) => ({ value: id, label: format.text(name) }))}
            />
            <FormName name="labelName" label={t('labelName')} hint={t('labelNameHint')} optional />
          </FieldRow>
        </Card>
      }
    >
      <StrengthSection drug={drug} />
      <DoseSection {...preview} maxRateMlH={area?.maxRateMlH ?? RATE_RANGE_ML_H.max} />
      <BolusSection {...preview} />
    </FormPane>
  );
}
