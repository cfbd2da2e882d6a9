import { useMemo } from 'react';

import { useTranslator } from '@/services/i18n/hooks';
import { controlMessages } from '@/services/i18n/messages/controls';

import type { Question } from './ConfirmDialog';

/** Asked before a changed form is left. */
export function useDiscardQuestion(): Question {
  const t = useTranslator(controlMessages);
  return useMemo(
    () => ({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepEditing'),
      destructive: true,
    }),
    [t],
  );
}
