import { failedWith as backendFailedWith } from '@reader/core';
import { StorageError, type Tokens } from '@reader/storage';
import { AuthRequest, exchangeCodeAsync, refreshAsync, ResponseType, TokenResponse } from 'expo-auth-session';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';
import { homeBackend } from '@/platform/home-backend';
import { secrets } from '@/platform/secrets';
import { tokenAnswer } from '@/services/backend/membership';
import { observable } from '@/ui';

export type OAuthDrive = 'gdrive' | 'yadisk';

interface Service {
  /** The builder's own. Empty in a build without one. */
  clientId: string;
  authorizationEndpoint: string;
  tokenEndpoint: string;
  redirectUri: string;
  scopes: string[];
}

const inBrowser = Platform.OS === 'web';
const { extra, ios } = Constants.expoConfig ?? {};

const SERVICES: Record<OAuthDrive, Service> = {
  gdrive: {
    clientId: extra?.['googleClientIds']?.[Platform.OS] ?? '',
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenEndpoint: 'https://oauth2.googleapis.com/token',
    redirectUri: inBrowser ? homeBackend.signInRedirect : `${ios?.bundleIdentifier}:/signed-in`,
    // Read anything, and change only what the app has put there.
    scopes: ['https://www.googleapis.com/auth/drive.readonly', 'https://www.googleapis.com/auth/drive.file'],
  },
  yadisk: {
    clientId: extra?.['yandexClientId'] ?? '',
    authorizationEndpoint: 'https://oauth.yandex.com/authorize',
    tokenEndpoint: 'https://oauth.yandex.com/token',
    redirectUri: homeBackend.signInRedirect,
    scopes: ['cloud_api:disk.read', 'cloud_api:disk.write'],
  },
};

const grantSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  issuedAt: z.number(),
  expiresIn: z.coerce.number().optional(),
});
type Grant = z.infer<typeof grantSchema>;

const keyOf = (drive: OAuthDrive): string => `drive-grant.v1.${drive}`;

export const hasClientId = (drive: OAuthDrive): boolean => SERVICES[drive].clientId !== '';

/** Mirrors secure storage, for the screens. */
export const granted = observable<Record<OAuthDrive, boolean>>({ gdrive: false, yadisk: false });

export async function loadGrant(drive: OAuthDrive): Promise<Grant | null> {
  const text = await secrets.get(keyOf(drive));
  if (granted.get()[drive] !== (text !== null)) granted.set({ ...granted.get(), [drive]: text !== null });
  return text === null ? null : grantSchema.parse(JSON.parse(text));
}

export async function keepGrant(drive: OAuthDrive, grant: Grant | null): Promise<void> {
  await (grant ? secrets.set(keyOf(drive), JSON.stringify(grantSchema.parse(grant))) : secrets.remove(keyOf(drive)));
  await loadGrant(drive);
}

const isRefusal = (error: unknown): boolean =>
  backendFailedWith(error, 'sign-in-needed') || backendFailedWith(error, 'bad-answer');

/** Opens the service's own sign-in page. Does nothing more if the reader closes it or declines. */
export async function requestGrant(drive: OAuthDrive): Promise<void> {
  const service = SERVICES[drive];
  const { clientId, redirectUri, scopes } = service;
  // Google trades a web client's code only for its secret, which a page can't keep. So a browser asks for the token.
  const responseType = inBrowser ? ResponseType.Token : ResponseType.Code;
  const request = new AuthRequest({ clientId, redirectUri, scopes, responseType, usePKCE: !inBrowser });
  const result = await request.promptAsync(service);
  if (result.type === 'error' && result.params['error'] !== 'access_denied') throw result.error;
  if (result.type !== 'success') return;
  if (result.authentication) return keepGrant(drive, result.authentication);
  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const exchange = exchangeCodeAsync(
    { clientId, redirectUri, code: result.params['code'] ?? '', extraParams },
    service,
  );
  const grant = await tokenAnswer(exchange).catch((error: unknown) => {
    throw new StorageError(isRefusal(error) ? 'denied' : 'unreachable');
  });
  await keepGrant(drive, grant);
}

export function oauthTokens(drive: OAuthDrive): Tokens {
  const service = SERVICES[drive];

  async function signedOut(): Promise<never> {
    await keepGrant(drive, null);
    throw new StorageError('signed-out');
  }

  async function renewed(): Promise<string> {
    const refreshToken = (await loadGrant(drive))?.refreshToken;
    if (!refreshToken) return signedOut();
    const grant = await tokenAnswer(refreshAsync({ clientId: service.clientId, refreshToken }, service)).catch(
      (error: unknown) => (isRefusal(error) ? signedOut() : Promise.reject(new StorageError('unreachable'))),
    );
    // Google sends a refresh token only once.
    await keepGrant(drive, { ...grant, refreshToken: grant.refreshToken ?? refreshToken });
    return grant.accessToken;
  }

  async function current(): Promise<string> {
    const grant = await loadGrant(drive);
    return grant && TokenResponse.isTokenFresh(grant) ? grant.accessToken : renewed();
  }

  return { current, renewed };
}
