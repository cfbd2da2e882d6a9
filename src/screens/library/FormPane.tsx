import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { PageScroll } from '@/components/page/PageScroll';
import { colors, space } from '@/components/theme';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { libraryFormMessages } from '@/services/i18n/messages/libraryForm';

export interface EntryFormProps<Entry> {
  initial: Entry;
  isNew: boolean;
  onChanged: (changed: boolean) => void;
  onCancel: () => void;
  /** The entry has been saved or deleted. */
  onDone: () => void;
}

interface FormPaneProps<Values extends FieldValues> extends Pick<
  EntryFormProps<Values>,
  'onChanged' | 'onCancel'
> {
  form: UseFormReturn<Values>;
  title: string;
  description?: string;
  /** Is given valid values only, and resolves to whether they were saved. */
  onSave: (values: Values) => Promise<boolean>;
  onDuplicate?: () => void;
  onDelete?: () => void;
  /** The fields right under the title. */
  lead: ReactNode;
  children?: ReactNode;
}

/** One field's rule can depend on another, so after a refused save each change checks them all. */
function useRecheckAfterSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  isSubmitted: boolean,
): void {
  const { subscribe, trigger } = form;
  useEffect(() => {
    if (!isSubmitted) return undefined;
    return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [isSubmitted, subscribe, trigger]);
}

/** The frame of the drug form and the care area form. Save and its outcome stay in view. */
export function FormPane<Values extends FieldValues>({
  form,
  title,
  description,
  onSave,
  onChanged,
  onCancel,
  onDuplicate,
  onDelete,
  lead,
  children,
}: FormPaneProps<Values>): ReactElement {
  const t = useTranslator(libraryFormMessages);
  const common = useTranslator(commonMessages);
  const { isDirty, isSubmitted, isSubmitting, errors } = useFormState({ control: form.control });
  const [writeFailed, setWriteFailed] = useState(false);
  const isFaulty = Object.keys(errors).length > 0;

  useEffect(() => {
    onChanged(isDirty);
    return () => onChanged(false);
  }, [isDirty, onChanged]);
  useRecheckAfterSubmit(form, isSubmitted);

  const save = form.handleSubmit(async (values) => {
    setWriteFailed(false);
    setWriteFailed(!(await onSave(values)));
  });

  const actions = (
    <Row style={styles.actions}>
      {onDuplicate && (
        <Button variant="quiet" icon={Copy} label={common('duplicate')} onPress={onDuplicate} />
      )}
      {onDelete && (
        <Button variant="quietDanger" icon={Trash} label={common('delete')} onPress={onDelete} />
      )}
    </Row>
  );

  return (
    <FormProvider {...form}>
      <PageScroll>
        <Section title={title} description={description} action={actions}>
          {lead}
        </Section>
        {children}
      </PageScroll>
      <Row style={styles.footer}>
        {(isFaulty || writeFailed) && (
          <Text variant="label" tone="danger" role="alert" style={styles.outcome}>
            {isFaulty ? t('notSaved') : common('saveFailed')}
          </Text>
        )}
        <Row style={styles.buttons}>
          <Button label={common('cancel')} onPress={onCancel} />
          <Button
            variant="primary"
            label={common('save')}
            busy={isSubmitting}
            onPress={save}
            style={styles.save}
          />
        </Row>
      </Row>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  actions: { flexShrink: 1, gap: 0 },
  footer: {
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.surface,
    borderTopColor: colors.line,
    borderTopWidth: 1,
  },
  outcome: { flexGrow: 1, flexBasis: 240 },
  buttons: { flexShrink: 1, justifyContent: 'flex-end' },
  save: { minWidth: 120 },
});
