import type { Page } from '@playwright/test';

declare global {
  interface Window {
    utterances: SpeechSynthesisUtterance[];
  }
}

/** An utterance lasts until a test ends it. */
export async function standInForVoice(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.utterances = [];
    speechSynthesis.speak = (utterance) => void window.utterances.push(utterance);
    speechSynthesis.cancel = () => window.utterances.at(-1)?.dispatchEvent(new Event('error'));
  });
}

export const said = (page: Page): Promise<{ text: string; rate: number }[]> =>
  page.evaluate(() => window.utterances.map(({ text, rate }) => ({ text, rate })));

export async function finishSentence(page: Page): Promise<void> {
  const { length } = await said(page);
  await page.evaluate(() => window.utterances.at(-1)!.dispatchEvent(new Event('end')));
  await page.waitForFunction((before) => window.utterances.length > before, length);
}
