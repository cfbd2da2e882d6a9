import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { historyMessages } from '@/services/i18n/messages/history';

interface ReadProblemsProps {
  hasFailed: boolean;
  unreadable: number;
  onRetry: () => void;
}

export function ReadProblems({
  hasFailed,
  unreadable,
  onRetry,
}: ReadProblemsProps): ReactElement | null {
  const t = useTranslator(historyMessages);
  const common = useTranslator(commonMessages);
  const retry = { label: common('tryAgain'), onPress: onRetry };
  if (hasFailed) return <Banner tone="danger" message={t('readFailed')} action={retry} />;
  return unreadable > 0 ? (
    <Banner tone="caution" message={t('unreadable', { count: unreadable })} />
  ) : null;
}
