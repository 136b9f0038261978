export * from './catalogue.ts';
export * from './file-names.ts';
