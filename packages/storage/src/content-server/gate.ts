import { bytesToHex } from '@noble/hashes/utils.js';
import { sameBytes, utf8 } from '../bytes.ts';
import type { Network } from '../net/network.ts';

export const MAX_WRONG_PINS = 5;
const PIN_DIGITS = 6;
const COOKIE = 'visit';

export type Verdict = 'right' | 'wrong' | 'locked';

/** The PIN of one run of the server, and the cookie that a browser gets for it. */
export class Gate {
  readonly pin: string;
  private readonly pass: string;
  private wrongPins = 0;
  private readonly onLocked: () => void;

  constructor(randomBytes: Network['randomBytes'], onLocked: () => void) {
    const number = randomBytes(6).reduce((value, byte) => value * 256 + byte, 0);
    this.pin = String(number % 10 ** PIN_DIGITS).padStart(PIN_DIGITS, '0');
    this.pass = `${COOKIE}=${bytesToHex(randomBytes(16))}`;
    this.onLocked = onLocked;
  }

  /** Wrong tries are counted for all clients together, and a right one does not clear them. */
  tryPin(guess: string): Verdict {
    if (this.wrongPins >= MAX_WRONG_PINS) return 'locked';
    if (sameBytes(utf8(guess.replace(/\s/g, '')), utf8(this.pin))) return 'right';
    if (++this.wrongPins < MAX_WRONG_PINS) return 'wrong';
    this.onLocked();
    return 'locked';
  }

  get setCookie(): string {
    return `${this.pass}; Path=/; HttpOnly; SameSite=Strict`;
  }

  admits(cookies = ''): boolean {
    return cookies.split(';').some((cookie) => sameBytes(utf8(cookie.trim()), utf8(this.pass)));
  }
}
