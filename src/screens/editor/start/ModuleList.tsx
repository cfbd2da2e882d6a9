import type { ReactElement } from 'react';

import { Checkbox } from '@/components/form/Checkbox';
import { FieldRow } from '@/components/form/FieldRow';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { Row } from '@/components/ui/Row';
import { useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { editorStartMessages } from '@/services/i18n/messages/editorStart';
import { MODULE_TYPES, SLOTS, type Slot } from '@/services/pump/slots';
import {
  idleModule,
  newSecondary,
  withModuleType,
  type ModuleDraft,
} from '@/services/scenario/authoring/moduleDraft';

import { AddButton } from '../AddButton';
import { useStartPart } from '../editorContext';
import { FaultText } from '../FaultText';
import { itemsOf, partOf, type Part } from '../fields/part';
import { Group } from '../Group';
import { PrimaryLine } from './PrimaryLine';
import { SecondaryLine } from './SecondaryLine';

function ModuleFields(module: Part<ModuleDraft>): ReactElement {
  const t = useTranslator(editorStartMessages);
  const term = useTranslator(clinicalMessages);
  const secondary = partOf(module, 'secondary');
  const takesSecondary = module.value.type === 'pump' && !secondary.value;
  return (
    <>
      <FieldRow minWidth={300}>
        <SegmentedControl
          label={t('moduleType')}
          variant="inline"
          options={MODULE_TYPES.map((value) => ({ value, label: term(`moduleType.${value}`) }))}
          value={module.value.type}
          onChange={(type) => module.onChange(withModuleType(module.value, type))}
        />
        <Checkbox label={t('attached')} {...partOf(module, 'attached')} />
      </FieldRow>
      <PrimaryLine {...module}>
        {takesSecondary && (
          <AddButton label={t('addSecondary')} onPress={() => secondary.onChange(newSecondary())} />
        )}
      </PrimaryLine>
      {secondary.value && (
        <Group title={t('secondary')} onRemove={() => secondary.onChange(null)}>
          <SecondaryLine {...secondary} value={secondary.value} />
        </Group>
      )}
    </>
  );
}

export function ModuleList(): ReactElement {
  const t = useTranslator(editorStartMessages);
  const modules = useStartPart('modules');
  const free = SLOTS.filter((slot) => modules.value.every((module) => module.slot !== slot));

  function add(slot: Slot): void {
    const all = [...modules.value, idleModule(slot)];
    modules.onChange(all.sort((a, b) => SLOTS.indexOf(a.slot) - SLOTS.indexOf(b.slot)));
  }

  return (
    <>
      {itemsOf(modules).map(({ onRemove, ...module }) => (
        <Group
          key={module.value.slot}
          look="card"
          title={t('module', { slot: module.value.slot })}
          onRemove={modules.value.length > 1 ? onRemove : undefined}
        >
          <ModuleFields {...module} />
        </Group>
      ))}
      <FaultText faults={modules.faults} />
      {free.length > 0 && (
        <Row>
          {free.map((slot) => (
            <AddButton key={slot} label={t('addModule', { slot })} onPress={() => add(slot)} />
          ))}
        </Row>
      )}
    </>
  );
}
