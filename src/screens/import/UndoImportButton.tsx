import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { showNotice } from '@/components/overlay/notices';
import { Button } from '@/components/ui/Button';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { transferMessages } from '@/services/i18n/messages/transfer';
import { useImportDesk } from '@/services/runtime/transfer/useImport';

/** Shown for as long as the last import is the last change to the library and the scenarios. */
export function UndoImportButton({ onUndone }: { onUndone?: () => void }): ReactElement | null {
  const t = useTranslator(transferMessages);
  const common = useTranslator(commonMessages);
  const desk = useImportDesk();
  const canUndo = useStore(desk.store, ({ undo }) => undo !== null);
  const [busy, setBusy] = useState(false);

  const undo = async (): Promise<void> => {
    setBusy(true);
    const { saved } = await desk.undo();
    setBusy(false);
    showNotice(saved ? t('undone') : common('saveFailed'), { tone: saved ? 'success' : 'danger' });
    if (saved) onUndone?.();
  };
  return canUndo ? <Button icon={Undo} label={t('undoImport')} busy={busy} onPress={undo} /> : null;
}
