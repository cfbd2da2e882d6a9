import { useCallback, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import type { FieldProps } from '@/components/form/Field';
import { Select } from '@/components/form/Select';
import { TextField } from '@/components/form/TextField';
import { TimeOffsetField } from '@/components/form/TimeOffsetField';
import { useLocale, useTranslator } from '@/services/i18n/hooks';
import { editorStepMessages } from '@/services/i18n/messages/editorSteps';
import type { ModuleDraft } from '@/services/scenario/authoring/moduleDraft';
import { withEvent, withSlot, type StepDraft } from '@/services/scenario/authoring/stepDraft';
import { triggerKey } from '@/services/scenario/triggerKeys';

import { useEditor } from '../editorContext';
import { partOf, type Part } from '../fields/part';
import type { Column, GridLayout } from './gridLayout';
import type { StepGrid, TypedColumn } from './stepGrid';
import type { StepOptions } from './useStepOptions';

export interface RowProps {
  index: number;
  grid: StepGrid;
  layout: GridLayout;
  options: StepOptions;
}

interface CellProps<Which extends Column> extends RowProps {
  step: Part<StepDraft>;
  column: Which;
}

/** Enter moves on and leaves the keyboard up. A browser knows only the older of the two props. */
const ENTER_MOVES_ON = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  blurOnSubmit: false,
} as const;

function useCellProps({ step, column, layout }: CellProps<Column>): FieldProps {
  const t = useTranslator(editorStepMessages);
  return {
    label: t(`column.${column}`),
    variant: layout.kind === 'cards' ? 'field' : 'cell',
    invalid: partOf(step, column).faults.length > 0,
    style: layout.cells[column],
  };
}

function TypedCell(props: CellProps<TypedColumn>): ReactElement {
  const { step, column, index, grid } = props;
  const t = useTranslator(editorStepMessages);
  const { language } = useLocale();
  const { id, cue } = step.value;
  const attach = useCallback(
    (input: TextInput | null) => grid.attachCell(id, column, input),
    [grid, id, column],
  );
  const cell = {
    ...ENTER_MOVES_ON,
    ...useCellProps(props),
    ref: attach,
    onSubmitEditing: () => grid.leaveCell(index, column),
  };

  if (column === 'cue') {
    return (
      <TextField
        {...cell}
        placeholder={t('cuePlaceholder')}
        value={cue[language]}
        onChange={(text) => partOf(step, 'cue').onChange({ ...cue, [language]: text })}
      />
    );
  }
  const { value, onChange } = partOf(step, 'offsetSec');
  return (
    <TimeOffsetField
      {...cell}
      selectTextOnFocus
      value={value}
      onChange={onChange}
      onUnreadable={onChange}
    />
  );
}

function PickedCell(props: CellProps<Exclude<Column, TypedColumn>>): ReactElement {
  const { step, column, options } = props;
  const { store } = useEditor();
  const cell = useCellProps(props);
  const { value, onChange } = step;
  const modules = (): ModuleDraft[] => store.getState().draft.initialState.modules;

  function chooseTrigger(key: string): void {
    const waitFor = options.waitFor.find((option) => option.value === key)?.trigger ?? null;
    onChange({ ...value, waitFor });
  }

  switch (column) {
    case 'waitFor':
      return (
        <Select
          {...cell}
          options={options.waitFor}
          value={triggerKey(value.waitFor)}
          onChange={chooseTrigger}
        />
      );
    case 'moduleSlot':
      return (
        <Select
          {...cell}
          options={options.moduleSlot}
          value={value.moduleSlot}
          placeholder={value.moduleSlot ?? undefined}
          onChange={(slot) => onChange(withSlot(value, slot, modules()))}
        />
      );
    case 'event':
      return (
        <Select
          {...cell}
          options={options.event}
          value={value.event}
          onChange={(event) => onChange(withEvent(value, event, modules()))}
        />
      );
    case 'power':
      return <Select {...cell} options={options.power} {...partOf(step, 'power')} />;
    case 'clockSpeed':
      return <Select {...cell} options={options.clockSpeed} {...partOf(step, 'clockSpeed')} />;
  }
}

export function StepCell({ column, ...row }: CellProps<Column>): ReactElement {
  if (column === 'offsetSec' || column === 'cue') return <TypedCell {...row} column={column} />;
  return <PickedCell {...row} column={column} />;
}
