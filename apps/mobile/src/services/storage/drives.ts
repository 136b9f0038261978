import { type Book, failedWith } from '@reader/core';
import {
  type Drive,
  GOOGLE_DRIVE_ORIGIN,
  googleDrive,
  platformDrive,
  StorageError,
  YANDEX_DISK_ORIGIN,
  yandexDisk,
} from '@reader/storage';
import { store } from '@/data';
import { http } from '@/platform/transfers';
import { selectBackendAddress } from '@/services/backend/address';
import { accessToken } from '@/services/backend/calls';
import type { IconName } from '@/ui';
import { oauthTokens } from './oauth';

export type DriveId = Exclude<Book['storage'], 'local'>;

export const DRIVE_IDS: readonly DriveId[] = ['icloud', 'gdrive', 'yadisk'];

export const STORAGE_ICONS: Record<Book['storage'], IconName> = {
  local: 'phone-portrait-outline',
  icloud: 'cloud-outline',
  gdrive: 'logo-google',
  yadisk: 'disc-outline',
};

async function platformToken(fresh: boolean): Promise<string> {
  if (store.getState().storage.platformDriveOff) throw new StorageError('signed-out');
  return accessToken({ fresh }).catch((error: unknown) => {
    const signedOut = failedWith(error, 'sign-in-needed') || failedWith(error, 'no-address');
    throw new StorageError(signedOut ? 'signed-out' : 'unreachable');
  });
}

/** Its calls fail with `signed-out` unless it is connected. */
export function openDrive(id: DriveId): Drive {
  if (id === 'gdrive') return googleDrive({ http, origin: GOOGLE_DRIVE_ORIGIN, tokens: oauthTokens(id) });
  if (id === 'yadisk') return yandexDisk({ http, origin: YANDEX_DISK_ORIGIN, tokens: oauthTokens(id) });
  const tokens = { current: () => platformToken(false), renewed: () => platformToken(true) };
  return platformDrive({ http, origin: selectBackendAddress(store.getState()), tokens });
}
