import { router } from 'expo-router';

/** `source` is a drive's id or a share's. */
export const browse = (source: string): void => router.push({ pathname: '/browse', params: { source } });

export const editShare = (id?: string): void => router.push({ pathname: '/share', params: { id } });

export const showContentServer = (): void => router.push('/content-server');

export function showSettings(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/settings');
}
