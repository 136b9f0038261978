import { damaged } from '../errors.ts';

const utf8 = new TextDecoder();

export const textOf = (bytes: Uint8Array): string => utf8.decode(bytes);

/** Reads fields in order. Running out of bytes is damage to `subject`. */
export class ByteReader {
  readonly #bytes: Uint8Array;
  readonly #subject: string;
  #offset = 0;

  constructor(bytes: Uint8Array, subject: string) {
    this.#bytes = bytes;
    this.#subject = subject;
  }

  get remaining(): number {
    return this.#bytes.length - this.#offset;
  }

  #advance(length: number): number {
    if (length > this.remaining) throw damaged(`${this.#subject} ends early`);
    return (this.#offset += length) - length;
  }

  /** Unsigned, with the most significant byte first. */
  number(length: number): number {
    let value = 0;
    for (let at = this.#advance(length); at < this.#offset; at++) value = value * 256 + this.#bytes[at]!;
    return value;
  }

  bytes(length: number = this.remaining): Uint8Array {
    return this.#bytes.subarray(this.#advance(length), this.#offset);
  }

  text(length: number): string {
    return textOf(this.bytes(length));
  }

  zeroEndedText(): string {
    const end = this.#bytes.indexOf(0, this.#offset);
    if (end < 0) return textOf(this.bytes());
    return textOf(this.bytes(end + 1 - this.#offset).subarray(0, -1));
  }
}
