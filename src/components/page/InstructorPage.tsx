import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors } from '../theme';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { PageScroll } from './PageScroll';

interface InstructorPageProps extends PageHeaderProps {
  children: ReactNode;
  /** False where the content scrolls by itself, as a long list does. */
  scroll?: boolean;
  maxWidth?: number;
  testID?: string;
}

/** The frame of every instructor screen. It keeps clear of the system's bars and the keyboard. */
export function InstructorPage({
  children,
  scroll = true,
  maxWidth,
  testID,
  ...header
}: InstructorPageProps): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <SafeAreaView style={styles.frame} testID={testID}>
        <PageHeader {...header} />
        <View role="main" style={styles.main}>
          {scroll ? <PageScroll maxWidth={maxWidth}>{children}</PageScroll> : children}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.surface },
  main: { flex: 1, backgroundColor: colors.page },
});
