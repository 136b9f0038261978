import { beforeAll, expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native/pure';
import { router } from 'expo-router';
import { showWebPage } from '@/platform/web-page';
import { addSamples, launch, openLink, routeFiles } from './phone/app';

let bookId: string;

beforeAll(async () => {
  bookId = (await addSamples()).pdf.id;
});

interface Visit {
  /** By default the route's own address is opened. */
  open?(): void;
  /** Texts and accessible names. */
  shows: (string | RegExp)[];
}

const ROUTES: Record<string, Visit> = {
  '(tabs)/index': { shows: ['3 books', 'Sample typeset', 'Search library', 'Add books'] },
  '(tabs)/annotations': { shows: ['No annotations yet'] },
  '(tabs)/discover': { shows: ['Find a textbook', 'Preprints'] },
  '(tabs)/settings': { shows: ['Server address', 'Google Drive', 'Add a share', 'Content server'] },
  '+not-found': { open: () => router.navigate('/nowhere'), shows: ['Nothing here'] },
  'book/[bookId]/contents': { shows: ['No contents yet', 'Auto-build'] },
  'book/[bookId]/metadata': { shows: ['Authors', 'ISBN', 'Look up online'] },
  'book/[bookId]/summary': { shows: ['Insert quote', 'Preview'] },
  browse: { open: () => router.navigate('/browse?source=removed'), shows: ['This source is no longer set up'] },
  browser: { open: () => showWebPage('https://books.invalid/a'), shows: ['books.invalid', 'Import this file'] },
  'content-server': { shows: ['Content server', 'Off'] },
  import: { shows: ['Device files', 'sample-pages.djvu', 'Done'] },
  'read/[bookId]': { shows: ['Show controls'] },
  share: { shows: ['WebDAV', 'SMB', 'Password'] },
  'signed-in': { open: () => openLink('org.djvupdfreader.app:/signed-in?code=1'), shows: ['3 books'] },
};

test('every route is visited here', () => {
  const routes = routeFiles.map((file) => file.replace(/\.tsx?$/, ''));
  expect(routes.filter((route) => !/(_layout|\+native-intent)$/.test(route)).sort()).toEqual(
    Object.keys(ROUTES).sort(),
  );
});

const isShown = (words: string | RegExp): boolean =>
  screen.queryAllByText(words).length + screen.queryAllByLabelText(words).length > 0;

test.each(Object.entries(ROUTES))('%s shows its screen', async (route, { open, shows }) => {
  await launch();
  const address = `/${route.replace('[bookId]', bookId).replace(/index$/, '')}`;
  await act(open ?? (() => router.navigate(address)));
  await waitFor(() => expect(shows.filter((words) => !isShown(words))).toEqual([]));
});
