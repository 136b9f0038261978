import { readdirSync } from 'node:fs';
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

/** Inside the app, each layer may import only those after it. */
const layers = ['shell', 'features', 'reader', 'services', 'data', 'ui', 'platform'];
const features = readdirSync(new URL('apps/mobile/src/features', import.meta.url));

/** A folder names what lies outside it as `@/…`, so that this rule sees every crossing. */
function layerRule(folder) {
  const [layer] = folder.split('/');
  const above = layers.slice(0, layers.indexOf(layer));
  const patterns = [
    ...above.map((other) => ({ regex: `^@/${other}(/|$)`, message: `Imports run one way: ${layers.join(' → ')}.` })),
    ...(layer === 'features' ? [{ regex: '^@/features/', message: 'No feature imports another.' }] : []),
    ...(layer === 'data'
      ? []
      : [{ regex: '^(@/data/(?!settings/)|expo-sqlite|redux-persist|.*async-storage)', message: 'Use @/data.' }]),
  ];
  return [0, 1, 2, 3].map((depth) => ({
    files: [`apps/mobile/src/${folder}/${'*/'.repeat(depth)}*`],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...patterns, { regex: `^(\\.\\./){${depth + 1}}(?!\\.\\./generated/)`, message: 'Use @/.' }] },
      ],
    },
  }));
}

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
  { files: ['packages/*/assembly/**'], rules: { '@typescript-eslint/consistent-type-imports': 'off' } },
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
  layers.flatMap((layer) => (layer === 'features' ? features.map((name) => `features/${name}`) : layer)).map(layerRule),
  boundary('pages', [], domOrMissing),
  boundary('djvu', [], dom),
  boundary('storage', ['core'], domOrMissing),
  boundary('core', ['pages'], domOrMissing),
  boundary('viewer', ['djvu', 'pages'], network),
  { ...boundary('viewer', ['djvu', 'pages'], [...network, ...MISSING_GLOBALS]), files: [viewerInApp] },
);
