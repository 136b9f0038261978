import { createCipheriv, createDecipheriv, hash, randomInt } from 'node:crypto';

/** Without the characters that are easily misread: 0, 1, I, L, O and U. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 137 bits. */
const SECRET_LENGTH = 28;

/** The secret as it is shown, from however it was typed. */
export const tidySecret = (typed: string): string =>
  (
    typed
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .match(/.{1,4}/g) ?? []
  ).join('-');

export const newSecret = (): string =>
  tidySecret(Array.from({ length: SECRET_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join(''));

/** Secrets and tokens are long and random, so a fast hash is enough. */
export const fingerprint = (secret: string): string => hash('sha256', secret);

// Each code is random and seals one secret, so the nonce can be fixed.
const NONCE = Buffer.alloc(12);
const TAG_BYTES = 16;
const keyOf = (code: string): Buffer => hash('sha256', `seal ${code}`, 'buffer');

/** Holds the secret between sign-in and the code exchange. Only the code, which is never stored, opens it. */
export function seal(secret: string, code: string): string {
  const cipher = createCipheriv('aes-256-gcm', keyOf(code), NONCE);
  return Buffer.concat([cipher.update(secret), cipher.final(), cipher.getAuthTag()]).toString('base64');
}

export function unseal(sealed: string, code: string): string {
  const bytes = Buffer.from(sealed, 'base64');
  const decipher = createDecipheriv('aes-256-gcm', keyOf(code), NONCE).setAuthTag(bytes.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(bytes.subarray(0, -TAG_BYTES)), decipher.final()]).toString();
}
