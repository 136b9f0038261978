import { type Network, type RawSocket, StorageError } from '@reader/storage';
import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';
import { getIpAddressAsync } from 'expo-network';
import TcpSocket from 'react-native-tcp-socket';

const NO_ADDRESS = '0.0.0.0';

function adopt(socket: InstanceType<typeof TcpSocket.Socket>): RawSocket {
  // After a pause, the library would re-encode its whole backlog for every 16 KB that it hands over.
  socket.readableHighWaterMark = Number.MAX_SAFE_INTEGER;
  // Its types allow text, which it gives only once an encoding is set.
  return socket.setNoDelay() as RawSocket;
}

/** Null where the platform has no sockets. */
export const network: Network | null = {
  connect: (host, port, connected) => adopt(TcpSocket.createConnection({ host, port }, connected)),

  // Only on the Wi-Fi address, so that a mobile network never sees the port.
  async listen(port, accept) {
    const host = await getIpAddressAsync();
    if (host === NO_ADDRESS) throw new StorageError('unreachable');
    return new Promise((resolve, reject) => {
      const server = TcpSocket.createServer((socket) => accept(adopt(socket)));
      const close = (): void => void (server.listening && server.close());
      server.on('error', reject);
      server.listen({ host, port }, () => resolve({ host, port: server.address()?.port ?? port, close }));
    });
  },

  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  sha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
};
