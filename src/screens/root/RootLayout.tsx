import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { ConfirmProvider } from '@/components/overlay/ConfirmProvider';
import { NoticeHost } from '@/components/overlay/notices';
import { useHideNoticeOnLock } from '@/screens/lock/useHideNoticeOnLock';
import { StartupMessages } from '@/screens/startup/StartupMessages';

import { useFontsReady } from './appFonts';

/** Expo Router's root provides the safe area. */
export function RootLayout(): ReactElement | null {
  useHideNoticeOnLock();
  if (!useFontsReady()) return null;
  return (
    <>
      <ConfirmProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </ConfirmProvider>
      <NoticeHost />
      <StartupMessages />
    </>
  );
}
