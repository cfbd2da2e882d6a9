import { useLocalSearchParams, useRouter } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/overlay/Dialog';
import { InstructorPage } from '@/components/page/InstructorPage';
import { useWideLayout } from '@/components/page/useWideLayout';
import { colors } from '@/components/theme';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useShareFile } from '@/screens/files/useShareFile';
import { useLocale, useTranslator } from '@/services/i18n/hooks';
import { logMessages } from '@/services/i18n/messages/log';
import type { Session } from '@/services/records/sessionSchema';
import { CSV_MIME_TYPE } from '@/services/reports/csv';
import { logCsv, logFileName } from '@/services/reports/logCsv';
import { useLive } from '@/services/runtime/hooks';
import { useHistory } from '@/services/runtime/useHistory';
import { useStored } from '@/services/runtime/useStored';

import { SessionList } from './SessionList';
import { SessionLog } from './SessionLog';
import { SessionRow } from './SessionRow';

const SESSIONS_BESIDE_FROM = 940;

export function LogScreen(): ReactElement {
  const t = useTranslator(logMessages);
  const locale = useLocale();
  const router = useRouter();
  const history = useHistory();
  const { share, isSharing } = useShareFile();
  const isWide = useWideLayout(SESSIONS_BESIDE_FROM);
  const [isChoosing, setIsChoosing] = useState(false);

  const liveId = useLive((live) => live.sessionId);
  const sessionId = useLocalSearchParams<{ session?: string }>().session ?? liveId;
  const load = useCallback(() => history.getSession(sessionId), [history, sessionId]);
  const stored = useStored('history', load);
  const found = stored.status === 'ready' ? stored.value : undefined;
  const session = found?.value ?? null;
  const isGone = found?.status === 'missing' && sessionId !== liveId;

  const exportLog = ({ id, startedAt }: Session): Promise<void> =>
    share(() => ({
      name: logFileName(startedAt, locale),
      mimeType: CSV_MIME_TYPE,
      content: logCsv(history.eventPages({ sessionId: id }), locale),
    }));
  const choose = (id: string): void => {
    setIsChoosing(false);
    router.setParams({ session: id });
  };
  const sessions = <SessionList chosenId={sessionId} onChoose={choose} />;

  return (
    <InstructorPage
      title={t('title')}
      scroll={false}
      action={{
        label: t('export'),
        icon: Share,
        busy: isSharing,
        disabled: !session,
        onPress: () => session && exportLog(session),
        testID: 'log-export',
      }}
    >
      <View style={styles.panes}>
        {isWide && <View style={styles.sessions}>{sessions}</View>}
        <View style={styles.events}>
          {!isWide && (
            <SessionRow
              session={session}
              isLive={sessionId === liveId}
              actions={<Button label={t('sessions')} onPress={() => setIsChoosing(true)} />}
            />
          )}
          {isGone ? <EmptyState title={t('missing')} /> : <SessionLog sessionId={sessionId} />}
        </View>
      </View>
      {isChoosing && (
        <Dialog title={t('sessions')} onClose={() => setIsChoosing(false)}>
          {sessions}
        </Dialog>
      )}
    </InstructorPage>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface },
  sessions: { width: '28%', borderRightColor: colors.line, borderRightWidth: 1 },
  events: { flex: 1 },
});
