import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native/pure';
import ExpoLinking from 'expo-linking/build/ExpoLinking';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { exportBook } from '@/features/library/book-actions';
import { findBook, launch, openLink, press, samplePath } from './phone/app';
import { bytesAt, existsAt, placeFile } from './phone/disk';

/** Where each system puts a file that another app hands over. */
const handedOver = (name: string): string =>
  Platform.OS === 'ios'
    ? `file:///mock/document/Inbox/${encodeURIComponent(name)}`
    : `content://org.example.files/root/${encodeURIComponent(name)}`;

test('“Open with” starts the app and imports the book, which can be exported under its name', async () => {
  const name = 'Анализ [2nd ed].pdf';
  const address = placeFile(handedOver(name), samplePath('sample-typeset.pdf'));
  const original = bytesAt(address);
  jest.mocked(ExpoLinking.getLinkingURL).mockReturnValue(address);
  jest.mocked(ExpoLinking.clearInitialURL).mockImplementation(() => {
    jest.mocked(ExpoLinking.getLinkingURL).mockReturnValue(null);
  });
  await launch();
  expect(await screen.findByText('Done')).toBeTruthy();
  // Only iOS hands over a copy, which is the app's to remove.
  await waitFor(() => expect(existsAt(address)).toBe(Platform.OS === 'android'));
  expect(ExpoLinking.getLinkingURL()).toBeNull();

  await exportBook(await findBook(name));
  const [shared] = jest.mocked(shareAsync).mock.lastCall!;
  expect(decodeURIComponent(shared).split('/').pop()).toBe(name);
  expect(bytesAt(shared).join()).toBe(original.join());
});

test('“Open with” reaches the running app, which asks about a duplicate', async () => {
  await launch();
  const pages = samplePath('sample-pages.djvu');
  openLink(placeFile(handedOver('first.djvu'), pages));
  await findBook('first.djvu');
  openLink(placeFile(handedOver('second.djvu'), pages));
  await press('Keep both');
  const sha256 = createHash('sha256').update(readFileSync(pages)).digest('hex');
  expect(await findBook('second.djvu')).toMatchObject({ format: 'djvu', sha256 });
});

if (Platform.OS === 'android') {
  test.each([
    ['Том 2: Ряды.djvu', 'Том 2: Ряды.djvu'],
    ['../../shared_prefs/Lectures', 'Lectures.djvu'],
  ])('a book from an address that holds no name gets the one that its app shows: %s', async (displayName, fileName) => {
    await launch();
    const address = `content://org.example.downloads/document/${displayName.length}`;
    openLink(placeFile(address, samplePath('sample-pages.djvu'), { displayName }));
    await press('Keep both');
    expect(await findBook(fileName)).toBeTruthy();
  });

  test('a book that comes through a pipe, with no name, is imported whole', async () => {
    await launch();
    const address = 'content://org.example.mail/attachments/17';
    openLink(placeFile(address, samplePath('sample-spreads.djvu'), { throughPipe: true }));
    expect(await findBook('Untitled book.djvu')).toMatchObject({ sizeBytes: bytesAt(address).length });
  });
}
