import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/components/theme';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { PrintButtons } from '@/screens/files/PrintButtons';
import { RenameSheet } from '@/screens/history/RenameSheet';
import { useFormat, useLocale, useTranslator } from '@/services/i18n/hooks';
import { debriefMessages } from '@/services/i18n/messages/debrief';
import { historyMessages } from '@/services/i18n/messages/history';
import type { Session } from '@/services/records/sessionSchema';
import { debriefHtml } from '@/services/reports/debriefHtml';
import type { DebriefPage } from '@/services/reports/debriefPage';

interface SessionHeadingProps {
  session: Session;
  page: DebriefPage;
  action?: ReactNode;
  /** For a session that is still going on. */
  onRefresh: (() => void) | undefined;
}

export function SessionHeading({
  session,
  page,
  action,
  onRefresh,
}: SessionHeadingProps): ReactElement {
  const t = useTranslator(debriefMessages);
  const locale = useLocale();
  const fileName = `${t('fileName')}-${useFormat().isoDate(session.startedAt)}.pdf`;
  const historyText = useTranslator(historyMessages);
  const [isRenaming, setIsRenaming] = useState(false);
  const openLog = (): void => router.push({ pathname: '/log', params: { session: session.id } });
  return (
    <View style={styles.heading}>
      <View>
        <Text variant="heading" style={styles.title}>
          {page.title}
        </Text>
        <Text tone="quiet">{page.byline}</Text>
      </View>
      <Row>
        {action}
        <Button
          icon={Pencil}
          label={historyText(session.label ? 'rename' : 'label')}
          onPress={() => setIsRenaming(true)}
        />
        {!page.isEmpty && (
          <PrintButtons fileName={fileName} makeHtml={() => debriefHtml(page, locale)} />
        )}
        <Button icon={ScrollText} label={t('openLog')} onPress={openLog} />
        {onRefresh && <Button icon={RefreshCw} label={t('refresh')} onPress={onRefresh} />}
      </Row>
      {page.notices.length > 0 && <Banner message={page.notices.join(' ')} />}
      {isRenaming && <RenameSheet session={session} onClose={() => setIsRenaming(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.md },
  title: { fontSize: 26 },
});
