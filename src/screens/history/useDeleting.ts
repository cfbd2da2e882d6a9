import { useConfirm } from '@/components/overlay/ConfirmProvider';
import { hideNotice, showNotice } from '@/components/overlay/notices';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { historyMessages } from '@/services/i18n/messages/history';
import { useLive } from '@/services/runtime/hooks';
import type { SaveResult } from '@/services/runtime/saving/storage';
import { useHistory } from '@/services/runtime/useHistory';

interface Deleting {
  deleteSession: (id: string, name: string) => Promise<void>;
  eraseAll: () => Promise<void>;
}

/** Each asks first, and warns where the session on the pump goes too. */
export function useDeleting(): Deleting {
  const t = useTranslator(historyMessages);
  const common = useTranslator(commonMessages);
  const history = useHistory();
  const confirm = useConfirm();
  const liveId = useLive(({ sessionId, state, practiceEvents }) =>
    state.lastSeq > 0 && !practiceEvents ? sessionId : null,
  );

  async function ask(
    question: { title: string; message: string; confirmLabel: string },
    clearsPump: boolean,
    remove: () => Promise<SaveResult>,
  ): Promise<void> {
    const message = clearsPump ? `${question.message} ${t('delete.live')}` : question.message;
    if (!(await confirm({ ...question, message, destructive: true }))) return;
    // Erasing a long history takes seconds.
    showNotice(t('delete.busy'), { stays: true });
    if ((await remove()).saved) hideNotice();
    else showNotice(common('deleteFailed'), { tone: 'danger' });
  }

  return {
    deleteSession: (id, session) =>
      ask(
        {
          title: t('delete.title'),
          message: t('delete.message', { session }),
          confirmLabel: common('delete'),
        },
        id === liveId,
        () => history.deleteSession(id),
      ),
    eraseAll: () =>
      ask(
        {
          title: t('eraseAll.title'),
          message: t('eraseAll.message'),
          confirmLabel: t('eraseAll.confirm'),
        },
        liveId !== null,
        history.eraseAll,
      ),
  };
}
