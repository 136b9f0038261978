import { Buffer } from 'node:buffer';
import { beforeAll, expect, jest, test } from '@jest/globals';
import type { Book } from '@reader/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native/pure';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { speak } from 'expo-speech';
import { addSamples, launch, press } from './phone/app';
import { bytesAt } from './phone/disk';
import { read, select } from './phone/reader';

let book: Book;

beforeAll(async () => {
  book = (await addSamples()).pdf;
});

test('a note is written on a selection, and listed under Annotations', async () => {
  await read(book);
  select('pebbles');
  await press('Note');
  await fireEvent.changeText(await screen.findByLabelText('Text'), 'Count them');
  await press('Done');
  await act(() => router.dismissTo('/annotations'));
  expect(await screen.findByText('1 annotation')).toBeTruthy();
  expect(screen.getByText('Count them')).toBeTruthy();
});

test('a summary is previewed, and shared as a PDF', async () => {
  await launch();
  await act(() => router.navigate(`/book/${book.id}/summary`));
  await fireEvent.changeText(await screen.findByLabelText('Summary'), '# Limits\n\n- *one*\n- **two** &amp; `three`');
  await fireEvent.press(screen.getByRole('radio', { name: 'Preview' }));
  expect(await screen.findByRole('heading', { name: 'Limits' })).toBeTruthy();
  await press('Export');
  await press(/PDF.*print/);
  const [uri] = await waitFor(() => jest.mocked(shareAsync).mock.lastCall!.slice());
  expect(Buffer.from(bytesAt(uri as string)).toString()).toMatch(/^%PDF.*<h1>Limits<\/h1>/s);
});

test('a word is defined from the bundled dictionary where the device has none', async () => {
  await read(book);
  select('pebbles');
  await press('Define');
  expect(await screen.findByText(/small smooth rounded rock/)).toBeTruthy();
});

test('a selection is spoken', async () => {
  await read(book);
  select('Two pebbles.');
  await press('Speak');
  await waitFor(() => expect(speak).toHaveBeenCalledWith('Two pebbles.', expect.anything()));
  await press('Stop');
});

test('a long quote can be read whole in its editor', async () => {
  const quote = `${'A long sentence about pebbles. '.repeat(60)}The end.`;
  await read(book);
  select(quote);
  await press('Sticker');
  expect((await screen.findByText(quote)).props.numberOfLines).toBeUndefined();
  await press('Done');
});
