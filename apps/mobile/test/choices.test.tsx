import { expect, test } from '@jest/globals';
import { revised } from '@reader/core';
import { renderHook, waitFor } from '@testing-library/react-native/pure';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { loadRecords, saveRecords, store } from '@/data';
import { useChoices } from '@/reader/use-choices';
import { addSamples } from './phone/app';

const wrapper = ({ children }: { children: ReactNode }) => <Provider store={store}>{children}</Provider>;

test('a choice keeps another that was saved since the last render', async () => {
  const bookId = (await addSamples()).pdf.id;
  const saved = async () => (await loadRecords('readingPrefs', { bookId }))[0]!;
  const { result } = await renderHook(() => useChoices(bookId), { wrapper });
  await waitFor(() => expect(result.current.choices).toBeDefined());
  result.current.choose({ theme: 'sepia' });
  await waitFor(() => expect(result.current.choices?.theme).toBe('sepia'));

  saveRecords([{ type: 'readingPrefs', record: revised(await saved(), { turnMode: 'curl' }) }]);
  result.current.choose({ theme: 'night' });
  expect(await saved()).toMatchObject({ turnMode: 'curl', theme: 'night' });
});
