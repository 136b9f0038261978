#!/usr/bin/env node
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

const USAGE = `Usage: djvu-pdf-reader [--version]

Starts the backend with the web build, and prints its address.

  PORT      the port to listen on (8080)
  HOST      the address to listen on (127.0.0.1)
  DATA_DIR  where the backend keeps its data

The other settings are in docs/backend.md.`;

const require = createRequire(import.meta.url);
const server = new URL('../apps/server/dist/main.js', import.meta.url);
const { values, tokens } = parseArgs({ strict: false, tokens: true });

if (values.version) {
  console.log(require('../package.json').version);
} else if (tokens.length > 0) {
  console.log(USAGE);
  process.exitCode = values.help || values.h ? 0 : 2;
} else if (parseInt(process.versions.node) >= 24) {
  await import(server.href);
} else {
  // The backend's libraries need a newer Node, which the package brings.
  const node = require.resolve(process.platform === 'win32' ? 'node/bin/node.exe' : 'node/bin/node');
  const child = spawn(node, [fileURLToPath(server)], { stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  child.on('exit', (code) => process.exit(code ?? 1));
}
