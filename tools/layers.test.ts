import { ESLint } from 'eslint';
import { expect, test } from 'vitest';
import { fromRoot } from './paths.ts';

const eslint = new ESLint({ cwd: fromRoot() });

test.each([
  ['features/library/a.ts', '@/services/annotations', true],
  ['features/reading/chrome/a.ts', '../tools', true],
  ['shell/a.ts', '@/features/library/sidebar', true],
  ['features/library/a.ts', '@/features/import/import-row', false],
  ['features/library/a.ts', '../import/import-row', false],
  ['features/reading/chrome/a.ts', '../../import/import-row', false],
  ['reader/a.ts', '@/features/library/sidebar', false],
  ['services/sync/a.ts', '@/reader/reading', false],
  ['services/sync/a.ts', '@/data/database', false],
  ['data/a.ts', '@/services/annotations', false],
  ['ui/a.ts', '@/data', false],
  ['platform/a.ts', '@/ui', false],
])('may %s import %s? %s', async (file, imported, isAllowed) => {
  const [result] = await eslint.lintText(`export * from '${imported}';`, {
    filePath: fromRoot('apps/mobile/src', file),
  });
  expect(result!.messages.map(({ ruleId }) => ruleId)).toEqual(isAllowed ? [] : ['no-restricted-imports']);
});
