import type { ReactElement } from 'react';

import { showNotice } from '@/components/overlay/notices';
import { Banner } from '@/components/ui/Banner';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { lockMessages } from '@/services/i18n/messages/lock';
import { useSettings } from '@/services/runtime/hooks';
import { useLock } from '@/services/runtime/useLock';

/** Tells the instructor that "Forgot PIN" cleared the PIN, until it is dismissed or a PIN is set. */
export function PinClearedBanner(): ReactElement | null {
  const t = useTranslator(lockMessages);
  const common = useTranslator(commonMessages);
  const format = useFormat();
  const clearedAt = useSettings((settings) => settings.pinClearedAt);
  const dismissPinCleared = useLock((lock) => lock.dismissPinCleared);
  if (clearedAt === null) return null;

  const dismiss = async (): Promise<void> => {
    if (!(await dismissPinCleared())) showNotice(common('saveFailed'), { tone: 'danger' });
  };
  return (
    <Banner
      tone="caution"
      message={t('pinCleared', { date: format.dateTime(clearedAt) })}
      action={{ label: t('dismiss'), onPress: dismiss }}
    />
  );
}
