import OAuth2Server from '@node-oauth/oauth2-server';
import type { Context } from 'hono';

/** The request and response objects that the OAuth library works on. */
export const oauthExchange = (c: Context, body: object = {}): [OAuth2Server.Request, OAuth2Server.Response] => [
  new OAuth2Server.Request({ method: c.req.method, headers: c.req.header(), query: c.req.query(), body }),
  new OAuth2Server.Response(),
];

/** The library wraps failures of our storage in its own error type too. Those are not the caller's fault. */
export const isCallersFault = (error: unknown): error is OAuth2Server.OAuthError =>
  error instanceof OAuth2Server.OAuthError && error.code < 500;
