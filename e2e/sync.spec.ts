import { expect, type Page } from '@playwright/test';
import { SAMPLES } from '../tools/paths.ts';
import { addNote, editNote, hubCards, noteBadge } from './support/annotations.ts';
import { fakeClockOf } from './support/clock.ts';
import { killAndRestart } from './support/kill.ts';
import { bookMenu, expectShelf, importBooks, shelfBook } from './support/library.ts';
import { button } from './support/reader.ts';
import { onPage, openTab, signIn, syncNow, syncSwitch, test } from './support/sync.ts';

const TITLE = 'Sums, Slopes and Areas';

async function tagBook(page: Page, tag: string): Promise<void> {
  await openTab(page, 'Library');
  await bookMenu(page, TITLE, 'Tags');
  await page.getByRole('textbox', { name: 'New tag' }).fill(tag);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^(Save|Done)$/ })
    .click();
}

test('acceptance 12: a note edited on one device changes on the other', async ({ page, other }) => {
  test.slow();
  await importBooks(page, [SAMPLES.pdf]);
  await onPage(page, 10, () => addNote(page, 10, 'First thought'));
  await signIn(other, await signIn(page));
  await openTab(other, 'Library');
  await expect(shelfBook(other, TITLE)).toContainText('Not downloaded');
  await importBooks(other, [SAMPLES.pdf]);
  await expectShelf(other, [TITLE]);

  await onPage(other, 10, () => editNote(other, 'First thought', 'Second thought'));
  for (const device of [other, page]) await syncNow(device);
  await onPage(page, 10, async () => {
    await expect(noteBadge(page, 'Second thought')).toBeAttached();
    await editNote(page, 'Second thought', 'Written earlier');
  });

  await test.step('when both edit it, the earlier text can be got back', async () => {
    await onPage(other, 10, () => editNote(other, 'Second thought', 'Written later'));
    for (const device of [page, other, page]) await syncNow(device);
    await page.getByRole('button', { name: /^Recovered texts/ }).click();
    await expect(page.getByRole('dialog')).toContainText('Written earlier');
    await button(page, 'Discard').click();
    await button(page.getByRole('dialog', { name: 'Discard this text?' }), 'Discard').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    for (const device of [page, other]) await syncNow(device);
    await expect(other.getByRole('button', { name: /^Recovered texts/ })).toBeHidden();
  });

  await test.step('a recovered text goes with its book', async () => {
    await onPage(page, 10, () => editNote(page, 'Written later', 'Loses'));
    await onPage(other, 10, () => editNote(other, 'Written later', 'Wins'));
    for (const device of [page, other, page]) await syncNow(device);
    const recovered = page.getByRole('button', { name: /^Recovered texts/ });
    await expect(recovered).toBeVisible();
    await openTab(page, 'Library');
    await bookMenu(page, TITLE, 'Delete');
    await button(page.getByRole('dialog'), 'Delete').click();
    await openTab(page, 'Settings');
    await expect(recovered).toBeHidden();
  });
});

test('a tag made on both devices merges, and a deleted book goes from both', async ({ page, other }) => {
  await importBooks(page, [SAMPLES.pdf]);
  await signIn(other, await signIn(page));
  await tagBook(page, 'physics');
  await tagBook(other, 'Physics');
  for (const device of [page, other, page]) await syncNow(device);
  await openTab(other, 'Library');
  await other.getByRole('button', { name: 'Groups and folders' }).click();
  await button(other.getByRole('dialog'), 'Tags').click();
  await expect(other.getByRole('dialog').getByRole('button', { name: /^physics \d+$/i })).toHaveCount(1);

  await other.goto('/');
  await bookMenu(other, TITLE, 'Delete');
  await button(other.getByRole('dialog'), 'Delete').click();
  await syncNow(other);
  await page.goto('/');
  await expect(page.getByText('No books yet')).toBeVisible();
});

test('an app that is killed during a push or a pull loses nothing, and doubles nothing', async ({ page, other }) => {
  /** Lets the server act on a request, and kills the app before it has the answer. Gives the app restarted. */
  async function killDuring(device: Page, url: string, start: () => Promise<unknown>): Promise<Page> {
    const { promise: answered, resolve } = Promise.withResolvers();
    await device.route(url, (route) => resolve(route.fetch()));
    await start();
    await answered;
    const restarted = await killAndRestart(device);
    await openTab(restarted, 'Settings');
    return restarted;
  }
  await signIn(other, await signIn(page));
  await openTab(page, 'Library');
  await importBooks(page, [SAMPLES.pdf]);
  await onPage(page, 10, () => addNote(page, 10, 'Only copy'));
  await openTab(page, 'Settings');

  const sender = await killDuring(page, '**/sync/push', () => button(page, 'Sync now').click());
  await syncNow(sender);
  const receiver = await killDuring(other, '**/sync/pull*', () => button(other, 'Sync now').click());
  await syncNow(receiver);
  for (const device of [sender, receiver]) {
    await expect(device.getByRole('button', { name: /^Recovered texts/ })).toBeHidden();
    await openTab(device, 'Library');
    await expectShelf(device, [TITLE]);
    await openTab(device, 'Annotations');
    await expect(hubCards(device)).toHaveText([/Only copy/]);
  }
});

test('a slow or refused sync says so, and its records go with the next', async ({ page, other }) => {
  const clock = await fakeClockOf(page);
  await clock.install();
  const secret = await signIn(page);
  await openTab(page, 'Library');
  await importBooks(page, [SAMPLES.pdf]);
  await openTab(page, 'Settings');

  await page.route('**/sync/push', () => {});
  await Promise.all([page.waitForRequest('**/sync/push'), button(page, 'Sync now').click()]);
  await clock.fastForward(15_000);
  await expect(syncSwitch(page)).toContainText('Last sync failed. The server took too long to answer.');

  await page.route('**/sync/push', (route) => route.fulfill({ status: 401 }));
  await page.route('**/auth/token', (route) => route.fulfill({ status: 400, json: { error: 'invalid_grant' } }));
  await button(page, 'Sync now').click();
  await expect(syncSwitch(page)).toContainText('Last sync failed. Sign in again to sync.');
  await page.unrouteAll();
  // It opens no sign-in page, whose first button would replace the secret.
  await button(page, 'Sign in again').click();
  await expect(syncSwitch(page)).toContainText('Last synced');

  await signIn(other, secret);
  await openTab(other, 'Library');
  await expectShelf(other, [TITLE]);
});
