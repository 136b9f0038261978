import { isOutOfSpace, messageOf } from '@reader/core';
import { ViewerFailure } from '@reader/viewer/protocol';
import { failureText } from '@/services/viewer/failure-text';
import * as strings from '@/ui/strings';

/** Why work on a file failed, in the reader's words. */
export function causeText(error: unknown): string {
  if (error instanceof ViewerFailure) return failureText(error);
  return isOutOfSpace(error) ? strings.importing.outOfSpace : messageOf(error);
}
