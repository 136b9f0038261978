export * from './content.ts';
export { toHtml } from './html.ts';
export * from './markdown.ts';
export { drawingPicture, pieceSize } from './picture.ts';
export { toRtf } from './rtf.ts';
