export { CrashScreen as ErrorBoundary } from '@/features/shell/fallback-screens';
export { RootLayout as default } from '@/features/shell/root-layout';

/** A screen opened by its address still has the library behind it. */
export const unstable_settings = { anchor: '(tabs)' };
