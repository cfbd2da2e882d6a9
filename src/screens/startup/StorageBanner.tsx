import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useTranslator } from '@/services/i18n/hooks';
import { startupMessages } from '@/services/i18n/messages/startup';
import { useStorageStatus } from '@/services/runtime/hooks';

/** Tells the instructor that something is not being saved. It shows nothing while all is well. */
export function StorageBanner(): ReactElement | null {
  const t = useTranslator(startupMessages);
  const { problem, writesFailing } = useStorageStatus((status) => status);
  if (problem) {
    return <Banner tone="caution" title={t(`${problem}.title`)} message={t(`${problem}.text`)} />;
  }
  if (!writesFailing) return null;
  return <Banner tone="danger" title={t('writesFailingTitle')} message={t('writesFailingText')} />;
}
