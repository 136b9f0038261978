import { messageOf } from '@reader/core';
import { StorageError } from '@reader/storage';
import * as strings from '@/ui/strings';

/** `storageName` names the drive or share that was being used. */
export const storageFailureText = (error: unknown, storageName: string): string =>
  error instanceof StorageError ? strings.storage.failures[error.reason](storageName) : messageOf(error);

/** For `catch`, where the caller will show the error's own message. */
export const explainAs =
  (storageName: string) =>
  (error: unknown): never => {
    throw new Error(storageFailureText(error, storageName), { cause: error });
  };
