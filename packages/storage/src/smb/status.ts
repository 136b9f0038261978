import { StorageError, type StorageFailure } from '../errors.ts';

/** NTSTATUS values, from [MS-ERREF]. */
export const STATUS = {
  success: 0,
  pending: 0x103,
  noMoreFiles: 0x8000_0006,
  noSuchFile: 0xc000_000f,
  moreProcessingRequired: 0xc000_0016,
};

const FAILURES: Record<number, StorageFailure> = {
  0xc000_0011: 'mismatch', // END_OF_FILE: the file shrank while we read it
  0xc000_0022: 'denied', // ACCESS_DENIED
  0xc000_0033: 'not-found', // OBJECT_NAME_INVALID
  0xc000_0034: 'not-found', // OBJECT_NAME_NOT_FOUND
  0xc000_003a: 'not-found', // OBJECT_PATH_NOT_FOUND
  0xc000_0043: 'busy', // SHARING_VIOLATION
  0xc000_0064: 'wrong-password', // NO_SUCH_USER
  0xc000_006a: 'wrong-password', // WRONG_PASSWORD
  0xc000_006d: 'wrong-password', // LOGON_FAILURE
  0xc000_006e: 'denied', // ACCOUNT_RESTRICTION
  0xc000_0071: 'denied', // PASSWORD_EXPIRED
  0xc000_0072: 'denied', // ACCOUNT_DISABLED
  0xc000_00ba: 'not-found', // FILE_IS_A_DIRECTORY
  0xc000_00bb: 'unsupported', // NOT_SUPPORTED
  0xc000_00cc: 'not-found', // BAD_NETWORK_NAME
  0xc000_0103: 'not-found', // NOT_A_DIRECTORY
  0xc000_0234: 'denied', // ACCOUNT_LOCKED_OUT
};

export const refusal = (status: number): StorageError =>
  new StorageError(FAILURES[status] ?? 'bad-reply', `SMB status 0x${status.toString(16)}`);
