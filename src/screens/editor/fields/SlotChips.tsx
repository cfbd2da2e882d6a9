import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/form/Chip';
import { Field, type FieldProps } from '@/components/form/Field';
import { Row } from '@/components/ui/Row';
import { SLOTS, type Slot } from '@/services/pump/slots';

import type { BoundField } from './useFields';

interface SlotChipsProps extends FieldProps, BoundField<Slot[]> {
  offered: readonly Slot[];
}

/** One or more channels. One that is chosen stays in view after its module has gone. */
export function SlotChips(props: SlotChipsProps): ReactElement {
  const { offered, value, onChange, ref, ...field } = props;
  const toggle = (slot: Slot): void =>
    onChange(SLOTS.filter((each) => value.includes(each) !== (each === slot)));
  return (
    <Field {...field}>
      <View ref={ref} role="group" aria-label={field.label}>
        <Row>
          {SLOTS.filter((slot) => offered.includes(slot) || value.includes(slot)).map((slot) => (
            <Chip
              key={slot}
              label={slot}
              selected={value.includes(slot)}
              onPress={() => toggle(slot)}
            />
          ))}
        </Row>
      </View>
    </Field>
  );
}
