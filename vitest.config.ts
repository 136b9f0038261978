import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('apps/mobile/src/', import.meta.url)) } },
  test: {
    include: ['{apps,packages,tools}/**/*.test.ts'],
    setupFiles: ['tools/seed-properties.ts'],
    // Too large to transform for every test file.
    server: { deps: { external: [/generated\/pdfjs/] } },
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
