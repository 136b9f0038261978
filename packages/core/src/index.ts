export * from './records/index.ts';
export * from './errors.ts';
export * from './library/index.ts';
