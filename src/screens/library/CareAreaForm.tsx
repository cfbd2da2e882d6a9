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
import { hasTwinCareArea } from '@/services/library/entries';

import { FormName, FormNumber } from './formFields';
import { FormPane, type PaneCallbacks } from './FormPane';

const formSchema = careAreaSchema.extend({ isDefault: z.boolean() });

interface CareAreaFormProps extends PaneCallbacks {
  initial: CareArea;
  isNew: boolean;
  isDefault: boolean;
  careAreas: readonly CareArea[];
  onSave: (area: CareArea, isDefault: boolean) => Promise<void>;
}

export function CareAreaForm({
  initial,
  isNew,
  isDefault,
  careAreas,
  onSave,
  ...pane
}: CareAreaFormProps): ReactElement {
  const t = useTranslator(libraryFormMessages);
  const library = useTranslator(libraryMessages);
  const format = useFormat();
  const schema = formSchema.refine((area) => !hasTwinCareArea(area, careAreas), {
    path: ['name'],
    error: 'twinCareArea',
  });
  const form = useForm<z.infer<typeof formSchema>>({
    defaultValues: { ...initial, isDefault },
    resolver: zodResolver(schema),
  });
  const { field } = useController({ control: form.control, name: 'isDefault' });

  return (
    <FormPane
      {...pane}
      form={form}
      title={isNew ? t('newCareArea') : format.text(initial.name)}
      description={initial.builtIn ? library('builtIn') : undefined}
      onSave={({ isDefault: chosen, ...area }) => onSave(area, chosen)}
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
