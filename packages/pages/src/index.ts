export * from './crop-settings.ts';
export * from './frame.ts';
export * from './geometry.ts';
export * from './pagination.ts';
export * from './search/query.ts';
export * from './sheet.ts';
export * from './split-settings.ts';
