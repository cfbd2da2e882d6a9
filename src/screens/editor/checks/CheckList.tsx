import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BilingualField } from '@/components/form/BilingualField';
import { OptionSheet } from '@/components/form/OptionSheet';
import { colors, space } from '@/components/theme';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/services/i18n/hooks';
import { checkMessages } from '@/services/i18n/messages/checks';
import { editorCheckMessages } from '@/services/i18n/messages/editorChecks';
import {
  CHECK_KINDS,
  newCheck,
  type CheckDraft,
  type CheckKind,
} from '@/services/scenario/authoring/checkDraft';
import { within } from '@/services/scenario/validation/fault';

import { AddButton } from '../AddButton';
import { Disclosure } from '../Disclosure';
import {
  editDraft,
  useDraft,
  useDraftPart,
  useEditor,
  useFaults,
  useSlots,
} from '../editorContext';
import type { Part } from '../fields/part';
import { useFields } from '../fields/useFields';
import { RemoveButton } from '../Group';
import { ActionCheck, CountCheck, SequenceCheck } from './ActionChecks';
import { TimeLimitCheck, VolumeCheck } from './DeliveryChecks';
import { Sentence } from './Sentence';
import { SetCheck } from './SetCheck';

function ObservedCheck(check: Part<CheckDraft<'observed'>>): ReactElement {
  const t = useTranslator(editorCheckMessages);
  const { field } = useFields(check);
  return (
    <BilingualField variant="inline" label={t('observed')} style={styles.wide} {...field('text')} />
  );
}

function CheckSentence({ value, ...check }: Part<CheckDraft>): ReactElement {
  switch (value.kind) {
    case 'set':
      return <SetCheck {...check} value={value} />;
    case 'action':
      return <ActionCheck {...check} value={value} />;
    case 'sequence':
      return <SequenceCheck {...check} value={value} />;
    case 'count':
      return <CountCheck {...check} value={value} />;
    case 'gap':
    case 'excess':
      return <TimeLimitCheck {...check} value={value} />;
    case 'volume':
      return <VolumeCheck {...check} value={value} />;
    case 'setAsOrdered':
      return <Sentence message="sentence.setAsOrdered" />;
    case 'observed':
      return <ObservedCheck {...check} value={value} />;
  }
}

function useKindName(): (kind: CheckKind) => string {
  const t = useTranslator(editorCheckMessages);
  const debrief = useTranslator(checkMessages);
  return (kind) => (kind === 'setAsOrdered' ? t('asOrdered') : debrief(`kind.${kind}`));
}

/** It reads its own check, so typing in one draws no other. */
const CheckRow = memo(function CheckRow({ index }: { index: number }): ReactElement | null {
  const t = useTranslator(editorCheckMessages);
  const nameOf = useKindName();
  const { store } = useEditor();
  const value = useDraft(({ checks }) => checks[index]);
  const faults = within(useFaults(), ['checks', index]);
  if (!value) return null;

  const name = t('check', { position: index + 1 });
  const replaceWith = (...others: CheckDraft[]): void =>
    editDraft(store, ({ checks }) => ({
      checks: checks.flatMap((check) => (check.id === value.id ? others : check)),
    }));
  return (
    <View role="group" aria-label={name} style={styles.check}>
      <View style={styles.wide}>
        <Text variant="small" tone="quiet" style={styles.kind}>
          {nameOf(value.kind)}
        </Text>
        <Row>
          <CheckSentence value={value} faults={faults} onChange={replaceWith} />
        </Row>
      </View>
      <RemoveButton name={name} onRemove={() => replaceWith()} />
    </View>
  );
});

export function CheckList(): ReactElement {
  const t = useTranslator(editorCheckMessages);
  const nameOf = useKindName();
  const { newId } = useEditor();
  const checks = useDraftPart('checks');
  const [firstSlot = 'A'] = useSlots();
  const [isChoosing, setChoosing] = useState(false);
  const count = checks.value.length;
  const observed = checks.value.filter(({ kind }) => kind === 'observed').length;

  function add(kind: CheckKind): void {
    setChoosing(false);
    checks.onChange([...checks.value, newCheck(kind, newId(), firstSlot)]);
  }

  return (
    <Disclosure
      title={t('title')}
      summary={t('summary', { automatic: count - observed, observed })}
      faults={checks.faults}
    >
      {checks.value.map(({ id }, index) => (
        <CheckRow key={id} index={index} />
      ))}
      <AddButton label={t('add')} count={count} onPress={() => setChoosing(true)} />
      {isChoosing && (
        <OptionSheet
          title={t('add')}
          options={CHECK_KINDS.map((kind) => ({
            value: kind,
            label: nameOf(kind),
            description: t(`about.${kind}`),
          }))}
          onChoose={add}
          onClose={() => setChoosing(false)}
        />
      )}
    </Disclosure>
  );
}

const styles = StyleSheet.create({
  check: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginRight: -space.sm,
    paddingBottom: space.lg,
    borderBottomColor: colors.line,
    borderBottomWidth: 1,
  },
  kind: { marginBottom: space.xs },
  wide: { flex: 1 },
});
