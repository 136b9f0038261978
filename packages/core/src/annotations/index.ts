export * from './annotation.ts';
export * from './drawing.ts';
export * from './piece.ts';
