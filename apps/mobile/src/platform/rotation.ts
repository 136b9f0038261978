import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';

/** Rejects where the system won't have it, as in a browser's tab or beside another app on a tablet. */
export const lockRotation = (to: 'portrait' | 'landscape'): Promise<void> =>
  lockAsync(to === 'portrait' ? OrientationLock.PORTRAIT_UP : OrientationLock.LANDSCAPE);

export const unlockRotation = (): Promise<void> => unlockAsync();
