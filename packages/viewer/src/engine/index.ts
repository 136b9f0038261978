export { type BookEngine, createEngine } from './engine.ts';
export { createJobHandlers } from './jobs.ts';
export type * from './open-book.ts';
