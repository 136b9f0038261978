import { beforeAll, expect, jest, test } from '@jest/globals';
import type { Book } from '@reader/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native/pure';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { store, updateBook } from '@/data';
import { addSamples, launch, press } from './phone/app';
import { openTool, place, read, select, showBars, viewerPage } from './phone/reader';

let books: { pdf: Book; djvu: Book };

beforeAll(async () => {
  books = await addSamples();
});

test('the viewer reads a book from the disk, and the bars follow it', async () => {
  await read(books.djvu);
  expect(viewerPage().heads).toEqual(['AT&T']);
  viewerPage().emit('moved', { place, page: 4, pageCount: 16, cause: 'jump' });
  showBars();
  expect(await screen.findByText('5 / 16')).toBeTruthy();
});

test('a viewer whose process dies is replaced at the same place', async () => {
  await read(books.djvu);
  const dead = viewerPage();
  dead.emit('moved', { place, page: 4, pageCount: 16, cause: 'jump' });
  await screen.findByText('5 / 16', { includeHiddenElements: true });
  const death = Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone';
  screen.getByTestId('viewer').props[death]({ nativeEvent: {} });
  await waitFor(() => expect(viewerPage()).not.toBe(dead));
  await waitFor(() =>
    expect(viewerPage().calls).toContainEqual({ name: 'show', params: expect.objectContaining({ place }) }),
  );
});

test.each([
  ['Contents', 'No contents'],
  ['Search', 'Fuzzy'],
  ['Display settings', 'Split spreads'],
  ['Theme', 'Sepia'],
  ['Crop', 'Manual'],
  ['Draw', 'Stylus only'],
])('%s opens over the pages', async (tool, text) => {
  await read(books.djvu);
  await openTool(tool);
  expect(await screen.findByText(text)).toBeTruthy();
});

test('the plain view opens the PDF at the saved page, saves turns, and follows a place that sync brings', async () => {
  await read(books.pdf);
  await openTool('More');
  await press(/Plain view/);
  await screen.findByText('Full view');
  const pdfView = await waitFor(() => screen.container.queryAll(({ type }) => type === 'RNPDFPdfView')[0]!.props);
  expect(pdfView).toMatchObject({ path: `/mock/document/books/${books.pdf.id}.pdf`, page: 1 });
  pdfView['onChange']({ nativeEvent: { message: 'pageChanged|7|16' } });
  expect(await screen.findByText('7 / 16')).toBeTruthy();
  expect(store.getState().catalogue.book[books.pdf.id]).toMatchObject({ place: { sheet: 6 }, status: 'reading' });

  updateBook(books.pdf.id, { place: { sheet: 11, x: 0, y: 0 } });
  await waitFor(() =>
    expect(screen.container.queryAll(({ type }) => type === 'RNPDFPdfView')[0]?.props['page']).toBe(12),
  );
});

if (Platform.OS === 'android') {
  test('Back clears a selection first, and then leaves the book', async () => {
    await read(books.pdf);
    select('pebbles');
    await screen.findByText('Translate');
    DeviceEventEmitter.emit('hardwareBackPress');
    await waitFor(() => expect(screen.queryByText('Translate')).toBeNull());
    expect(screen.getByLabelText('Show controls')).toBeTruthy();
    DeviceEventEmitter.emit('hardwareBackPress');
    await waitFor(() => expect(screen.queryByLabelText('Show controls')).toBeNull());
    expect(screen.getByText('3 books')).toBeTruthy();
  });
} else {
  test('the keyboard makes way for a picker’s sheet', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await launch();
    await fireEvent.changeText(await screen.findByLabelText('Search library'), 'sample');
    dismiss.mockClear();
    await press('Contains');
    await screen.findByText('Done');
    expect(dismiss).toHaveBeenCalled();
  });
}
