export { bookRecords } from '../../library/test/library.ts';
export * from './items.ts';
export * from './memory-backend.ts';
export * from './memory-store.ts';
