import { globSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, jest } from '@jest/globals';
import { type Book, liveRecords } from '@reader/core';
import { cleanup, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { ExpoRoot } from 'expo-router';
import { Linking } from 'react-native';
import { store } from '@/data';

const ROUTES = join(__dirname, '../../app');

export const routeFiles = globSync('**/*.{ts,tsx}', { cwd: ROUTES });

const context = Object.assign((file: string) => require(join(ROUTES, file)), {
  id: 'app',
  keys: () => routeFiles.map((file) => `./${file}`),
  resolve: (file: string) => file,
});

configure({ asyncUtilTimeout: 30_000 });
afterEach(cleanup);

/** Shows the whole app. The library stays as earlier tests in the file left it. */
export async function launch(): Promise<void> {
  await render(<ExpoRoot context={context} />);
  await screen.findByTestId('viewer', { includeHiddenElements: true });
}

/** The system hands an address to the running app. */
export function openLink(url: string): void {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  listener({ url });
}

export const press = async (name: string | RegExp): Promise<void> =>
  fireEvent.press(await screen.findByRole('button', { name }));

export const samplePath = (name: string): string => join(__dirname, '../../assets/samples', name);

export const findBook = (fileName: string): Promise<Book> =>
  waitFor(() => {
    const book = liveRecords(store.getState().catalogue.book).find((each) => each.fileName === fileName);
    if (!book) throw new Error(`${fileName} is not in the library`);
    return book;
  });

export async function addSamples(): Promise<{ pdf: Book; djvu: Book }> {
  await launch();
  await press('Try the sample books');
  await findBook('sample-spreads.djvu');
  const books = { pdf: await findBook('sample-typeset.pdf'), djvu: await findBook('sample-pages.djvu') };
  await cleanup();
  return books;
}
