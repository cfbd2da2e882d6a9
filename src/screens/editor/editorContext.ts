import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Drug } from '@/services/clinical/drugSchema';
import type { Slot } from '@/services/pump/slots';
import type { ScenarioDraft } from '@/services/scenario/authoring/scenarioDraft';
import { within, type Fault } from '@/services/scenario/validation/fault';

import type { Part } from './fields/part';
import type { Scroller } from './scroller';

export interface EditorState {
  draft: ScenarioDraft;
  /** None until a save has been refused. */
  faults: readonly Fault[];
  /** The draft before the last removal. The next edit drops it, as Undo would take that back too. */
  undo: { message: string; draft: ScenarioDraft } | null;
}

export type EditorStore = StoreApi<EditorState>;

export interface Editor {
  store: EditorStore;
  /** The entries of every care area. */
  library: readonly Drug[];
  /** The entries that can be picked in this scenario. */
  drugs: Drug[];
  newId: () => string;
  scroller: Scroller;
}

type StartDraft = ScenarioDraft['initialState'];

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('This part belongs inside the scenario form');
  return editor;
}

export function editDraft(
  store: EditorStore,
  change: (draft: ScenarioDraft) => Partial<ScenarioDraft>,
): void {
  store.setState(({ draft }) => ({ draft: { ...draft, ...change(draft) }, undo: null }));
}

/** Each part of the form reads only what it shows, so a key press draws nothing else again. */
export function useDraft<Value>(select: (draft: ScenarioDraft) => Value): Value {
  return useStore(useEditor().store, ({ draft }) => select(draft));
}

export function useFaults(): readonly Fault[] {
  return useStore(useEditor().store, ({ faults }) => faults);
}

export function useSlots(): Slot[] {
  return useDraft(useShallow(({ initialState }) => initialState.modules.map(({ slot }) => slot)));
}

export function useStepIds(): string[] {
  return useDraft(useShallow(({ steps }) => steps.map(({ id }) => id)));
}

export function useDraftPart<Key extends keyof ScenarioDraft>(key: Key): Part<ScenarioDraft[Key]> {
  const { store } = useEditor();
  return {
    value: useDraft((draft) => draft[key]),
    onChange: (value) => editDraft(store, () => ({ [key]: value })),
    faults: within(useFaults(), [key]),
  };
}

export function useStartPart<Key extends keyof StartDraft>(key: Key): Part<StartDraft[Key]> {
  const { store } = useEditor();
  return {
    value: useDraft(({ initialState }) => initialState[key]),
    onChange: (value) =>
      editDraft(store, ({ initialState }) => ({ initialState: { ...initialState, [key]: value } })),
    faults: within(useFaults(), ['initialState', key]),
  };
}
