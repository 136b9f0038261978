import { isOutOfSpace, messageOf } from '@reader/core';

export type StorageFailure =
  /** No connection could be made. */
  | 'unreachable'
  /** The connection ended, or fell silent, before the job was done. */
  | 'dropped'
  | 'wrong-password'
  /** A drive no longer accepts the app's sign-in. */
  | 'signed-out'
  | 'denied'
  | 'not-found'
  | 'too-many-files'
  | 'too-large'
  | 'device-full'
  | 'remote-full'
  /** The other side is overloaded or has failed; a later try may work. */
  | 'busy'
  /** The other side demands a protocol version or a kind of sign-in that we lack. */
  | 'unsupported'
  | 'bad-reply'
  /** The copy differs from the original. */
  | 'mismatch'
  | 'cancelled';

export class StorageError extends Error {
  override readonly name = 'StorageError';
  readonly reason: StorageFailure;

  constructor(reason: StorageFailure, detail: string = reason) {
    super(detail);
    this.reason = reason;
  }
}

export const failedWith = (error: unknown, reason: StorageFailure): boolean =>
  error instanceof StorageError && error.reason === reason;

/** Names the cause of an error that a socket, a transfer or a file write threw. */
export function transferError(error: unknown, otherwise: StorageFailure, signal?: AbortSignal): StorageError {
  if (signal?.aborted) return new StorageError('cancelled');
  if (error instanceof StorageError) return error;
  return new StorageError(isOutOfSpace(error) ? 'device-full' : otherwise, messageOf(error));
}
