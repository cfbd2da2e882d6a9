import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useAppFonts } from '@/screens/root/useAppFonts';

export default function RootLayout(): ReactElement | null {
  if (!useAppFonts()) return null;
  return (
    <GestureHandlerRootView>
      <Stack screenOptions={{ headerShown: false }} />
    </GestureHandlerRootView>
  );
}
