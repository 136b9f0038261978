export { openDjvu } from './document.ts';
export { DjvuError, type DjvuErrorCode } from './errors.ts';
export type * from './types.ts';
