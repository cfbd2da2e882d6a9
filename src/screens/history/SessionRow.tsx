import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { debriefMessages } from '@/services/i18n/messages/debrief';
import { historyMessages } from '@/services/i18n/messages/history';
import type { Session } from '@/services/records/sessionSchema';
import { useLive } from '@/services/runtime/hooks';
import { joinFacts } from '@/utils/joinFacts';

import { useDeleting } from './useDeleting';

interface SessionRowProps {
  session: Session;
  selected: boolean;
  onOpen: (sessionId: string) => void;
  onRename: (session: Session) => void;
}

export const SessionRow = memo(function SessionRow({
  session,
  selected,
  onOpen,
  onRename,
}: SessionRowProps): ReactElement {
  const t = useTranslator(historyMessages);
  const debriefText = useTranslator(debriefMessages);
  const common = useTranslator(commonMessages);
  const format = useFormat();
  const { deleteSession } = useDeleting();
  const { id, scenarioName, startedAt, label } = session;
  const isLive = useLive(({ sessionId }) => sessionId === id);
  const title = scenarioName ? format.text(scenarioName) : debriefText('noScenario');
  const name = `${title} (${[label, format.dateTime(startedAt)].filter(Boolean).join(', ')})`;
  const about = (action: string): string => t('onSession', { action, session: name });
  const openLog = (): void => router.push({ pathname: '/log', params: { session: id } });

  return (
    <ListRow
      title={title}
      subtitle={joinFacts([format.time(startedAt), label])}
      selected={selected}
      onPress={() => onOpen(id)}
      testID="session-row"
      actions={
        <>
          <IconButton icon={Pencil} label={about(t('rename'))} onPress={() => onRename(session)} />
          <IconButton icon={ScrollText} label={about(debriefText('openLog'))} onPress={openLog} />
          <IconButton
            icon={Trash}
            tone="danger"
            label={about(common('delete'))}
            onPress={() => deleteSession(id, name)}
          />
        </>
      }
    >
      {isLive && <Badge tone="info" label={t('current')} />}
    </ListRow>
  );
});
