export * from './arrival.ts';
export * from './engine.ts';
export * from './ports.ts';
export { recoveredFrom } from './recovery.ts';
export * from './server-rule.ts';
export * from './synced.ts';
