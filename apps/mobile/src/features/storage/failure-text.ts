import { messageOf } from '@reader/core';
import { StorageError } from '@reader/storage';
import * as strings from '@/ui/strings';

/** `place` names the drive or share that was being used. */
export const storageFailureText = (error: unknown, place: string): string =>
  error instanceof StorageError ? strings.storage.failures[error.reason](place) : messageOf(error);

/** For `catch`, where the caller will show the error's own message. */
export const explainAs =
  (place: string) =>
  (error: unknown): never => {
    throw new Error(storageFailureText(error, place), { cause: error });
  };
