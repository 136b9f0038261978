import { hash, randomBytes } from 'node:crypto';
import { libraryGrantSchema, signInContract } from '@reader/core';
import { z } from 'zod';

const { clientId, authorizePath, tokenPath, scheme, redirectPath } = signInContract;
const PHONE_REDIRECT = `${scheme}://${redirectPath}`;

/** Submits the sign-in page, as a phone's browser would. With no secret, it creates a library. */
export async function authorize(address: string, secret?: string, overrides: Record<string, string> = {}) {
  const verifier = randomBytes(32).toString('hex');
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: clientId,
    redirect_uri: PHONE_REDIRECT,
    state: 'state',
    code_challenge: hash('sha256', verifier, 'base64url'),
    code_challenge_method: 'S256',
    ...overrides,
  });
  const body = new URLSearchParams(secret === undefined ? { action: 'create' } : { action: 'join', secret });
  const response = await fetch(`${address}${authorizePath}?${query}`, { method: 'POST', body, redirect: 'manual' });
  const code = URL.parse(response.headers.get('Location') ?? '')?.searchParams.get('code') ?? '';
  const grant = { grant_type: 'authorization_code', code, code_verifier: verifier, redirect_uri: PHONE_REDIRECT };
  return { response, grant };
}

export const requestToken = (address: string, grant: Record<string, string>) =>
  fetch(address + tokenPath, { method: 'POST', body: new URLSearchParams({ client_id: clientId, ...grant }) });

const tokensSchema = libraryGrantSchema.extend({ access_token: z.string(), refresh_token: z.string() });

export async function signIn(address: string, secret?: string) {
  const { grant } = await authorize(address, secret);
  const tokens = tokensSchema.parse(await (await requestToken(address, grant)).json());
  return {
    token: tokens.access_token,
    refreshToken: tokens.refresh_token,
    libraryId: tokens.library_id,
    secret: tokens.library_secret,
  };
}
