import type { ReactElement } from 'react';

import { FieldRow } from '@/components/form/FieldRow';
import { Text } from '@/components/ui/Text';
import type { LimitName, Limits } from '@/services/clinical/limits';
import { useTranslator } from '@/services/i18n/hooks';
import { libraryFormMessages } from '@/services/i18n/messages/libraryForm';

import { FormNumber } from './formFields';
import { LimitBand } from './LimitBand';

/** What a limit comes to on the pump. */
export interface LimitFigure {
  text: string;
  /** The pump would refuse it for another reason first. */
  outOfReach: boolean;
}

interface LimitFieldsProps {
  of: 'dose' | 'bolus';
  limits: Limits;
  unit: string;
  figureAt: (limit: number | null) => LimitFigure | null;
}

/** The four limits, each with what it comes to, and their band. */
export function LimitFields({ of, limits, unit, figureAt }: LimitFieldsProps): ReactElement {
  const t = useTranslator(libraryFormMessages);
  const field = (name: LimitName): ReactElement => {
    const figure = figureAt(limits[name]);
    return (
      <FormNumber
        name={of === 'bolus' ? `bolus.${name}` : name}
        label={t(`${of}.${name}`)}
        unit={unit}
        footer={
          figure && (
            <Text variant="label" tone={figure.outOfReach ? 'caution' : 'info'}>
              {`= ${figure.text}`}
            </Text>
          )
        }
      />
    );
  };

  return (
    <>
      <FieldRow minWidth={190}>
        {field('hardMin')}
        {field('softMin')}
      </FieldRow>
      <FieldRow minWidth={190}>
        {field('softMax')}
        {field('hardMax')}
      </FieldRow>
      <LimitBand limits={limits} />
    </>
  );
}
