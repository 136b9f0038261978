export { openDjvu } from './document.ts';
export { DjvuError, type DjvuErrorCode } from './errors.ts';
export { type DrawBitonal, loadBitonal, type PackedImage } from './image/bitonal.ts';
export type * from './types.ts';
