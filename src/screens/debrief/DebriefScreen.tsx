import { router, useLocalSearchParams } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';

import { InstructorPage } from '@/components/page/InstructorPage';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { useRunScenario } from '@/screens/scenarios/useRunScenario';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { debriefMessages } from '@/services/i18n/messages/debrief';
import { historyMessages } from '@/services/i18n/messages/history';
import { useLive } from '@/services/runtime/hooks';

import { DebriefReport } from './DebriefReport';
import { useDebrief } from './useDebrief';

const PAGE_WIDTH = 960;

export function DebriefScreen(): ReactElement {
  const t = useTranslator(debriefMessages);
  const common = useTranslator(commonMessages);
  const historyText = useTranslator(historyMessages);
  const runScenario = useRunScenario();
  const { session } = useLocalSearchParams<{ session?: string }>();
  // "Run again" starts another session, which must not take this one's place as the page closes.
  const [openedOn] = useState(useLive((live) => live.sessionId));
  const { status, value, isLive, refresh } = useDebrief(session ?? openedOn);
  const scenario = value?.debrief.scenario;
  const absence = isLive ? 'empty' : 'missing';

  return (
    <InstructorPage
      title={t('title')}
      maxWidth={PAGE_WIDTH}
      testID="debrief"
      action={
        scenario
          ? { label: t('runAgain'), icon: RotateCcw, onPress: () => runScenario(scenario) }
          : undefined
      }
    >
      {status === 'loading' && <Loading />}
      {status === 'failed' && (
        <Banner
          tone="danger"
          message={t('loadFailed')}
          action={{ label: common('tryAgain'), onPress: refresh }}
        />
      )}
      {status === 'ready' && !value && (
        <EmptyState
          icon={ClipboardList}
          title={t(`${absence}.title`)}
          message={t(`${absence}.message`)}
          action={{ label: historyText('title'), onPress: () => router.replace('/history') }}
        />
      )}
      {status === 'ready' && value && (
        <DebriefReport {...value} isLive={isLive} onRefresh={refresh} />
      )}
    </InstructorPage>
  );
}
