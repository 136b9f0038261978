// NTLMv2 sign-in, after [MS-NLMP].
import { hmac } from '@noble/hashes/hmac.js';
import { md5 } from '@noble/hashes/legacy.js';
import { md4 } from 'js-md4';
import { joinBytes, sameBytes, utf8 } from '../bytes.ts';
import { StorageError } from '../errors.ts';
import { Fields, u16, u32, u64, u8, utf16, zeros } from './wire.ts';

export interface Account {
  /** `name` or `DOMAIN\name`; empty for a guest. */
  username: string;
  password: string;
}

const SIGNATURE = utf8('NTLMSSP\0');
const MESSAGE = { negotiate: 1, challenge: 2, authenticate: 3 };
const FLAG = {
  unicode: 0x1,
  requestTarget: 0x4,
  sign: 0x10,
  ntlm: 0x200,
  anonymous: 0x800,
  alwaysSign: 0x8000,
  extendedSecurity: 0x8_0000,
  keys128: 0x2000_0000,
};
const OUR_FLAGS =
  FLAG.unicode | FLAG.requestTarget | FLAG.sign | FLAG.ntlm | FLAG.alwaysSign | FLAG.extendedSecurity | FLAG.keys128;
const ATTRIBUTE = { end: 0, timestamp: 7 };
const AUTHENTICATE_HEADER_BYTES = 64;
const MS_FROM_1601_TO_1970 = 11_644_473_600_000;

export const negotiateMessage = (): Uint8Array =>
  joinBytes([SIGNATURE, u32(MESSAGE.negotiate), u32(OUR_FLAGS), zeros(16)]);

/** The server's own clock where it tells it, so that a phone with the wrong time can still sign in. */
function timestamp(targetInfo: Fields): Uint8Array {
  for (let at = 0; at < targetInfo.all.length; at += 4 + targetInfo.u16(at + 2)) {
    if (targetInfo.u16(at) === ATTRIBUTE.end) break;
    if (targetInfo.u16(at) === ATTRIBUTE.timestamp) return targetInfo.bytes(at + 4, 8);
  }
  return u64((Date.now() + MS_FROM_1601_TO_1970) * 10_000);
}

function authenticateMessage(
  flags: number,
  parts: { lmResponse: Uint8Array; ntResponse: Uint8Array; domain: string; user: string },
): Uint8Array {
  const [workstation, exchangedKey] = [zeros(0), zeros(0)];
  const payload = [
    parts.lmResponse,
    parts.ntResponse,
    utf16(parts.domain),
    utf16(parts.user),
    workstation,
    exchangedKey,
  ];
  let offset = AUTHENTICATE_HEADER_BYTES;
  const pointers = payload.flatMap(({ length }) => {
    offset += length;
    return [u16(length), u16(length), u32(offset - length)];
  });
  return joinBytes([SIGNATURE, u32(MESSAGE.authenticate), ...pointers, u32(flags), ...payload]);
}

/** Windows capitalises letter by letter, so `ß` stays as it is. */
const capitals = (text: string): string =>
  [...text].map((letter) => (letter.toUpperCase().length === letter.length ? letter.toUpperCase() : letter)).join('');

/** Answers the server's challenge. A guest gets no session key. */
export function answerChallenge(
  challengeMessage: Uint8Array,
  { username, password }: Account,
  clientChallenge: Uint8Array,
): { message: Uint8Array; sessionKey: Uint8Array | null } {
  const challenge = new Fields(challengeMessage);
  if (!sameBytes(challenge.bytes(0, 8), SIGNATURE) || challenge.u32(8) !== MESSAGE.challenge) {
    throw new StorageError('unsupported', 'The server does not offer NTLM');
  }
  if (username === '') {
    const nobody = { lmResponse: zeros(1), ntResponse: zeros(0), domain: '', user: '' };
    return { message: authenticateMessage(OUR_FLAGS | FLAG.anonymous, nobody), sessionKey: null };
  }

  const backslash = username.indexOf('\\');
  const domain = username.slice(0, Math.max(backslash, 0));
  const user = username.slice(backslash + 1);
  const key = hmac(md5, new Uint8Array(md4.arrayBuffer(utf16(password))), utf16(capitals(user) + domain));
  const targetInfo = new Fields(challenge.bytes(challenge.u32(44), challenge.u16(40)));
  const version = [u8(1), u8(1), zeros(6)];
  const blob = joinBytes([...version, timestamp(targetInfo), clientChallenge, zeros(4), targetInfo.all, zeros(4)]);
  const proof = hmac(md5, key, joinBytes([challenge.bytes(24, 8), blob]));
  const ntResponse = joinBytes([proof, blob]);
  return {
    message: authenticateMessage(OUR_FLAGS, { lmResponse: zeros(24), ntResponse, domain, user }),
    sessionKey: hmac(md5, key, proof),
  };
}
