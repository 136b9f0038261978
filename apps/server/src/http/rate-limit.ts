import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context, MiddlewareHandler } from 'hono';
import { type RateLimiterAbstract, RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from '../config.ts';
import { Refusal } from './refusal.ts';

/** Behind a proxy, the last forwarded address is the only one that the caller can't have written. */
export function callerOf(c: Context, { BEHIND_PROXY }: Config): string {
  const forwarded = BEHIND_PROXY ? c.req.header('X-Forwarded-For')?.split(',').at(-1)?.trim() : undefined;
  return forwarded ?? getConnInfo(c).remote.address ?? 'unknown';
}

export async function spendAttempt(limiter: RateLimiterAbstract, caller: string, c: Context): Promise<void> {
  try {
    await limiter.consume(caller);
  } catch (refused) {
    if (!(refused instanceof RateLimiterRes)) throw refused;
    const seconds = Math.ceil(refused.msBeforeNext / 1000);
    c.header('Retry-After', String(seconds));
    const wait = seconds <= 60 ? 'a minute' : `${Math.ceil(seconds / 60)} minutes`;
    throw new Refusal('too-many-requests', `Too many tries. Wait ${wait}.`);
  }
}

/** Counted in this instance's memory, since its own processor is what the limit protects. */
export function limitPerMinute(points: number, config: Config): MiddlewareHandler {
  const limiter = new RateLimiterMemory({ points, duration: 60 });
  return async (c, next) => {
    await spendAttempt(limiter, callerOf(c, config), c);
    await next();
  };
}
