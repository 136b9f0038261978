import { jobCalls, jobEvents } from './jobs.ts';
import { surfaceCalls, surfaceEvents } from './surface.ts';

export * from './call.ts';
export * from './constants.ts';
export * from './envelope.ts';
export * from './failure.ts';
export * from './jobs.ts';
export * from './kept-text.ts';
export * from './surface.ts';
export type {
  BookFile,
  EncodedImage,
  FailureCode,
  FileMetadata,
  KeptSamples,
  LinkTarget,
  OutlineEntry,
} from './shapes.ts';

export const viewerCalls = { ...jobCalls, ...surfaceCalls };
export const viewerEvents = { ...jobEvents, ...surfaceEvents };
