import OAuth2Server, {
  type AuthorizationCodeModel,
  type PasswordModel,
  type RefreshTokenModel,
} from '@node-oauth/oauth2-server';
import { signInContract } from '@reader/core';
import type { Sql, Tables } from '../database/tables.ts';
import { findLibrary, type Library } from './libraries.ts';
import { fingerprint, seal, unseal } from './secrets.ts';

const HOUR_S = 3600;

/** The OAuth library over our tables. `origins` are where the web build may be sent back to. */
export function oauthServer(db: Sql, origins: string[] = []): OAuth2Server {
  return new OAuth2Server({
    model: storage(db, origins),
    requirePKCE: true,
    requireClientAuthentication: { authorization_code: false, refresh_token: false, password: false },
    authorizationCodeLifetime: 300,
    accessTokenLifetime: HOUR_S,
    refreshTokenLifetime: 365 * 24 * HOUR_S,
    // With rotation, one answer lost to a bad connection would sign the device out.
    alwaysIssueNewRefreshToken: false,
    allowExtendedTokenAttributes: true,
  });
}

function storage(db: Sql, origins: string[]): AuthorizationCodeModel & RefreshTokenModel & PasswordModel {
  const { clientId, scheme, redirectPath } = signInContract;
  const client = {
    id: clientId,
    grants: ['authorization_code', 'refresh_token', 'password'],
    redirectUris: [`${scheme}://${redirectPath}`, ...origins.map((origin) => `${origin}/${redirectPath}`)],
  };

  const findToken = (kind: Tables['token']['kind'], token: string) =>
    db
      .selectFrom('token')
      .selectAll()
      .where('hash', '=', fingerprint(token))
      .where('kind', '=', kind)
      .executeTakeFirst();

  async function remove(table: 'token' | 'authorization_code', secret: string): Promise<boolean> {
    const { numDeletedRows } = await db.deleteFrom(table).where('hash', '=', fingerprint(secret)).executeTakeFirst();
    return numDeletedRows > 0;
  }

  return {
    getClient: async (id) => id === clientId && client,

    // A device that holds a library's id and secret signs in again with them, and needs no page.
    async getUser(libraryId, secret) {
      const library = await findLibrary(db, secret);
      return library?.id === libraryId && library;
    },

    async saveAuthorizationCode(code, _client, user) {
      const library = user as Library;
      await db.deleteFrom('authorization_code').where('expires_at', '<', new Date()).execute();
      await db
        .insertInto('authorization_code')
        .values({
          hash: fingerprint(code.authorizationCode),
          library_id: library.id,
          expires_at: code.expiresAt,
          redirect_uri: code.redirectUri,
          code_challenge: code.codeChallenge ?? '',
          sealed_secret: seal(library.secret, code.authorizationCode),
        })
        .execute();
      return { ...code, client, user };
    },

    async getAuthorizationCode(authorizationCode) {
      const row = await db
        .selectFrom('authorization_code')
        .selectAll()
        .where('hash', '=', fingerprint(authorizationCode))
        .executeTakeFirst();
      return (
        row && {
          authorizationCode,
          expiresAt: row.expires_at,
          redirectUri: row.redirect_uri,
          codeChallenge: row.code_challenge,
          codeChallengeMethod: 'S256',
          client,
          user: { id: row.library_id, secret: unseal(row.sealed_secret, authorizationCode) },
        }
      );
    },

    revokeAuthorizationCode: (code) => remove('authorization_code', code.authorizationCode),

    async saveToken(issued, _client, user) {
      const { accessToken, accessTokenExpiresAt, refreshToken, refreshTokenExpiresAt } = issued;
      const row = (kind: Tables['token']['kind'], token: string, expires_at: Date) => ({
        kind,
        hash: fingerprint(token),
        library_id: user['id'] as string,
        expires_at,
      });
      await db.deleteFrom('token').where('expires_at', '<', new Date()).execute();
      await db
        .insertInto('token')
        .values([
          row('access', accessToken, accessTokenExpiresAt),
          ...(refreshToken ? [row('refresh', refreshToken, refreshTokenExpiresAt)] : []),
        ])
        .execute();
      const grant = { library_id: user['id'], library_secret: user['secret'] };
      return { accessToken, accessTokenExpiresAt, refreshToken, refreshTokenExpiresAt, client, user, ...grant };
    },

    async getAccessToken(accessToken) {
      const row = await findToken('access', accessToken);
      return row && { accessToken, accessTokenExpiresAt: row.expires_at, client, user: { id: row.library_id } };
    },

    async getRefreshToken(refreshToken) {
      const row = await findToken('refresh', refreshToken);
      return row && { refreshToken, refreshTokenExpiresAt: row.expires_at, client, user: { id: row.library_id } };
    },

    revokeToken: (token) => remove('token', token.refreshToken),
  };
}
