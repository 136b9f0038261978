import { messageOf } from '@reader/core';
import { type FailureCode, ViewerFailure } from '@reader/viewer/protocol';
import * as strings from '@/ui/strings';

export const failureCodeOf = (error: unknown): FailureCode =>
  error instanceof ViewerFailure ? error.code : 'internal';

/** Why a call to the viewer failed, in the reader's words. */
export function failureText(error: unknown): string {
  const code = failureCodeOf(error);
  const sentence = strings.viewer.failures[code];
  // These sentences don't name the cause by themselves.
  const vague = code === 'internal' || code === 'over-limit' || code === 'unreadable';
  return vague && messageOf(error) !== code ? `${sentence} (${messageOf(error).slice(0, 200)})` : sentence;
}
