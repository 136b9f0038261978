import { BackendFailure, failedWith, libraryGrantSchema, REQUEST_TIMEOUT_MS, signInContract } from '@reader/core';
import {
  AuthRequest,
  exchangeCodeAsync,
  type GrantType,
  refreshAsync,
  TokenError,
  TokenRequest,
  TokenResponse,
} from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { z } from 'zod';
import { homeBackend } from '@/platform/home-backend';
import { secrets } from '@/platform/secrets';
import { observable } from '@/ui';
import { backendAddress } from './address';

// In a browser, sign-in ends by loading the app in its popup. This hands the answer to the opener, which closes it.
maybeCompleteAuthSession();

const MEMBERSHIP_KEY = 'sync-session.v1';
const { clientId, authorizePath, tokenPath } = signInContract;

const membershipSchema = z.object({
  /** Its tokens are never sent to any other address. */
  address: z.string(),
  libraryId: z.string(),
  secret: z.string(),
  /** Null once the backend has refused both it and the secret. The secret stays, for another try. */
  refreshToken: z.string().nullable(),
});
export type Membership = z.infer<typeof membershipSchema>;

export const storedMembership = observable<Membership | null>(null);
let loading: Promise<void> | undefined;
let access: TokenResponse | undefined;

export async function loadMembership(): Promise<Membership | null> {
  loading ??= secrets.get(MEMBERSHIP_KEY).then(
    (text) => storedMembership.set(text === null ? null : membershipSchema.parse(JSON.parse(text))),
    // A locked phone refuses the keychain, so ask again next time.
    (error: unknown) => ((loading = undefined), Promise.reject(error)),
  );
  await loading;
  return storedMembership.get();
}

async function keep(membership: Membership | null): Promise<void> {
  await (membership
    ? secrets.set(MEMBERSHIP_KEY, JSON.stringify(membership), { keepInBrowser: true })
    : secrets.remove(MEMBERSHIP_KEY));
  loading = Promise.resolve();
  access = undefined;
  storedMembership.set(membership);
}

export const forgetMembership = (): Promise<void> => keep(null);

/** Opens the backend's sign-in page. False if the reader closed it. */
export async function promptSignIn(): Promise<boolean> {
  const address = backendAddress();
  const redirectUri = homeBackend.signInRedirect;
  const request = new AuthRequest({ clientId, redirectUri, usePKCE: true });
  const result = await request.promptAsync({ authorizationEndpoint: address + authorizePath });
  if (result.type === 'error') throw new BackendFailure('bad-answer');
  if (result.type !== 'success') return false;

  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const exchange = { clientId, redirectUri, code: result.params['code'] ?? '', extraParams };
  const tokens = await tokenAnswer(exchangeCodeAsync(exchange, { tokenEndpoint: address + tokenPath }));
  await join(address, tokens);
  return true;
}

async function join(address: string, tokens: TokenResponse): Promise<void> {
  const { library_id, library_secret } = libraryGrantSchema.parse(tokens.rawResponse);
  await keep({ address, libraryId: library_id, secret: library_secret, refreshToken: tokens.refreshToken ?? null });
  access = tokens;
}

/** Signs in with the secret that the device holds, and gives the bearer token. */
export async function signInAgain(membership: Membership): Promise<string> {
  const { address, libraryId, secret } = membership;
  const extraParams = { username: libraryId, password: secret };
  const request = new TokenRequest({ clientId, extraParams }, 'password' as GrantType);
  const tokens = await tokenAnswer(request.performAsync({ tokenEndpoint: address + tokenPath }));
  if (storedMembership.get() === membership) await join(address, tokens);
  return tokens.accessToken;
}

/** A valid bearer token. After a 401, ask for a `fresh` one. */
export async function accessToken({ fresh = false } = {}): Promise<string> {
  const membership = await loadMembership();
  if (!membership?.refreshToken || membership.address !== backendAddress()) throw new BackendFailure('sign-in-needed');
  if (access && !fresh && TokenResponse.isTokenFresh(access)) return access.accessToken;
  const { address, refreshToken } = membership;
  const isCurrent = (): boolean => storedMembership.get() === membership;
  try {
    const tokens = await tokenAnswer(refreshAsync({ clientId, refreshToken }, { tokenEndpoint: address + tokenPath }));
    if (isCurrent()) access = tokens;
    return tokens.accessToken;
  } catch (error) {
    if (!failedWith(error, 'sign-in-needed')) throw error;
  }
  // The token has run out, or is newer than the backup that the server was restored from.
  return signInAgain(membership).catch(async (error: unknown) => {
    if (failedWith(error, 'sign-in-needed') && isCurrent()) await keep({ ...membership, refreshToken: null });
    throw error;
  });
}

/** expo-auth-session's requests have no time-out. */
export function tokenAnswer(request: Promise<TokenResponse>): Promise<TokenResponse> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BackendFailure('timeout')), REQUEST_TIMEOUT_MS);
    request
      .then(resolve, (error: unknown) => {
        if (!(error instanceof TokenError)) return reject(new BackendFailure('unreachable'));
        return reject(new BackendFailure(error.code === 'invalid_grant' ? 'sign-in-needed' : 'bad-answer'));
      })
      .finally(() => clearTimeout(timer));
  });
}
