import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Loading } from '@/components/ui/Loading';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { debriefMessages } from '@/services/i18n/messages/debrief';

import { DebriefReport } from './DebriefReport';
import type { DebriefReading } from './useDebrief';

interface SessionDebriefProps {
  reading: DebriefReading;
  /** Shown where no such session is recorded. */
  absent: ReactElement;
  /** Stands before the session's own buttons. */
  action?: ReactNode;
}

export function SessionDebrief({ reading, absent, action }: SessionDebriefProps): ReactElement {
  const t = useTranslator(debriefMessages);
  const common = useTranslator(commonMessages);
  const { status, value, isLive, refresh } = reading;
  if (status === 'loading') return <Loading />;
  if (status === 'failed') {
    const retry = { label: common('tryAgain'), onPress: refresh };
    return <Banner tone="danger" message={t('loadFailed')} action={retry} />;
  }
  if (!value) return absent;
  return <DebriefReport {...value} isLive={isLive} onRefresh={refresh} action={action} />;
}
