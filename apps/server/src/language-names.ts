import type { Language } from '@reader/core';

const names = new Intl.DisplayNames('en', { type: 'language' });

/** Named here because Hermes has no `Intl.DisplayNames`. A suffix, as in Tesseract's `chi_sim`, is shown as it is. */
export function named(code: string): Language {
  const [, base, variant] = /^([a-z]{2,3})(?:[_-](.+))?$/.exec(code) ?? [];
  return { code, name: base ? `${names.of(base)}${variant ? ` (${variant})` : ''}` : code };
}
