export * from './records/index.ts';
export * from './errors.ts';
export * from './library/index.ts';
export * from './api/index.ts';
export * from './sync/index.ts';
export * from './text.ts';
export * from './annotations/index.ts';
