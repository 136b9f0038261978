export * from './annotation.ts';
export * from './drawing.ts';
