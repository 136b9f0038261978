import { CONNECT_TIMEOUT_MS, type Listener, type Network, type RawSocket, StorageError } from '@reader/storage';
import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';
import { getIpAddressAsync } from 'expo-network';
import { Platform } from 'react-native';
import TcpSocket from 'react-native-tcp-socket';

const NO_ADDRESS = '0.0.0.0';

function adopt(socket: InstanceType<typeof TcpSocket.Socket>): RawSocket {
  // After a pause, the library would re-encode its whole backlog for every 16 KB that it hands over.
  socket.readableHighWaterMark = Number.MAX_SAFE_INTEGER;
  // Its types allow text, which it gives only once an encoding is set.
  return socket.setNoDelay() as RawSocket;
}

function listenOn(host: string, port: number, accept: (socket: RawSocket) => void): Promise<Listener> {
  return new Promise((resolve, reject) => {
    const server = TcpSocket.createServer((socket) => accept(adopt(socket)));
    const close = (): void => void (server.listening && server.close());
    server.on('error', reject);
    server.listen({ host, port }, () => {
      const bound = server.address();
      resolve({ host: bound?.address ?? host, port: bound?.port ?? port, close });
    });
  });
}

/** On iOS expo-network gives the last `en*` address, which may be a cable's. Wi-Fi is `en0`, and a socket can ask. */
async function wifiAddress(): Promise<string> {
  if (Platform.OS !== 'ios') return getIpAddressAsync();
  const probe = await listenOn('en0', 0, (socket) => socket.destroy()).catch(() => null);
  probe?.close();
  // An interface that has joined no network can still have an IPv6 address of its own.
  return probe && !probe.host.includes(':') ? probe.host : NO_ADDRESS;
}

/** Null where the platform has no sockets. */
export const network: Network | null = {
  // On Android an unanswered attempt holds one of the library's two threads until it times out.
  connect: (host, port, connected) =>
    adopt(TcpSocket.createConnection({ host, port, connectTimeout: CONNECT_TIMEOUT_MS }, connected)),

  // Only on the Wi-Fi address, so that a mobile network never sees the port.
  async listen(port, accept) {
    const host = await wifiAddress();
    if (host === NO_ADDRESS) throw new StorageError('unreachable');
    return listenOn(host, port, accept);
  },

  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  sha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
};
