// Framing, credits and signatures of SMB 2.0.2 and 2.1, after [MS-SMB2].
import { joinBytes, sameBytes } from '../bytes.ts';
import { StorageError } from '../errors.ts';
import type { Connection } from '../net/connection.ts';
import type { Network } from '../net/network.ts';
import { refusal, STATUS } from './status.ts';
import { Fields, u16, u32, u64, zeros } from './wire.ts';

export const COMMAND = { negotiate: 0, sessionSetup: 1, treeConnect: 3, create: 5, read: 8, queryDirectory: 14 };
/** A body starts here, and the offsets in a body count from the start of the header. */
export const BODY = 64;
export const BYTES_PER_CREDIT = 64 * 1024;
export const MAX_READ_BYTES = 1024 * 1024;

const PROTOCOL_ID = 0x424d_53fe;
const HEADER = { status: 8, command: 12, credits: 14, messageId: 24, treeId: 36, sessionId: 40, signature: 48 };
const SIGNATURE_BYTES = 16;
const SIGNED_FLAG = 0x8;
const SHA256_BLOCK_BYTES = 64;
const MAX_REPLY_BYTES = MAX_READ_BYTES + 1024;
const WANTED_CREDITS = (2 * MAX_READ_BYTES) / BYTES_PER_CREDIT;

export interface Reply {
  status: number;
  fields: Fields;
}

/** Sends one request at a time and returns its checked reply. */
export class Channel {
  /** Set once the server has agreed to requests that cost several credits. */
  multiCredit = false;
  /** Once set, requests are signed and every reply must be. */
  signingKey: Uint8Array | null = null;
  private credits = 1;
  private nextMessageId = 0;
  private sessionId = zeros(8);
  private treeId = 0;
  private readonly connection: Connection;
  private readonly network: Network;

  constructor(connection: Connection, network: Network) {
    this.connection = connection;
    this.network = network;
  }

  /** The largest reply that our credits pay for. */
  get affordableBytes(): number {
    return (this.multiCredit ? Math.max(this.credits, 1) : 1) * BYTES_PER_CREDIT;
  }

  /** Throws unless the status is success or one of `also`. */
  async call(
    command: number,
    body: Uint8Array[],
    { also = [], replyBytes = 1 }: { also?: number[]; replyBytes?: number } = {},
  ): Promise<Reply> {
    const cost = Math.ceil(replyBytes / BYTES_PER_CREDIT);
    const messageId = this.nextMessageId;
    this.nextMessageId += cost;
    this.credits -= cost;
    await this.send(joinBytes([...this.header(command, messageId, cost), ...body]));

    let reply = await this.receive(command, messageId);
    // A slow request gets one interim reply, which is never signed.
    if (reply.status === STATUS.pending) reply = await this.receive(command, messageId);
    await this.verify(reply.fields);
    if (reply.status !== STATUS.success && !also.includes(reply.status)) throw refusal(reply.status);
    if (command === COMMAND.sessionSetup) this.sessionId = reply.fields.bytes(HEADER.sessionId, 8);
    if (command === COMMAND.treeConnect) this.treeId = reply.fields.u32(HEADER.treeId);
    return reply;
  }

  private header(command: number, messageId: number, cost: number): Uint8Array[] {
    return [
      u32(PROTOCOL_ID),
      u16(BODY),
      u16(this.multiCredit ? cost : 0),
      u32(STATUS.success),
      u16(command),
      u16(Math.max(WANTED_CREDITS - this.credits, 1)),
      u32(this.signingKey ? SIGNED_FLAG : 0),
      zeros(4), // no chained request
      u64(messageId),
      zeros(4),
      u32(this.treeId),
      this.sessionId,
      zeros(SIGNATURE_BYTES),
    ];
  }

  private async send(message: Uint8Array): Promise<void> {
    if (this.signingKey) message.set(await this.signature(message, this.signingKey), HEADER.signature);
    await this.connection.write(joinBytes([u32(message.length).reverse(), message]));
  }

  private async receive(command: number, messageId: number): Promise<Reply> {
    const length = new DataView((await this.connection.readExactly(4)).buffer).getUint32(0);
    if (length < BODY || length > MAX_REPLY_BYTES) throw new StorageError('bad-reply', 'Not an SMB2 server');
    const fields = new Fields(await this.connection.readExactly(length));
    if (fields.u32(0) !== PROTOCOL_ID) throw new StorageError('unsupported', 'Not an SMB2 server');
    if (fields.u16(HEADER.command) !== command || fields.u64(HEADER.messageId) !== messageId) {
      throw new StorageError('bad-reply', 'An SMB reply answers no request');
    }
    this.credits += fields.u16(HEADER.credits);
    return { status: fields.u32(HEADER.status), fields };
  }

  private async verify(reply: Fields): Promise<void> {
    if (!this.signingKey) return;
    const claimed = reply.bytes(HEADER.signature, SIGNATURE_BYTES).slice();
    reply.bytes(HEADER.signature, SIGNATURE_BYTES).fill(0);
    if (!sameBytes(claimed, await this.signature(reply.all, this.signingKey))) {
      throw new StorageError('bad-reply', 'An SMB reply has a wrong signature');
    }
  }

  /** HMAC-SHA256, composed here because the platform's native hash takes no key. */
  private async signature(message: Uint8Array, key: Uint8Array): Promise<Uint8Array> {
    const padded = (mask: number): Uint8Array => zeros(SHA256_BLOCK_BYTES).map((_, index) => (key[index] ?? 0) ^ mask);
    const inner = await this.network.sha256(joinBytes([padded(0x36), message]));
    return (await this.network.sha256(joinBytes([padded(0x5c), inner]))).subarray(0, SIGNATURE_BYTES);
  }
}
