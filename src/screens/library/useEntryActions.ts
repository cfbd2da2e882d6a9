import { useConfirm } from '@/components/overlay/ConfirmProvider';
import { showNotice } from '@/components/overlay/notices';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { libraryMessages } from '@/services/i18n/messages/library';
import type { Changes } from '@/services/records/repository';
import { useRuntime } from '@/services/runtime/hooks';

interface EntryActions {
  /** Resolves to whether it was saved. */
  save: (changes: Changes) => Promise<boolean>;
  /** Asks first. */
  remove: (name: string, consequence: string | undefined, changes: Changes) => Promise<void>;
}

/** Saving and deleting from a form, which closes only once the write has worked. */
export function useEntryActions(onDone: () => void): EntryActions {
  const t = useTranslator(libraryMessages);
  const common = useTranslator(commonMessages);
  const confirm = useConfirm();
  const { storage } = useRuntime();

  async function commit(changes: Changes, notice: string): Promise<boolean> {
    const { saved } = await storage.commit(changes);
    if (saved) {
      showNotice(notice, { tone: 'success' });
      onDone();
    }
    return saved;
  }

  return {
    save: (changes) => commit(changes, common('saved')),
    async remove(name, message, changes) {
      const question = {
        title: t('deleteTitle', { name }),
        message,
        confirmLabel: common('delete'),
        destructive: true,
      };
      if (!(await confirm(question))) return;
      if (!(await commit(changes, t('deleted'))))
        showNotice(common('deleteFailed'), { tone: 'danger' });
    },
  };
}
