export * from './annotation.ts';
export * from './bookmark.ts';
export * from './catalogue.ts';
export * from './contents.ts';
export * from './reading-prefs.ts';
export * from './schemas.ts';
export * from './stamp.ts';
