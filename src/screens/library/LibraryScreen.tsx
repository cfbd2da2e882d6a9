import Hospital from 'lucide-react-native/icons/hospital';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { SegmentedControl } from '@/components/form/SegmentedControl';
import { InstructorPage } from '@/components/page/InstructorPage';
import { ListDetail } from '@/components/page/ListDetail';
import { useWideLayout } from '@/components/page/useWideLayout';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTranslator } from '@/services/i18n/hooks';
import { libraryMessages } from '@/services/i18n/messages/library';
import { blankCareArea, blankDrug } from '@/services/library/entries';
import { useCareAreas, useServices } from '@/services/runtime/hooks';

import { CareAreaForm } from './CareAreaForm';
import { CareAreaList } from './CareAreaList';
import { DrugForm } from './DrugForm';
import { DrugList } from './DrugList';
import { LibraryActions } from './LibraryActions';
import { useDefaultCareAreaId } from './useDefaultCareAreaId';
import { useOpenEntry, type OpenEntry } from './useOpenEntry';

type Tab = OpenEntry['kind'];

const TABS: readonly Tab[] = ['drug', 'careArea'];
const TAB_ICONS = { drug: Pill, careArea: Hospital };

export function LibraryScreen(): ReactElement {
  const t = useTranslator(libraryMessages);
  const { secrets } = useServices();
  const isWide = useWideLayout();
  const defaultAreaId = useDefaultCareAreaId();
  const { entry, open, close, setChanged } = useOpenEntry();
  const [tab, setTab] = useState<Tab>('drug');
  const [filterId, setFilterId] = useState<string | null>(null);
  const shownAreaId = useCareAreas().find(({ id }) => id === filterId)?.id;
  const selectedId = entry?.initial.id;

  const add = (): void => {
    const id = secrets.randomId();
    const careAreaId = shownAreaId ?? defaultAreaId ?? '';
    if (tab === 'drug') void open({ kind: tab, initial: blankDrug(id, careAreaId), isNew: true });
    else void open({ kind: tab, initial: blankCareArea(id), isNew: true });
  };
  const select = (chosen: OpenEntry): void => {
    if (chosen.initial.id !== selectedId) void open(chosen);
  };
  const switchTab = async (chosen: Tab): Promise<void> => {
    if (chosen !== tab && (await open(null))) setTab(chosen);
  };
  const cancel = (): void => void open(null);

  const tabOptions = TABS.map((value) => ({ value, label: t(`${value}.tab`) }));
  const tabs = (
    <SegmentedControl
      variant="inline"
      label={t('show')}
      options={tabOptions}
      value={tab}
      onChange={switchTab}
    />
  );
  const list =
    tab === 'drug' ? (
      <DrugList
        tabs={tabs}
        actions={<LibraryActions />}
        careAreaId={shownAreaId}
        onCareAreaChange={setFilterId}
        selectedId={selectedId}
        onSelect={(initial) => select({ kind: 'drug', initial, isNew: false })}
      />
    ) : (
      <CareAreaList
        tabs={tabs}
        selectedId={selectedId}
        onSelect={(initial) => select({ kind: 'careArea', initial, isNew: false })}
      />
    );

  const formOf = (shown: OpenEntry): ReactElement => {
    const props = { isNew: shown.isNew, onChanged: setChanged, onCancel: cancel, onDone: close };
    if (shown.kind === 'careArea')
      return <CareAreaForm key={selectedId} {...props} initial={shown.initial} />;
    const duplicate = (): void => {
      const initial = { ...shown.initial, id: secrets.randomId(), builtIn: false };
      void open({ kind: 'drug', initial, isNew: true });
    };
    return <DrugForm key={selectedId} {...props} initial={shown.initial} onDuplicate={duplicate} />;
  };

  const coversList = entry !== null && !isWide;
  return (
    <InstructorPage
      title={t('title')}
      scroll={false}
      action={coversList ? undefined : { label: t(`${tab}.add`), icon: Plus, onPress: add }}
      onBack={coversList ? cancel : undefined}
    >
      <ListDetail
        list={list}
        detail={entry && formOf(entry)}
        placeholder={
          <EmptyState
            icon={TAB_ICONS[tab]}
            title={t(`${tab}.choose`)}
            message={t(`${tab}.chooseHelp`)}
          />
        }
      />
    </InstructorPage>
  );
}
