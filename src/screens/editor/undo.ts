import { useEffect } from 'react';
import { useStore } from 'zustand';

import { hideNotice, showNotice } from '@/components/overlay/notices';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';

import { editDraft, useEditor } from './editorContext';

/** Makes a change that takes something away, and offers to undo it. */
export function useUndoable(): (message: string, change: () => void) => void {
  const { store } = useEditor();
  return (message, change) => {
    const { draft } = store.getState();
    change();
    store.setState({ undo: { message, draft } });
  };
}

/** Shows the notice for as long as there is something to undo. */
export function UndoOffer(): null {
  const common = useTranslator(commonMessages);
  const { store } = useEditor();
  const undo = useStore(store, (state) => state.undo);

  useEffect(() => {
    if (!undo) return undefined;
    const onPress = (): void => editDraft(store, () => undo.draft);
    showNotice(undo.message, { action: { label: common('undo'), onPress } });
    return hideNotice;
  }, [undo, store, common]);
  return null;
}
