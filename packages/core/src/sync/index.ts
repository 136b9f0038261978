export * from './arrival.ts';
export * from './engine.ts';
export * from './merge.ts';
export * from './ports.ts';
export * from './synced.ts';
