import { messageOf } from '@reader/core';
import { flushStore, listBookFiles, openStore, watchDeletions } from '@/data';
import { becomeOnlyInstance } from '@/platform/single-instance';
import { observable } from '@/ui';

export type LibraryState =
  { kind: 'opening' | 'open' } | { kind: 'elsewhere'; takeOver(): void } | { kind: 'failed'; cause: string };

export const libraryState = observable<LibraryState>({ kind: 'opening' });

async function start(): Promise<void> {
  await becomeOnlyInstance({
    onBlocked: (takeOver) => libraryState.set({ kind: 'elsewhere', takeOver }),
    beforeYielding: flushStore,
  });
  await openStore();
  libraryState.set({ kind: 'open' });
  // Listing thousands of files takes longer than loading their records, so the shelf doesn't wait for it.
  await listBookFiles();
  watchDeletions().catch(console.warn);
}

/** Begun as the code loads, so that it overlaps the loading of fonts. It stays pending after a failure. */
export const libraryOpened = new Promise<void>((resolve) => {
  start().then(resolve, (error: unknown) => libraryState.set({ kind: 'failed', cause: messageOf(error) }));
});
