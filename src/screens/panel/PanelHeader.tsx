import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useWideLayout } from '@/components/page/useWideLayout';
import { colors, space } from '@/components/theme';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { panelMessages } from '@/services/i18n/messages/panel';

interface PanelHeaderProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function PanelHeader({ title, onClose, children }: PanelHeaderProps): ReactElement {
  const t = useTranslator(panelMessages);
  const common = useTranslator(commonMessages);
  const isTablet = useWideLayout();
  return (
    <Row style={styles.header}>
      <Text variant="heading" aria-level={1} style={styles.title}>
        {title}
      </Text>
      {children}
      <Button
        variant="primary"
        icon={Lock}
        label={isTablet ? t('closeAndLock') : common('close')}
        accessibilityLabel={t('closeAndLock')}
        onPress={onClose}
        testID="instructor-close"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    columnGap: space.lg,
    paddingVertical: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    backgroundColor: colors.surface,
    borderBottomColor: colors.line,
    borderBottomWidth: 1,
  },
  title: { flexGrow: 1, flexBasis: 120 },
});
