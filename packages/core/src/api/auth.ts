import { z } from 'zod';

/** OAuth 2 code flow with PKCE, for one public client. */
export const signInContract = {
  clientId: 'reader-app',
  authorizePath: '/auth/authorize',
  tokenPath: '/auth/token',
  /** The phone app's URL scheme, and where both it and the web build are sent back to. */
  scheme: 'djvupdfreader',
  redirectPath: 'signed-in',
} as const;

/** What the answer to a code exchange holds besides its tokens. */
export const libraryGrantSchema = z.object({ library_id: z.string(), library_secret: z.string() });
