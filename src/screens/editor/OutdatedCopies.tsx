import { useMemo, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { editorMessages } from '@/services/i18n/messages/editor';
import { changedEntries } from '@/services/scenario/authoring/drugCopies';

import { useDraftPart, useEditor } from './editorContext';
import { useUndoable } from './undo';

/** An edit of the library changes no scenario, so it is offered here and left to the author. */
export function OutdatedCopies(): ReactElement | null {
  const t = useTranslator(editorMessages);
  const format = useFormat();
  const undoably = useUndoable();
  const { library } = useEditor();
  const { value: copies, onChange } = useDraftPart('drugs');
  const changed = useMemo(() => changedEntries(copies, library), [copies, library]);
  if (changed.length === 0) return null;

  const update = (): void =>
    onChange(copies.map((copy) => changed.find(({ id }) => id === copy.id) ?? copy));
  return (
    <Banner
      message={t('outdated', { drugs: changed.map(format.drug).join('; ') })}
      action={{ label: t('update'), onPress: () => undoably(t('updated'), update) }}
    />
  );
}
