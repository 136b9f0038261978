import { Buffer } from 'node:buffer';
import { jest } from '@jest/globals';
import { DeviceEventEmitter, Platform } from 'react-native';

/** The phone's interfaces and their addresses. `en0` is Wi-Fi, and `en2` a cable to a computer. */
export const interfaces = new Map<string, string>();

export const lastAddress = (): string =>
  (Platform.OS === 'ios' ? [...interfaces.values()].at(-1) : interfaces.get('en0')) ?? '0.0.0.0';

/** The addresses that are being listened on, by socket. */
export const listening = new Map<number, string>();

export const nativeBase64 = {
  fromByteArray: jest.fn((bytes: Uint8Array) => Buffer.from(bytes).toString('base64')),
  toByteArray: jest.fn((text: string) => new Uint8Array(Buffer.from(text, 'base64'))),
};

/** Connections to this host get no answer. */
export const SILENT_HOST = 'silent.invalid';

const emit = (event: string, body: object): void => void setTimeout(() => DeviceEventEmitter.emit(event, body));

/** Android's module runs its calls on two threads. */
let freeThreads = Platform.OS === 'android' ? 2 : Infinity;
const waiting: (() => void)[] = [];

function onThread(work: (done: () => void) => void): void {
  if (freeThreads === 0) return void waiting.push(() => onThread(work));
  freeThreads--;
  work(() => (freeThreads++, waiting.shift()?.()));
}

/** The native side of react-native-tcp-socket. A connected socket echoes what it is sent. */
export const socketsModule = {
  addListener() {},
  removeListeners() {},
  setNoDelay() {},
  destroy() {},
  pause() {},
  resume() {},

  connect: (id: number, host: string, _port: number, { connectTimeout }: { connectTimeout?: number }) =>
    onThread((done) => {
      if (host !== SILENT_HOST) return (emit('connect', { id, connection: { remoteAddress: host } }), done());
      if (connectTimeout) setTimeout(() => (emit('error', { id, error: 'timed out' }), done()), connectTimeout);
    }),

  write(id: number, data: string, msgId: number) {
    emit('written', { id, msgId });
    emit('data', { id, data });
  },

  /** On iOS the host may be an interface's name. */
  listen(id: number, { host, port }: { host: string; port: number }) {
    const localAddress = Platform.OS === 'ios' && host.startsWith('en') ? interfaces.get(host) : host;
    if (!localAddress) return emit('error', { id, error: 'Unknown interface' });
    listening.set(id, localAddress);
    emit('listening', { id, connection: { localAddress, localPort: port || 50_000, localFamily: 'IPv4' } });
  },

  close: (id: number) => listening.delete(id),
};
