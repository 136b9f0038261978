import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ImportHost } from '@/features/import/import-host';
import { StoreGate } from '@/features/library/store-gate';
import { ReaderLayer } from '@/features/reader/reader-layer';
import { AutoSync } from '@/features/sync/auto-sync';
import { DialogHost, palettes, ToastHost, useScheme } from '@/ui';
import { useAppFonts } from '@/ui/theme/use-app-fonts';

export function RootLayout(): ReactElement | null {
  const scheme = useScheme();
  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: palettes[scheme].background } };
  }, [scheme]);
  if (!useAppFonts()) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style="auto" />
        <StoreGate>
          <Stack screenOptions={{ headerShown: false }} />
          <ReaderLayer />
          <ImportHost />
          <AutoSync />
        </StoreGate>
        <DialogHost />
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
