import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { contrastOf, pageThemes, paletteOnPage } from './page-themes';

const colour = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

test('the bars stay readable in any page colours', async () => {
  await fc.assert(
    fc.property(fc.record({ paper: colour, ink: colour }), (colours) => {
      const { text, muted, accentText, error, background, card, accentTint } = paletteOnPage(colours);
      for (const words of [text, muted, accentText, error]) {
        for (const ground of [background, card, accentTint])
          expect(contrastOf(words, ground)).toBeGreaterThanOrEqual(4.5);
      }
    }),
    { examples: Object.values(pageThemes).map((theme) => [theme]) },
  );
});
