import type { TextInput } from 'react-native';

import {
  withNewStep,
  withStepCopied,
  withStepMoved,
  type StepDraft,
} from '@/services/scenario/authoring/stepDraft';

import { editDraft, type Editor } from '../editorContext';
import { createRowDrag, type RowDrag } from './rowDrag';
import { createRowWindow, type RowWindow } from './rowWindow';

export type TypedColumn = 'offsetSec' | 'cue';

/** All that a row can do to the grid. It never changes, so typing in one row draws no other. */
export interface StepGrid {
  drag: RowDrag;
  window: RowWindow;
  noteHeight: (id: string, height: number) => void;
  add: () => void;
  change: (step: StepDraft) => void;
  duplicate: (index: number) => void;
  remove: (index: number) => void;
  move: (from: number, to: number) => void;
  attachCell: (id: string, column: TypedColumn, input: TextInput | null) => void;
  /** As Enter does in a spreadsheet: down the column, and from the last time across to its cue. */
  leaveCell: (index: number, column: TypedColumn) => void;
}

export function createStepGrid({ store, newId, scroller }: Editor): StepGrid {
  const cells: Record<TypedColumn, Map<string | undefined, TextInput>> = {
    offsetSec: new Map(),
    cue: new Map(),
  };
  const ids = (): string[] => store.getState().draft.steps.map(({ id }) => id);
  const heightOf = new Map<string, number>();
  const heights = (): number[] => ids().map((id) => heightOf.get(id) ?? 0);
  const edit = (change: (steps: StepDraft[]) => StepDraft[]): void =>
    editDraft(store, ({ steps }) => ({ steps: change(steps) }));
  const move = (from: number, to: number): void => edit((steps) => withStepMoved(steps, from, to));

  return {
    drag: createRowDrag({ heights, move }, scroller),
    window: createRowWindow(heights, scroller),
    noteHeight: (id, height) => void heightOf.set(id, height),
    add: () => edit((steps) => withNewStep(steps, newId())),
    change: (step) => edit((steps) => steps.map((each) => (each.id === step.id ? step : each))),
    duplicate: (index) => edit((steps) => withStepCopied(steps, index, newId)),
    remove: (index) => edit((steps) => steps.filter((_step, at) => at !== index)),
    move,
    attachCell(id, column, input) {
      if (input) cells[column].set(id, input);
      else cells[column].delete(id);
    },
    leaveCell(index, column) {
      const [id, idBelow] = ids().slice(index);
      const below = cells[column].get(idBelow);
      if (below) below.focus();
      else if (column === 'offsetSec') cells.cue.get(id)?.focus();
      else cells.cue.get(id)?.blur();
    },
  };
}
