import { expect, type Page, test } from '@playwright/test';
import { SAMPLES } from '../tools/paths.ts';
import { importBooks, openBook } from './support/library.ts';
import {
  button,
  counter,
  expectReading,
  goToPage,
  leaveReader,
  readBook,
  searchFor,
  setDisplay,
} from './support/reader.ts';
import { stage, viewerFrame } from './support/surface.ts';

const inViewer = <Result>(page: Page, script: () => Result): Promise<Result> =>
  viewerFrame(page).locator('body').evaluate(script);

/** Writes a script into the top of the viewer's page. Playwright's own can come too late in a frame's new process. */
const beforeViewer = (page: Page, script: () => void): Promise<unknown> =>
  page.addInitScript((source) => {
    HTMLIFrameElement.prototype.setAttribute = function (name, value) {
      const isPage = name.toLowerCase() === 'srcdoc';
      const changed = isPage ? value.replace('<head>', () => `<head><script>(${source})()</script>`) : value;
      Element.prototype.setAttribute.call(this, name, changed);
    };
  }, String(script));

/** Gives the frame what a phone gives its WebView, and notes what kinds of message then reach it. */
function poseAsPhone(): void {
  const received = new Set<string>();
  Object.assign(window, {
    received,
    ReactNativeWebView: { postMessage: (text: string) => parent.postMessage(text, '*') },
  });
  addEventListener('message', ({ data }) => received.add(typeof data));
}

for (const format of ['pdf', 'djvu'] as const) {
  test(`a ${format} book imports, shows and is searched over the phone’s base64 transport`, async ({ page }) => {
    await beforeViewer(page, poseAsPhone);
    await readBook(page, SAMPLES[format]);
    await goToPage(page, 9);
    await searchFor(page, 'pebbles');
    await expect(page.getByTestId('search-result').first()).toContainText('Page 3');
    expect(await inViewer(page, () => [...Reflect.get(window, 'received')])).toEqual(['string']);
  });
}

async function killViewer(page: Page): Promise<void> {
  const dying = await page.locator('iframe[title="Book pages"]').elementHandle();
  await inViewer(page, () => void setTimeout(() => location.replace('about:blank')));
  await expect(async () => {
    const replaced = await dying!.evaluate((frame) => !frame.isConnected);
    expect(replaced || (await button(page, 'Retry').isVisible())).toBe(true);
  }).toPass();
}

test('a killed viewer comes back at the same place, and a second death is reported', async ({ page }) => {
  await readBook(page, SAMPLES.pdf);
  await setDisplay(page, 'Slide');
  await goToPage(page, 7);

  await killViewer(page);
  await expectReading(page, 7);
  await expect(stage(page)).toHaveAttribute('data-mode', 'slide');

  await killViewer(page);
  await expect(page.getByText('The page viewer stopped.')).toBeVisible();
  await button(page, 'Retry').click();
  await expectReading(page, 7);
  await expect(counter(page)).toHaveText('7 / 16');
});

test('one viewer serves Import and every book, and can’t reach the app’s storage', async ({ page }) => {
  await importBooks(page, [SAMPLES.pdf, SAMPLES.djvu]);
  await inViewer(page, () => Reflect.set(window, 'warm', true));
  await openBook(page, 'Sums, Slopes and Areas');
  await expectReading(page, 1);
  await goToPage(page, 5);
  await leaveReader(page);
  await openBook(page, 'Sums, Slopes and Areas (DjVu)');
  await expectReading(page, 1);
  expect(await inViewer(page, () => [Reflect.get(window, 'warm'), window.origin])).toEqual([true, 'null']);
});

test('a web engine that is too old is named as the cause', async ({ page }) => {
  await readBook(page, SAMPLES.pdf);
  // What the phone's probe posts, from a page whose own script never gets a word out.
  await beforeViewer(page, () => {
    Object.assign(window, { ReactNativeWebView: { postMessage: () => parent.postMessage('{"kind":"too-old"}', '*') } });
  });
  await page.reload();
  await expect(page.getByText('This device’s web engine is too old')).toBeVisible();
});
