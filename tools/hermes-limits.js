/** All of Intl that Hermes has, on both platforms. */
export const INTL_PARTS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

const message = 'A phone lacks this: see docs/phones.md.';

/** In TypeScript's DOM and worker libraries, but neither in Hermes nor added by React Native or Expo. */
export const MISSING_GLOBALS = [
  'Atomics',
  'BroadcastChannel',
  'CompressionStream',
  'DecompressionStream',
  'DOMParser',
  'FinalizationRegistry',
  'MessageChannel',
  'OffscreenCanvas',
  'SharedArrayBuffer',
  'WebAssembly',
  'Worker',
  'addEventListener',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];

/** ESLint selectors for the rest. The ES2023 library of tsconfig.base.json keeps out whatever is newer. */
export const MISSING_SYNTAX = [
  `MemberExpression[object.name='Intl'][property.name!=/^(${INTL_PARTS.join('|')})$/]`,
  'MemberExpression[property.name=/^(toSorted|throwIfAborted)$/]',
  // Its arrays have these two, but its typed arrays don't, and a selector can't tell them apart.
  'CallExpression > MemberExpression.callee[property.name=/^(toReversed|with)$/]',
  "MemberExpression[object.name='AbortSignal'][property.name='abort']",
  "MemberExpression[object.name='signal'][property.name='reason']",
  // Expo's decoder knows only UTF-8.
  "NewExpression[callee.name='TextDecoder'][arguments.length>0]:not([arguments.0.value='utf-8'])",
  'Literal[regex.flags=/v/]',
].map((selector) => ({ selector, message }));
