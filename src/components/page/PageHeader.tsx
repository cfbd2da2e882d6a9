import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';

import { colors, space } from '../theme';
import { Button, type ButtonProps } from '../ui/Button';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { useInstructorNavigation } from './InstructorNavigation';
import { useWideLayout } from './useWideLayout';

export interface PageHeaderProps {
  title: string;
  /** The screen's main action. */
  action?: ButtonProps;
  /** Lesser buttons, before the main one. */
  extraActions?: ReactNode;
  /** Replaces the usual step back, as when a phone shows a detail in place of its list. */
  onBack?: () => void;
}

export function PageHeader({ title, action, extraActions, onBack }: PageHeaderProps): ReactElement {
  const t = useTranslator(commonMessages);
  const { back, backToPump } = useInstructorNavigation();
  const isWide = useWideLayout();
  const toPump = (
    <Button
      variant={isWide ? 'secondary' : 'quiet'}
      icon={Lock}
      label={t('backToPump')}
      onPress={backToPump}
      testID="back-to-pump"
    />
  );

  return (
    <View role="banner" style={[styles.header, isWide && styles.wideHeader]}>
      <Row style={styles.ways}>
        <Button variant="quiet" icon={ArrowLeft} label={t('back')} onPress={onBack ?? back} />
        {!isWide && toPump}
      </Row>
      <Row style={isWide ? styles.wideTitleLine : styles.titleLine}>
        <Text variant="title" style={[styles.title, !isWide && styles.narrowTitle]}>
          {title}
        </Text>
        {extraActions}
        {action && <Button variant="primary" {...action} />}
        {isWide && toPump}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: space.sm,
    backgroundColor: colors.surface,
    borderBottomColor: colors.line,
    borderBottomWidth: 1,
  },
  wideHeader: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.sm },
  ways: { justifyContent: 'space-between', gap: 0, paddingHorizontal: space.xs },
  titleLine: { paddingHorizontal: space.lg },
  wideTitleLine: { flex: 1, justifyContent: 'flex-end', paddingRight: space.lg },
  title: { flexGrow: 1, flexBasis: 140 },
  narrowTitle: { fontSize: 20 },
});
