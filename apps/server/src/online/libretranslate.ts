import { z } from 'zod';
import type { Translator } from './translator.ts';
import { askUpstream } from './upstream.ts';

const service = 'LibreTranslate';

export const libreTranslate = (address: string, apiKey: string | undefined): Translator => ({
  async pairs() {
    const answer = z.array(z.object({ code: z.string(), targets: z.array(z.string()) }));
    const languages = await askUpstream({ service, url: `${address}/languages`, answer });
    return languages.flatMap(({ code: from, targets }) =>
      targets.filter((to) => to !== from).map((to) => ({ from, to })),
    );
  },

  async translate(text, from, to) {
    const json = { q: text, source: from, target: to, format: 'text', api_key: apiKey };
    const answer = z.object({ translatedText: z.string() });
    return (await askUpstream({ service, url: `${address}/translate`, json, answer })).translatedText;
  },
});
