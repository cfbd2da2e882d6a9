import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useConfirm } from '@/components/overlay/ConfirmProvider';
import { showNotice } from '@/components/overlay/notices';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { LibraryFileActions } from '@/screens/import/LibraryFileActions';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { libraryMessages } from '@/services/i18n/messages/library';
import { useRuntime } from '@/services/runtime/hooks';

/** What is done to the library as a whole. */
export function LibraryActions(): ReactElement {
  const t = useTranslator(libraryMessages);
  const common = useTranslator(commonMessages);
  const confirm = useConfirm();
  const { library } = useRuntime();

  const restore = async (): Promise<void> => {
    const question = {
      title: t('restoreTitle'),
      message: t('restoreMessage'),
      confirmLabel: t('restoreConfirm'),
    };
    if (!(await confirm(question))) return;
    const { saved } = await library.restoreBuiltIns();
    if (saved) showNotice(t('restored'), { tone: 'success' });
    else showNotice(common('saveFailed'), { tone: 'danger' });
  };

  return (
    <Row style={styles.actions}>
      <LibraryFileActions />
      <Button variant="quiet" icon={RotateCcw} label={t('restore')} onPress={restore} />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 0 },
});
