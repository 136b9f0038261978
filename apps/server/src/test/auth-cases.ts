import { backendCaller, SYNC_PROTOCOL, syncApi } from '@reader/core';
import { afterEach, expect, it, vi } from 'vitest';
import type { TestBackend } from './backend.ts';
import { authorize, requestToken, signIn } from './sign-in.ts';

export function authCases(backend: TestBackend): void {
  const pull = (token?: string) => backendCaller(backend.address, { token })(syncApi.pull, { protocol: SYNC_PROTOCOL });
  afterEach(() => void vi.useRealTimers());

  it('lets a second device join with the secret, however it is typed', async () => {
    const { secret } = await signIn(backend.address);
    expect(secret).toMatch(/^(\w{4}-){6}\w{4}$/);
    const joined = await signIn(backend.address, ` ${secret.toLowerCase().replaceAll('-', ' ')}\n`);
    expect(joined.secret).toBe(secret);
  });

  it('signs a device in again by the id and the secret that it holds', async () => {
    const [{ libraryId, secret }, other] = [await signIn(backend.address), await signIn(backend.address)];
    const again = (password: string) =>
      requestToken(backend.address, { grant_type: 'password', username: libraryId, password });
    expect(await (await again(secret)).json()).toMatchObject({
      library_id: libraryId,
      refresh_token: expect.any(String),
    });
    expect(await (await again(other.secret)).json()).toMatchObject({ error: 'invalid_grant' });
  });

  it('takes a code once, and only with its verifier', async () => {
    const [first, second] = [await authorize(backend.address), await authorize(backend.address)];
    expect((await requestToken(backend.address, first.grant)).status).toBe(200);
    expect((await requestToken(backend.address, first.grant)).status).toBe(400);
    const swapped = await requestToken(backend.address, { ...second.grant, code_verifier: first.grant.code_verifier });
    expect(await swapped.json()).toMatchObject({ error: 'invalid_grant' });
  });

  it.each<Record<string, string>>([
    { redirect_uri: 'https://elsewhere.invalid/signed-in' },
    { code_challenge: '' },
    { client_id: 'other' },
  ])('gives no code to a request with %o', async (overrides) => {
    const { response } = await authorize(backend.address, undefined, overrides);
    expect([response.status, response.headers.get('Location')]).toEqual([400, null]);
  });

  it('refuses a missing, unknown or expired token, and refreshes an expired one', async () => {
    const { token, refreshToken } = await signIn(backend.address);
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 2 * 3_600_000 });
    for (const refused of [undefined, 'unknown', refreshToken, token]) {
      await expect(pull(refused)).rejects.toMatchObject({ code: 'sign-in-needed' });
    }
    const answer = await requestToken(backend.address, { grant_type: 'refresh_token', refresh_token: refreshToken });
    const { access_token } = (await answer.json()) as Record<string, string>;
    expect(await pull(access_token)).toMatchObject({ changes: [], more: false });
  });

  it('stops guessing after ten wrong secrets, for a quarter of an hour', async () => {
    const { libraryId, secret } = await signIn(backend.address);
    // Earlier wrong secrets have run out by then.
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 16 * 60_000 });
    const guesses = await Promise.all(Array.from({ length: 12 }, () => authorize(backend.address, '"><b>guess')));
    expect(guesses.filter(({ response }) => response.status === 400)).toHaveLength(10);
    expect(await guesses[0]?.response.text()).toContain('value="&quot;&gt;&lt;b&gt;guess"');
    expect((await authorize(backend.address, secret)).response.status).toBe(429);
    const held = { grant_type: 'password', username: libraryId, password: secret };
    expect((await requestToken(backend.address, held)).status).toBe(429);
    vi.setSystemTime(Date.now() + 16 * 60_000);
    expect((await authorize(backend.address, secret)).response.status).toBe(303);
  });
}
