import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useConfirm } from '@/components/overlay/ConfirmProvider';
import { showNotice } from '@/components/overlay/notices';
import { InstructorPage } from '@/components/page/InstructorPage';
import { useWideLayout } from '@/components/page/useWideLayout';
import { space } from '@/components/theme';
import { Banner } from '@/components/ui/Banner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useLocale, useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { importMessages } from '@/services/i18n/messages/import';
import { modesOf, type FilePreview } from '@/services/runtime/transfer/previewFile';
import { useImportDesk } from '@/services/runtime/transfer/useImport';
import type { MergeMode } from '@/services/transfer/merge/libraryChanges';

import { DonePage } from './DonePage';
import { FileCard } from './FileCard';
import { Outcome } from './Outcome';
import { outcomeLines } from './outcomeLines';
import { Questions, type ChoiceProps } from './Questions';
import { ColumnsSection } from './SheetAndColumns';

const SIDE_BY_SIDE_WIDTH = 1120;

interface PreviewPageProps extends ChoiceProps {
  name: string;
  preview: FilePreview;
  /** How far the next preview is, while a changed choice is being worked out. */
  reading: number | null;
}

export function PreviewPage({ name, preview, reading, ...choice }: PreviewPageProps): ReactElement {
  const t = useTranslator(importMessages);
  const common = useTranslator(commonMessages);
  const locale = useLocale();
  const ask = useConfirm();
  const desk = useImportDesk();
  const [mode, setMode] = useState<MergeMode>(preview.suggestedMode);
  const [saving, setSaving] = useState<number | 'done' | null>(null);
  const lines = useMemo(() => outcomeLines(preview, mode, locale), [preview, mode, locale]);
  const isSideBySide = useWideLayout() && preview.kind === 'library';
  const title = t(`title.${preview.kind}`);

  const confirm = async (): Promise<void> => {
    const losesWork =
      preview.kind === 'backup' && mode !== 'keep' && preview.suggestedMode === 'keep';
    const question = { title: t('overwriteTitle'), message: t('overwriteMessage') };
    if (losesWork && !(await ask({ ...question, confirmLabel: t('overwrite'), destructive: true })))
      return;
    setSaving(0);
    const { saved } = await desk.confirm(preview, mode, setSaving);
    setSaving(saved ? 'done' : null);
    if (!saved) showNotice(common('saveFailed'), { tone: 'danger' });
  };

  if (saving === 'done') return <DonePage kind={preview.kind} name={name} lines={lines} />;
  if (saving !== null) {
    return (
      <InstructorPage title={title}>
        <ProgressBar label={t('saving')} done={saving} />
      </InstructorPage>
    );
  }

  const plainLabel = mode === 'replace' ? 'confirmReplace' : 'confirm';
  const action = {
    label: t(preview.kind === 'backup' ? 'confirmRestore' : plainLabel),
    onPress: confirm,
    disabled: reading !== null || modesOf(preview).length === 0,
    testID: 'import-confirm',
  };
  return (
    <InstructorPage
      title={title}
      action={action}
      maxWidth={isSideBySide ? SIDE_BY_SIDE_WIDTH : undefined}
    >
      <View style={[styles.panes, isSideBySide && styles.sideBySide]} testID="import-preview">
        <View style={[styles.results, isSideBySide && styles.mainPane]}>
          <FileCard name={name} preview={preview} {...choice} />
          {reading ? <ProgressBar label={t('reading', { name })} done={reading} /> : null}
          <Banner message={t('trainingOnly')} />
          {preview.kind === 'library' && <Questions preview={preview} {...choice} />}
          {preview.outcome && (
            <Outcome preview={preview} lines={lines} mode={mode} onMode={setMode} />
          )}
        </View>
        {preview.kind === 'library' && (
          <View style={isSideBySide && styles.sidePane}>
            <ColumnsSection preview={preview} {...choice} />
          </View>
        )}
      </View>
    </InstructorPage>
  );
}

const styles = StyleSheet.create({
  panes: { gap: space.xl },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  results: { gap: space.lg },
  mainPane: { flex: 5 },
  sidePane: { flex: 3 },
});
