export { createViewerClient } from './client.ts';
export type * from './types.ts';
