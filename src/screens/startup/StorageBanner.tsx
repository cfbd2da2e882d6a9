import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { startupMessages } from '@/services/i18n/messages/startup';
import { useRuntime, useStorageStatus } from '@/services/runtime/hooks';

/** Tells the instructor that something is not being saved. It shows nothing while all is well. */
export function StorageBanner(): ReactElement | null {
  const t = useTranslator(startupMessages);
  const common = useTranslator(commonMessages);
  const { writer } = useRuntime().storage;
  const { problem, writesFailing } = useStorageStatus((status) => status);
  if (problem) {
    return <Banner tone="caution" title={t(`${problem}.title`)} message={t(`${problem}.text`)} />;
  }
  if (!writesFailing) return null;
  return (
    <Banner
      tone="danger"
      title={t('writesFailingTitle')}
      message={t('writesFailingText')}
      action={{ label: common('tryAgain'), onPress: () => void writer.flush() }}
    />
  );
}
