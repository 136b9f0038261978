import type { ReadingChoices } from '@reader/core';
import type { PageColours } from '@reader/viewer/protocol';
import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import mix from 'colord/plugins/mix';
import { type Colours, palettes } from './colours';

extend([a11y, mix]);

const TEXT_CONTRAST = 4.5;
const EXTREMES = ['#000000', '#FFFFFF'] as const;

export const pageThemes = {
  day: { paper: '#FFFFFF', ink: '#1A1A1A' },
  sepia: { paper: '#F4ECD8', ink: '#433422' },
  grey: { paper: '#D5D7DA', ink: '#1F2124' },
  night: { paper: '#1A1A1A', ink: '#E0E0E0' },
} satisfies Record<string, PageColours>;

export const DEFAULT_CUSTOM_COLOURS: PageColours = { paper: '#E3EFE0', ink: '#1E3A2B' };

/** Offered for a custom theme, by name. */
export const swatches = {
  paper: { mint: '#E3EFE0', sky: '#E1ECF7', rose: '#FBE9E7', slate: '#2B3440', navy: '#0F1B2D', black: '#000000' },
  ink: { black: '#000000', forest: '#1E3A2B', navy: '#14284B', amber: '#F2B866', silver: '#B8BEC6', white: '#FFFFFF' },
} as const;

export const pageColoursOf = ({
  theme,
  customColours,
}: Pick<ReadingChoices, 'theme' | 'customColours'>): PageColours =>
  theme === 'custom' ? customColours : pageThemes[theme];

export const contrastOf = (one: string, other: string): number => colord(one).contrast(other);

/** Whether white stands out on it better than black. */
export const wantsLightText = (paper: string): boolean =>
  contrastOf(paper, EXTREMES[1]) > contrastOf(paper, EXTREMES[0]);

export const strongestInkOn = (paper: string): string => EXTREMES[wantsLightText(paper) ? 1 : 0];

const blend = (from: string, to: string, share: number): string => colord(from).mix(to, share).toHex();

/** The app's palette in a page's colours. Its text stays readable whatever colours were chosen. */
export function paletteOnPage({ paper, ink }: PageColours): Colours {
  const base = palettes[wantsLightText(paper) ? 'dark' : 'light'];
  const strongest = strongestInkOn(paper);
  const ground = (wanted: string): string => (contrastOf(wanted, strongest) >= TEXT_CONTRAST ? wanted : paper);
  const card = ground(blend(paper, ink, 0.04));
  const accentTint = ground(blend(paper, base.accent, 0.16));
  const readable = (wanted: string): string =>
    [0, 0.15, 0.3, 0.5, 0.75]
      .map((share) => blend(wanted, strongest, share))
      .find((tried) => [paper, card, accentTint].every((on) => contrastOf(tried, on) >= TEXT_CONTRAST)) ?? strongest;
  const text = readable(ink);
  return {
    ...base,
    background: paper,
    card,
    accentTint,
    text,
    muted: readable(blend(text, paper, 0.3)),
    accentText: readable(base.accentText),
    error: readable(base.error),
    border: blend(paper, text, 0.14),
    outline: blend(paper, text, 0.42),
  };
}
