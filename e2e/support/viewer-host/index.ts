import type { Page } from '@playwright/test';
import { type CropSettings, NO_INSETS, type Place, type Sheet, type SplitSettings } from '@reader/pages';
import type { CallName, CallParams, CallResult, Events } from '@reader/viewer/client';
import type { BookFile, KeptSamples, View } from '@reader/viewer/protocol';
import type {} from './page.ts';

export { startViewerHost, type ViewerHost } from './server.ts';

export const DAY = { paper: '#ffffff', ink: '#1a1a1a' };
export const NIGHT = { paper: '#1a1a1a', ink: '#e0e0e0' };

export type ViewChoices = Partial<Omit<View, 'split' | 'crop'>> & {
  split?: Partial<SplitSettings>;
  crop?: Partial<CropSettings>;
};

export const viewWith = ({ split, crop, ...rest }: ViewChoices = {}): View => ({
  colours: DAY,
  turnMode: 'scroll',
  reducedMotion: false,
  safeArea: NO_INSETS,
  split: { enabled: false, direction: 'ltr', straighten: true, cutForAll: null, overrides: {}, ...split },
  crop: { mode: 'off', scope: 'all', insets: NO_INSETS, oddInsets: null, evenInsets: null, ...crop },
  ...rest,
});

export const callViewer = <Name extends CallName>(
  page: Page,
  name: Name,
  params: CallParams<Name>,
): Promise<CallResult<Name>> =>
  page.evaluate((call) => window.viewer.call(call.name, call.params as never), { name, params: params as unknown } as {
    name: CallName;
    params: unknown;
  }) as Promise<CallResult<Name>>;

/** The payloads of all such events so far. */
export const heard = <Name extends keyof Events>(page: Page, name: Name): Promise<Events[Name][]> =>
  page.evaluate(
    (wanted) => window.heard.filter((event) => event.name === wanted).map(({ payload }) => payload),
    name as string,
  ) as Promise<Events[Name][]>;

export const showing = (
  file: BookFile,
  choices: ViewChoices = {},
  {
    place = { sheet: 0, x: 0, y: 0 },
    zoom = 1,
    sheets = null,
    cropSamples = {},
  }: { place?: Place; zoom?: number; sheets?: Sheet[] | null; cropSamples?: KeptSamples } = {},
): CallParams<'show'> => ({
  file,
  place,
  zoom,
  view: viewWith(choices),
  known: { sheets, splits: {}, cropSamples },
  text: {
    pageName: 'Page {page} of {count}',
    nextPage: 'Next page',
    previousPage: 'Previous page',
    pageMissing: 'This page is missing',
    pageDamaged: 'This page is damaged',
    pageTooLarge: 'This page is too large',
    pageTooSlow: 'This page is too slow',
    pageFailed: 'This page failed',
    showDrawing: 'Show the drawing on the printed page',
    enlarge: 'Enlarge',
  },
});

export const showBook = (page: Page, ...what: Parameters<typeof showing>): Promise<CallResult<'show'>> =>
  callViewer(page, 'show', showing(...what));
