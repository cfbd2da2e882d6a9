import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { FieldRow } from '@/components/form/FieldRow';
import { Switch } from '@/components/form/Switch';
import { Card } from '@/components/ui/Card';
import { careAreaSchema, type CareArea } from '@/services/clinical/drugSchema';
import { RATE_RANGE_ML_H, WEIGHT_RANGE_KG } from '@/services/clinical/ranges';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { libraryMessages } from '@/services/i18n/messages/library';
import { libraryFormMessages } from '@/services/i18n/messages/libraryForm';
import { twinCareAreaIn } from '@/services/library/twins';
import { useCareAreas, useRuntime } from '@/services/runtime/hooks';

import { FormName, FormNumber } from './formFields';
import { FormPane, type EntryFormProps } from './FormPane';
import { useDefaultCareAreaId } from './useDefaultCareAreaId';
import { useEntryActions } from './useEntryActions';

const formSchema = careAreaSchema.extend({ isDefault: z.boolean() });

type FormValues = z.infer<typeof formSchema>;

export function CareAreaForm({
  initial,
  isNew,
  onDone,
  ...pane
}: EntryFormProps<CareArea>): ReactElement {
  const t = useTranslator(libraryFormMessages);
  const listText = useTranslator(libraryMessages);
  const format = useFormat();
  const { library } = useRuntime();
  const twinOf = twinCareAreaIn(useCareAreas());
  const isDefault = useDefaultCareAreaId() === initial.id;
  const { save, remove } = useEntryActions(onDone);
  const schema = formSchema.refine((area) => !twinOf(area), {
    path: ['name'],
    error: 'twinCareArea',
  });
  const form = useForm<FormValues>({
    defaultValues: { ...initial, isDefault },
    resolver: zodResolver(schema),
  });
  const { field } = useController({ control: form.control, name: 'isDefault' });

  const saveArea = ({ isDefault: chosen, ...area }: FormValues): Promise<boolean> =>
    save({ careAreas: [area], settings: chosen ? { defaultCareAreaId: area.id } : undefined });

  const deleteArea = async (): Promise<void> => {
    const count = await library.countDrugs({ careAreaId: initial.id });
    const consequence = count > 0 ? listText('deleteAreaMessage', { count }) : undefined;
    await remove(format.text(initial.name), consequence, { deleteCareAreas: [initial.id] });
  };

  return (
    <FormPane
      {...pane}
      form={form}
      title={isNew ? t('newCareArea') : format.text(initial.name)}
      description={initial.builtIn ? listText('builtIn') : undefined}
      onSave={saveArea}
      onDelete={isNew || isDefault ? undefined : deleteArea}
      lead={
        <Card>
          <FormName name="name" label={t('name')} autoCapitalize="sentences" />
          <FieldRow>
            <FormNumber
              name="maxWeightKg"
              label={t('maxWeight')}
              unit="kg"
              range={WEIGHT_RANGE_KG}
            />
            <FormNumber
              name="maxRateMlH"
              label={t('maxRate')}
              unit="mL/h"
              range={RATE_RANGE_ML_H}
            />
          </FieldRow>
          <Switch
            label={t('isDefault')}
            hint={t(isDefault ? 'stayDefaultHint' : 'isDefaultHint')}
            disabled={isDefault}
            value={field.value}
            onChange={field.onChange}
          />
        </Card>
      }
    />
  );
}
