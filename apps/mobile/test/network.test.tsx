import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { afterEach, expect, jest, test } from '@jest/globals';
import { googleDrive } from '@reader/storage';
import { screen } from '@testing-library/react-native/pure';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { importFromWeb } from '@/features/online/import-from-web';
import { localFile } from '@/platform/local-file';
import { network } from '@/platform/sockets';
import { http } from '@/platform/transfers';
import { findBook, launch, samplePath } from './phone/app';
import { interfaces, listening, nativeBase64, SILENT_HOST } from './phone/sockets';

jest.mock('expo-constants', () => {
  for (const name of ['IOS', 'ANDROID']) process.env[`GOOGLE_${name}_CLIENT_ID`] = 'client';
  const expoConfig = require('../app.config').default;
  return {
    ...jest.requireActual<object>('expo-constants'),
    __esModule: true,
    default: { executionEnvironment: 'bare', expoConfig },
  };
});

const BOOK = new Uint8Array(readFileSync(samplePath('sample-pages.djvu')));

/** Stands in for every server. Cookies go with a request as Expo's `fetch` sends them: unless it omits them. */
function serve(
  answer: (request: { url: string; hasCookies: boolean; range?: string }) => [number, string | Uint8Array],
) {
  globalThis.fetch = (async (
    url: string,
    { credentials, headers }: { credentials?: string; headers?: Record<string, string> },
  ) => {
    const [status, body] = answer({ url, hasCookies: credentials !== 'omit', range: headers?.['Range'] });
    const bytes = new Uint8Array(Buffer.from(body));
    const chunks = [bytes];
    return {
      status,
      ok: status < 300,
      headers: new Headers(),
      text: async () => Buffer.from(bytes).toString(),
      arrayBuffer: async () => bytes.buffer,
      body: { getReader: () => ({ read: async () => ({ value: chunks.pop() }) }) },
    };
  }) as unknown as typeof fetch;
}

afterEach(() => void jest.useRealTimers());

test('a download from the in-app browser carries its cookies, whatever its address holds', async () => {
  serve(({ hasCookies }) => (hasCookies ? [200, BOOK] : [403, 'Sign in first']));
  await launch();
  importFromWeb('https://books.invalid/get/a|b/Series [2nd ed].djvu?from=[1]');
  expect(await findBook('Series [2nd ed].djvu')).toMatchObject({ sizeBytes: BOOK.length });
});

test('a native download takes an address with marks that Android refuses', async () => {
  const asked: string[] = [];
  serve(({ url }) => (asked.push(url), [200, BOOK]));
  await http.download({ url: 'http://[fd00::1]:8080/a|b/[2] 50%.djvu?n=%D0%AF#x|' }, localFile('tmp/marks'), {});
  expect(asked).toEqual(['http://[fd00::1]:8080/a%7Cb/%5B2%5D%2050%25.djvu?n=%D0%AF']);
});

test('Google’s rate limit is waited out in a native download, and its refusal is not', async () => {
  const tokens = { current: async () => 'token', renewed: async () => 'token' };
  const drive = googleDrive({ http, tokens, origin: 'https://drive.invalid', backoffMs: 1 });
  const refusal = (reason: string): [number, string] => [403, JSON.stringify({ error: { errors: [{ reason }] } })];
  let limited = 3;
  serve(({ range }) => (limited-- > 0 ? refusal('userRateLimitExceeded') : range ? [206, 'A'] : [200, BOOK]));
  const file = localFile('tmp/google');
  await drive.download('id', file);
  expect(await file.size()).toBe(BOOK.length);

  serve(() => refusal('appNotAuthorizedToFile'));
  await expect(drive.download('id', file)).rejects.toMatchObject({ reason: 'denied' });
});

test('Google Drive is offered on iOS, and on Android its row says what to do instead', async () => {
  await launch();
  router.navigate('/settings');
  const unavailable = await screen.findAllByText(/Add its books through Device files/);
  expect([unavailable.length, screen.queryByLabelText('Connect Google Drive') !== null]).toEqual(
    Platform.OS === 'ios' ? [1, true] : [2, false],
  );
});

test('two hosts that never answer don’t block the next connection for good', async () => {
  jest.useFakeTimers();
  const connected = jest.fn();
  for (const host of [SILENT_HOST, SILENT_HOST, 'nas.invalid'])
    network!.connect(host, 445, connected).on('error', () => {});
  await jest.advanceTimersByTimeAsync(11_000);
  expect(connected).toHaveBeenCalledTimes(1);
});

test('a socket’s bytes become base64 and back in native code', async () => {
  const sent = BOOK.subarray(3, 70_000);
  const echo = await new Promise<Uint8Array>((resolve) => {
    const socket = network!.connect('nas.invalid', 445, () => socket.write(sent, undefined, () => {}));
    socket.on('data', resolve);
  });
  expect(Buffer.from(echo).equals(sent)).toBe(true);
  for (const convert of Object.values(nativeBase64)) expect(convert).toHaveBeenCalledTimes(1);
});

test('the content server listens on Wi-Fi alone, and not at all without it', async () => {
  interfaces.set('en0', '192.168.1.20').set('en2', '169.254.7.7');
  const listener = await network!.listen(8080, () => {});
  expect([listener.host, [...listening.values()]]).toEqual(['192.168.1.20', ['192.168.1.20']]);
  listener.close();
  interfaces.delete('en0');
  await expect(network!.listen(8080, () => {})).rejects.toMatchObject({ reason: 'unreachable' });
});
