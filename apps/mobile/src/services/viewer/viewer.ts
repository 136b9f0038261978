import { type CallName, type CallParams, createViewerClient } from '@reader/viewer/client';
import { ViewerFailure } from '@reader/viewer/protocol';
import { readForViewer } from '@/platform/viewer-bytes';
import { observable } from '@/ui/observable';
import { keptText } from './kept-text';

/** Counts loads of the viewer page. */
export const viewerLoads = observable(0);

/** The app's one viewer, usable from anywhere. It stays warm between books. */
export const viewer = createViewerClient({
  read: readForViewer,
  keptText,
  remount: () => viewerLoads.set(viewerLoads.get() + 1),
});

/** For a call whose effect is on the screen. If the viewer has died, its `stopped` event deals with that. */
export function tellViewer<Name extends CallName>(name: Name, params: CallParams<Name>): void {
  viewer.call(name, params).catch((error: unknown) => {
    if (!(error instanceof ViewerFailure) || error.code === 'internal') console.warn(name, error);
  });
}
