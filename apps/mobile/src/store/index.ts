export * from './annotation-index';
export { type BookCache, bookCache, loadSheets, saveSheets } from './book-cache';
export { attachBookFile, bookFileOf, keepBookPassword, removeBookFile } from './book-files';
export { loadBookRecords } from './book-records';
export { inTransaction, putRows, withDatabase } from './database';
export { useBook, useBookRecords, useIsOnDevice, useMetadata } from './hooks';
export { flushStore } from './lifecycle';
export { onRecordsSaved, saveRecords, updateBook } from './records';
export { type AppDispatch, type AppState, store, useAppDispatch, useAppSelector } from './store';
