import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ImportHost } from '@/features/import/import-host';
import { ReaderLayer } from '@/features/reading/reader-layer';
import { AutoSync } from '@/features/sync/auto-sync';
import { PlugInsContext } from '@/reader/plug-ins';
import { DialogHost, palettes, ToastHost, useScheme } from '@/ui';
import { useAppFonts } from '@/ui/theme/use-app-fonts';
import { FollowAppearance } from './appearance';
import { readerPlugIns } from './reader-plug-ins';
import { StoreGate } from './store-gate';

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
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <StoreGate>
          <FollowAppearance />
          <Stack screenOptions={{ headerShown: false }} />
          <PlugInsContext value={readerPlugIns}>
            <ReaderLayer />
          </PlugInsContext>
          <ImportHost />
          <AutoSync />
        </StoreGate>
        <DialogHost />
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
