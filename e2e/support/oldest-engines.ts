import type { Page } from '@playwright/test';
import type { CompatStatement, Identifier } from '@mdn/browser-compat-data';
import compat from '@mdn/browser-compat-data' with { type: 'json' };

const OLDEST = { safari_ios: 16.4, webview_android: 117 } as const;

const versionOf = (version: unknown): number => parseFloat(String(version).replace('≤', ''));

const isInBoth = ({ support }: CompatStatement): boolean =>
  Object.entries(OLDEST).every(([engine, oldest]) =>
    [support[engine as keyof typeof OLDEST] ?? []]
      .flat()
      .some((it) => !it.flags && !it.prefix && !it.alternative_name && versionOf(it.version_added) <= oldest),
  );

const isLacking = (feature?: Identifier): boolean => Boolean(feature?.__compat && !isInBoth(feature.__compat));

type Lack = [owner: string, member?: string];

function lacks(where: 'page' | 'worker'): Lack[] {
  return Object.entries({ ...compat.api, ...compat.javascript['builtins'] } as Record<string, Identifier>).flatMap(
    ([owner, feature]) => {
      const members = Object.keys(feature).filter((member) => isLacking(feature[member]));
      // The data lists Iterator as old, since its prototype is. The global came with its constructor.
      const isAbsent =
        isLacking(feature) || owner === 'Iterator' || (where === 'worker' && members.includes('worker_support'));
      return [...members.map((member): Lack => [owner, member]), ...(isAbsent ? [[owner] as Lack] : [])];
    },
  );
}

/** Runs in the browser. */
function remove(lacking: Lack[]): void {
  for (const [name, member] of lacking) {
    const owner = Reflect.get(globalThis, name);
    if (member === undefined) Reflect.deleteProperty(globalThis, name);
    else if (owner) {
      const key = member.startsWith('@@') ? Reflect.get(Symbol, member.slice(2)) : member.replace(/_static$/, '');
      const holders = member.endsWith('_static') ? [owner] : [owner, owner.prototype, name === 'Window' && globalThis];
      for (const holder of holders) if (holder) Reflect.deleteProperty(holder, key);
    }
  }
}

const removal = (where: 'page' | 'worker'): string => `(${remove})(${JSON.stringify(lacks(where))});`;

/** Takes from a page and its workers every built-in that, by MDN's data, one of the oldest engines lacks. */
export async function ageEngine(page: Page): Promise<void> {
  await page.addInitScript(removal('page'));
  await page.addInitScript((code) => {
    const addressOf = URL.createObjectURL;
    URL.createObjectURL = (blob: Blob) =>
      addressOf(blob.type === 'text/javascript' ? new Blob([code, blob], { type: blob.type }) : blob);
  }, removal('worker'));
}
