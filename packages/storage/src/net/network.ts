/** The part of Node's `net.Socket` that react-native-tcp-socket also has. */
export interface RawSocket {
  on(event: 'data', listener: (data: Uint8Array) => void): unknown;
  on(event: 'close' | 'error', listener: (cause: unknown) => void): unknown;
  write(data: Uint8Array, encoding: undefined, written: (error?: Error | null) => void): unknown;
  pause(): unknown;
  resume(): unknown;
  destroy(): unknown;
}

export interface Listener {
  host: string;
  port: number;
  close(): void;
}

/** What the socket protocols need from the platform. */
export interface Network {
  connect(host: string, port: number, connected: () => void): RawSocket;
  /** Port 0 takes any free port. */
  listen(port: number, accept: (socket: RawSocket) => void): Promise<Listener>;
  /** From a secure source. */
  randomBytes(length: number): Uint8Array;
  /** Native, because SMB's signatures cover every byte of a download. */
  sha256(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array>;
}
