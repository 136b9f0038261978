import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';
import { MISSING_GLOBALS, MISSING_SYNTAX } from './tools/hermes-limits.js';

const tests = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/test/**'];
const appOnly = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', 'node:*', '@/*'];

/** Imports run one way: apps → viewer → djvu and pages. Each package may use only those listed. */
const boundary = (name, allowed, bannedGlobals) => ({
  files: [`packages/${name}/src/**`],
  ignores: tests,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group: [...appOnly, '@reader/*', ...allowed.map((other) => `!@reader/${other}`)] }] },
    ],
    'no-restricted-globals': ['error', 'process', 'Buffer', ...bannedGlobals],
  },
});
const dom = ['window', 'document', 'self', 'navigator', 'OffscreenCanvas', 'ImageData', 'Worker', 'postMessage'];
const network = ['fetch', 'XMLHttpRequest', 'WebSocket'];
/** The parts of the viewer's package that the app itself runs. */
const viewerInApp = 'packages/viewer/src/{client,protocol}/**';
const domOrMissing = [...new Set([...dom, ...MISSING_GLOBALS])];

export default defineConfig(
  { ignores: ['**/dist', '**/generated', '**/.expo', 'apps/mobile/android', 'apps/mobile/ios', 'test-results'] },
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ExpressionStatement > CallExpression[callee.object.name="fc"][callee.property.name="assert"]',
          message: 'Await it, or the test passes whatever the property finds.',
        },
      ],
    },
  },
  // Pixel loops index typed arrays within known bounds.
  {
    files: [...tests, 'packages/**', 'tools/**', 'e2e/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  // AssemblyScript has no `import type`.
  { files: ['packages/djvu/assembly/**'], rules: { '@typescript-eslint/consistent-type-imports': 'off' } },
  {
    files: ['apps/mobile/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Metro finds assets, and loads its own configuration, through require().
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['apps/mobile/{app,src,modules}/**', 'packages/{core,pages,storage}/src/**', viewerInApp],
    ignores: [...tests, '**/*.web.*'],
    rules: {
      'no-restricted-globals': ['error', ...MISSING_GLOBALS],
      'no-restricted-syntax': ['error', ...MISSING_SYNTAX],
    },
  },
  boundary('pages', [], domOrMissing),
  boundary('djvu', [], dom),
  boundary('storage', ['core'], domOrMissing),
  boundary('core', ['pages'], domOrMissing),
  boundary('viewer', ['djvu', 'pages'], network),
  { ...boundary('viewer', ['djvu', 'pages'], [...network, ...MISSING_GLOBALS]), files: [viewerInApp] },
);
