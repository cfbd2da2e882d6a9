import { router, useLocalSearchParams } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactElement } from 'react';

import { InstructorPage } from '@/components/page/InstructorPage';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTranslator } from '@/services/i18n/hooks';
import { debriefMessages } from '@/services/i18n/messages/debrief';
import { historyMessages } from '@/services/i18n/messages/history';
import { useLive } from '@/services/runtime/hooks';

import { SessionDebrief } from './SessionDebrief';
import { useDebrief } from './useDebrief';
import { useRunAgain } from './useRunAgain';

const PAGE_WIDTH = 960;

export function DebriefScreen(): ReactElement {
  const t = useTranslator(debriefMessages);
  const historyText = useTranslator(historyMessages);
  const { session } = useLocalSearchParams<{ session?: string }>();
  // "Run again" starts another session, which must not take this one's place as the page closes.
  const [openedOn] = useState(useLive((live) => live.sessionId));
  const reading = useDebrief(session ?? openedOn);
  const runAgain = useRunAgain(reading.value?.debrief.scenario);
  const absence = reading.isLive ? 'empty' : 'missing';

  return (
    <InstructorPage title={t('title')} maxWidth={PAGE_WIDTH} testID="debrief" action={runAgain}>
      <SessionDebrief
        reading={reading}
        absent={
          <EmptyState
            icon={ClipboardList}
            title={t(`${absence}.title`)}
            message={t(`${absence}.message`)}
            action={{ label: historyText('title'), onPress: () => router.replace('/history') }}
          />
        }
      />
    </InstructorPage>
  );
}
