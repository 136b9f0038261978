import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { globSync, readFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { expect } from '@playwright/test';
import { createViewerClient, type ViewerClient } from '@reader/viewer/client';
import { NO_KEPT_TEXT, PACK_PATH } from '@reader/viewer/protocol';
import { fromRoot } from '../../tools/paths.ts';
import { findProgram } from './browser.ts';

const GENERATED = fromRoot('apps', 'mobile', 'generated');
const [MINI_BROWSER] = globSync('/usr/lib/*/webkit2gtk-4.*/MiniBrowser').sort().reverse();

export const hasWebKit = Boolean(MINI_BROWSER && findProgram('WebKitWebDriver') && findProgram('xvfb-run'));

/** What react-native-webview puts in a page before it loads, and how it delivers a message on iOS. */
const PHONE_BRIDGE =
  '<script>outbox = []; ReactNativeWebView = { postMessage: (text) => outbox.push(String(text)) };</script>';
const EXCHANGE = `
  for (const data of arguments[0]) window.dispatchEvent(new MessageEvent('message', { data }));
  return outbox.splice(0);`;

export interface WebKitViewer {
  /** A file's `path` is its path on the disk. */
  viewer: ViewerClient;
  run<Result>(script: string): Promise<Result>;
  screenshot(): Promise<Buffer>;
  close(): Promise<void>;
}

async function listen(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** The viewer as a top-level page in WebKit, with this process as the phone: only text passes between them. */
export async function startWebKitViewer(): Promise<WebKitViewer> {
  const { viewerHtml } = (await import(pathToFileURL(`${GENERATED}/viewer-html.ts`).href)) as { viewerHtml: string };
  const site = createServer((_, response) =>
    response
      .writeHead(200, { 'content-type': 'text/html; charset=utf-8' })
      .end(viewerHtml.replace('<head>', `<head>${PHONE_BRIDGE}`)),
  );
  const spare = createServer();
  const [sitePort, driverPort] = [await listen(site), await listen(spare)];
  await once(spare.close(), 'close');
  const driver = spawn('xvfb-run', ['-a', 'WebKitWebDriver', '--host=127.0.0.1', `--port=${driverPort}`], {
    detached: true,
    stdio: 'ignore',
  });

  let session = '';
  async function command<Result>(method: string, path: string, body?: object): Promise<Result> {
    const url = `http://127.0.0.1:${driverPort}${session}${path}`;
    const response = await fetch(url, { method, body: body && JSON.stringify(body) });
    const { value } = (await response.json()) as { value: Result };
    if (!response.ok) throw new Error(`WebKit refused ${path}: ${JSON.stringify(value)}`);
    return value;
  }
  const run = <Result>(script: string, ...args: unknown[]): Promise<Result> =>
    command('POST', '/execute/sync', { script, args });

  const viewer = createViewerClient({
    read: async ({ path, offset, length }) =>
      readFileSync(path === PACK_PATH ? `${GENERATED}/viewer.pack` : path).toString('base64', offset, offset + length),
    keptText: NO_KEPT_TEXT,
    remount: () => undefined,
  });
  let open = true;
  let exchanging = Promise.resolve();

  async function close(): Promise<void> {
    open = false;
    viewer.discard();
    await exchanging;
    if (session) await command('DELETE', '').catch(() => undefined);
    // The driver, the browser and their display are one process group.
    process.kill(-driver.pid!);
    site.close().closeAllConnections();
  }

  async function exchange(): Promise<void> {
    const inbox: unknown[] = [];
    const link = viewer.attach((message) => inbox.push(message));
    try {
      while (open) {
        for (const text of await run<string[]>(EXCHANGE, inbox.splice(0))) link.receive(text);
        await pause(10);
      }
    } catch (error) {
      console.error(error);
      link.lost();
    }
  }

  try {
    await expect(() => command('GET', '/status')).toPass({ timeout: 30_000 });
    const options = { 'webkitgtk:browserOptions': { binary: MINI_BROWSER, args: ['--automation'] } };
    const started = await command<{ sessionId: string }>('POST', '/session', {
      capabilities: { alwaysMatch: options },
    });
    session = `/session/${started.sessionId}`;
    await command('POST', '/url', { url: `http://127.0.0.1:${sitePort}/` });
  } catch (error) {
    await close();
    throw error;
  }
  exchanging = exchange();

  return {
    viewer,
    run,
    close,
    screenshot: async () => Buffer.from(await command<string>('GET', '/screenshot'), 'base64'),
  };
}
