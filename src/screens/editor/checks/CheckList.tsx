import { useState, type ReactElement } from 'react';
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

import { AddButton } from '../AddButton';
import { Disclosure } from '../Disclosure';
import { useDraftPart, useEditor, useSlots } from '../editorContext';
import { itemsOf, type Part } from '../fields/part';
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

export function CheckList(): ReactElement {
  const t = useTranslator(editorCheckMessages);
  const debrief = useTranslator(checkMessages);
  const { newId } = useEditor();
  const checks = useDraftPart('checks');
  const [firstSlot = 'A'] = useSlots();
  const [isChoosing, setChoosing] = useState(false);
  const count = checks.value.length;
  const observed = checks.value.filter(({ kind }) => kind === 'observed').length;
  const nameOf = (kind: CheckKind): string =>
    kind === 'setAsOrdered' ? t('asOrdered') : debrief(`kind.${kind}`);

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
      {itemsOf(checks).map(({ onRemove, ...check }, index) => {
        const name = t('check', { position: index + 1 });
        return (
          <View key={check.value.id} role="group" aria-label={name} style={styles.check}>
            <View style={styles.wide}>
              <Text variant="small" tone="quiet" style={styles.kind}>
                {nameOf(check.value.kind)}
              </Text>
              <Row>
                <CheckSentence {...check} />
              </Row>
            </View>
            <RemoveButton name={name} onRemove={onRemove} />
          </View>
        );
      })}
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
