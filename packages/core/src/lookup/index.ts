export * from './dictionary.ts';
export * from './searches.ts';
