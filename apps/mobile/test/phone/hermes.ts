import { AbortController, AbortSignal } from 'abort-controller';
import { installAbortSignalPatch } from 'expo/src/winter/AbortSignal';
import { INTL_PARTS } from '../../../../tools/hermes-limits.js';

// Takes from Node what a phone lacks, so that a library which needs it fails here too.
Reflect.deleteProperty(Array.prototype, 'toSorted');
Reflect.deleteProperty(globalThis, 'crypto');
for (const part of Object.getOwnPropertyNames(Intl)) {
  if (!INTL_PARTS.includes(part)) Reflect.deleteProperty(Intl, part);
}
Object.assign(globalThis, { AbortController, AbortSignal: installAbortSignalPatch(AbortSignal) });
