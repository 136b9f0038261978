import { StorageError } from '../errors.ts';

/** SMB and NTLM are little-endian throughout. */
function integer(value: number, length: number): Uint8Array {
  return Uint8Array.from({ length }, (_, index) => Math.floor(value / 256 ** index) % 256);
}

export const u8 = (value: number): Uint8Array => integer(value, 1);
export const u16 = (value: number): Uint8Array => integer(value, 2);
export const u32 = (value: number): Uint8Array => integer(value, 4);
export const u64 = (value: number): Uint8Array => integer(value, 8);
export const zeros = (length: number): Uint8Array => new Uint8Array(length);

export const utf16 = (text: string): Uint8Array =>
  Uint8Array.from({ length: text.length * 2 }, (_, index) => text.charCodeAt(index >> 1) >> ((index & 1) * 8));

/** The fields of a reply. Offsets and lengths come from the server, so every read is checked. */
export class Fields {
  readonly all: Uint8Array;

  constructor(all: Uint8Array) {
    this.all = all;
  }

  bytes(offset: number, length: number): Uint8Array {
    if (offset + length > this.all.length) throw new StorageError('bad-reply', 'An SMB reply is cut short');
    return this.all.subarray(offset, offset + length);
  }

  u8 = (offset: number): number => this.integer(offset, 1);
  u16 = (offset: number): number => this.integer(offset, 2);
  u32 = (offset: number): number => this.integer(offset, 4);
  /** Exact up to 2^53, which no file size or message count reaches. */
  u64 = (offset: number): number => this.integer(offset, 8);

  /** By hand, since Hermes has no UTF-16 decoder. */
  utf16(offset: number, length: number): string {
    let text = '';
    for (let at = offset; at + 1 < offset + length; at += 2) text += String.fromCharCode(this.u16(at));
    return text;
  }

  private integer(offset: number, length: number): number {
    return this.bytes(offset, length).reduceRight((value, byte) => value * 256 + byte, 0);
  }
}
