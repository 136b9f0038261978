import type { Component } from '../container/directory.ts';
import type { Target } from '../types.ts';

/** Follows a link or bookmark. Relative ones count from the sheet `from`. */
export type Resolve = (href: string, from: number) => Target | null;

function indexBy(sheets: readonly Component[], key: 'id' | 'title' | 'name'): Map<string, number> {
  // Reversed, so that the first of several equal keys is the one kept.
  return new Map(sheets.map((sheet, index) => [sheet[key], index] as const).reverse());
}

function percentDecoded(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

export function resolverFor(sheets: readonly Component[]): Resolve {
  const [byId, byTitle, byName] = [indexBy(sheets, 'id'), indexBy(sheets, 'title'), indexBy(sheets, 'name')];
  const existing = (sheet: number): number | undefined => (sheets[sheet] ? sheet : undefined);
  const sheetCalled = (name: string, from: number): number | undefined =>
    byId.get(name) ??
    (/^[+-]\d+$/.test(name) ? existing(from + Number(name)) : undefined) ??
    byTitle.get(name) ??
    (/^\d+$/.test(name) ? existing(Number(name) - 1) : undefined) ??
    byName.get(name);

  return (href, from) => {
    if (href === '' || href === '#') return null;
    if (!href.startsWith('#')) return byId.has(href) ? { sheet: byId.get(href)! } : { url: href };
    const sheet = sheetCalled(href.slice(1), from) ?? sheetCalled(percentDecoded(href.slice(1)), from);
    return sheet === undefined ? null : { sheet };
  };
}
