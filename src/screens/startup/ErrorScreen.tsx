import type { ErrorBoundaryProps } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { startupMessages } from '@/services/i18n/messages/startup';
import { useRuntime } from '@/services/runtime/hooks';

import { MessageCard } from './MessageCard';

/** The runtime lives outside the screens, so the pump runs on behind this one. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const common = useTranslator(commonMessages);
  const t = useTranslator(startupMessages);
  const { session, lock } = useRuntime();

  function backToPump(): void {
    // The instructor's screens show only while unlocked, so locking is the way back.
    lock.getState().lock();
    void retry();
  }

  function resetPump(): void {
    session.newPatient();
    backToPump();
  }

  return (
    <MessageCard
      icon={Wrench}
      title={t('errorTitle')}
      actions={[
        { label: t('resetPump'), onPress: resetPump },
        { label: common('backToPump'), variant: 'primary', onPress: backToPump },
      ]}
    >
      <Text role="alert">{`${t('errorText')} ${t('errorAgain')}`}</Text>
      <Text variant="caption" tone="quiet" selectable>
        {error.message}
      </Text>
    </MessageCard>
  );
}
