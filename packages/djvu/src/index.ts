export { openDjvu } from './document.ts';
export { DjvuError, type DjvuErrorCode } from './errors.ts';
export { loadBitonal, type OpenBitonal, type PackedImage } from './image/bitonal.ts';
export type * from './types.ts';
