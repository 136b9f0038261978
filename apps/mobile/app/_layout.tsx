export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';
export { RootLayout as default } from '@/shell/root-layout';

/** A screen opened by its address still has the library behind it. */
export const unstable_settings = { anchor: '(tabs)' };
