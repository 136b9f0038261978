import type { Book } from '@reader/core';
import { screen } from '@testing-library/react-native/pure';
import { router } from 'expo-router';
import { launch, press } from './app';
import { viewerPages } from './web-view';

export const place = { sheet: 4, x: 0.5, y: 0.25 };

export const viewerPage = () => viewerPages.at(-1)!;

export async function read(book: Book): Promise<void> {
  await launch();
  router.navigate(`/read/${book.id}`);
  await screen.findByLabelText('Show controls');
}

/** As a screen reader does it. */
export const showBars = (): void => screen.getByLabelText('Show controls').props['onAccessibilityAction']();

export async function openTool(name: string): Promise<void> {
  showBars();
  await press(name);
}

export const select = (text: string): void =>
  viewerPage().emit('selected', {
    text,
    place,
    rects: [{ x: 0.1, y: 0.2, w: 0.2, h: 0.02 }],
    continued: [],
    isUnreadable: false,
  });
