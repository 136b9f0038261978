// The requests that reading a share needs, laid out as in [MS-SMB2] section 2.2.
import { StorageError } from '../errors.ts';
import type { Network } from '../net/network.ts';
import { BODY, BYTES_PER_CREDIT, type Channel, COMMAND, MAX_READ_BYTES } from './channel.ts';
import { type Account, answerChallenge, negotiateMessage } from './ntlm.ts';
import { STATUS } from './status.ts';
import { Fields, u16, u32, u64, u8, utf16, zeros } from './wire.ts';

const DIALECTS = [0x0202, 0x0210];
const SIGNING = { enabled: 1, required: 2 };
const LARGE_MTU = 0x4;
const GUEST_OR_ANONYMOUS = 0x3;
const IMPERSONATION = 2;
const READ_DATA_AND_ATTRIBUTES = 0x81;
const SHARE_ALL = 0x7;
const OPEN_EXISTING = 1;
const OPEN_AS = { folder: 0x1, file: 0x40 };
const DIRECTORY_INFORMATION = 1;
const FOLDER_ATTRIBUTE = 0x10;
const ENTRY = { next: 0, size: 40, attributes: 56, nameLength: 60, name: 64 };

export interface OpenFile {
  id: Uint8Array;
  size: number;
}

export interface FolderEntry {
  name: string;
  isFolder: boolean;
  size: number;
}

function parseEntries(listing: Fields): FolderEntry[] {
  const entries: FolderEntry[] = [];
  for (let at = 0; ;) {
    const nameLength = listing.u32(at + ENTRY.nameLength);
    entries.push({
      name: listing.utf16(at + ENTRY.name, nameLength),
      isFolder: (listing.u32(at + ENTRY.attributes) & FOLDER_ATTRIBUTE) !== 0,
      size: listing.u64(at + ENTRY.size),
    });
    const next = listing.u32(at + ENTRY.next);
    if (next === 0) return entries;
    if (next < ENTRY.name + nameLength) throw new StorageError('bad-reply', 'SMB folder entries overlap');
    at += next;
  }
}

/** One signed-in visit to one share. The server releases all that it opened when the connection closes. */
export class Session {
  private readonly channel: Channel;
  private readonly network: Network;
  private maxReadBytes = BYTES_PER_CREDIT;

  constructor(channel: Channel, network: Network) {
    this.channel = channel;
    this.network = network;
  }

  async negotiate(): Promise<void> {
    const clientId = this.network.randomBytes(16);
    const { fields } = await this.channel.call(COMMAND.negotiate, [
      ...[u16(36), u16(DIALECTS.length), u16(SIGNING.enabled), zeros(6), clientId, zeros(8)],
      ...DIALECTS.map(u16),
    ]);
    if (!DIALECTS.includes(fields.u16(BODY + 4))) throw new StorageError('unsupported', 'No common SMB dialect');
    this.channel.multiCredit = (fields.u32(BODY + 24) & LARGE_MTU) !== 0;
    this.maxReadBytes = Math.min(fields.u32(BODY + 32), MAX_READ_BYTES);
  }

  async signIn(account: Account): Promise<void> {
    const signing = account.username === '' ? SIGNING.enabled : SIGNING.required;
    const setup = (token: Uint8Array): Uint8Array[] => [
      ...[u16(25), zeros(1), u8(signing), zeros(8)],
      ...[u16(BODY + 24), u16(token.length), zeros(8), token],
    ];
    const { fields: first } = await this.channel.call(COMMAND.sessionSetup, setup(negotiateMessage()), {
      also: [STATUS.moreProcessingRequired],
    });
    const challenge = first.bytes(first.u16(BODY + 4), first.u16(BODY + 6));
    const { message, sessionKey } = answerChallenge(challenge, account, this.network.randomBytes(8));
    const { fields: second } = await this.channel.call(COMMAND.sessionSetup, setup(message));
    // Many servers let an unknown name in as a guest, whose session could not be signed.
    if (sessionKey && second.u16(BODY + 2) & GUEST_OR_ANONYMOUS) throw new StorageError('wrong-password');
    this.channel.signingKey = sessionKey;
  }

  async enterShare(host: string, share: string): Promise<void> {
    const path = utf16(`\\\\${host}\\${share}`);
    await this.channel.call(COMMAND.treeConnect, [u16(9), zeros(2), u16(BODY + 8), u16(path.length), path]);
  }

  async open(segments: string[], kind: keyof typeof OPEN_AS): Promise<OpenFile> {
    const name = utf16(segments.join('\\'));
    const { fields } = await this.channel.call(COMMAND.create, [
      ...[u16(57), zeros(2), u32(IMPERSONATION), zeros(16), u32(READ_DATA_AND_ATTRIBUTES), zeros(4)],
      ...[u32(SHARE_ALL), u32(OPEN_EXISTING), u32(OPEN_AS[kind]), u16(BODY + 56), u16(name.length), zeros(8)],
      // The buffer may not be empty, though the top folder's name is.
      name.length > 0 ? name : zeros(1),
    ]);
    return { id: fields.bytes(BODY + 64, 16), size: fields.u64(BODY + 48) };
  }

  /** The next batch, or null after the last. */
  async nextEntries(folder: OpenFile): Promise<FolderEntry[] | null> {
    const pattern = utf16('*');
    const { status, fields } = await this.channel.call(
      COMMAND.queryDirectory,
      [
        ...[u16(33), u8(DIRECTORY_INFORMATION), zeros(5), folder.id],
        ...[u16(BODY + 32), u16(pattern.length), u32(BYTES_PER_CREDIT), pattern],
      ],
      { also: [STATUS.noMoreFiles, STATUS.noSuchFile] },
    );
    if (status !== STATUS.success) return null;
    return parseEntries(new Fields(fields.bytes(fields.u16(BODY + 2), fields.u32(BODY + 4))));
  }

  /** At least one byte from `offset`. */
  async read(file: OpenFile, offset: number): Promise<Uint8Array> {
    const length = Math.max(Math.min(file.size - offset, this.maxReadBytes, this.channel.affordableBytes), 1);
    const { fields } = await this.channel.call(
      COMMAND.read,
      [u16(49), zeros(2), u32(length), u64(offset), file.id, zeros(17)],
      { replyBytes: length },
    );
    const data = fields.bytes(fields.u8(BODY + 2), fields.u32(BODY + 4));
    if (data.length === 0 || data.length > length)
      throw new StorageError('bad-reply', 'An SMB read has a wrong length');
    return data;
  }
}
