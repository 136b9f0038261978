import { z } from 'zod';
import { syncedSchema } from '../sync/synced.ts';
import { endpoint } from './endpoint.ts';

export const syncLimits = {
  /** In one push, and in one page of a pull. */
  batchRecords: 500,
  /** Characters of JSON at which a batch is closed. It holds at least one record, whatever its size. */
  batchLength: 500_000,
  recordLength: 4_000_000,
} as const;

/** When a version reached the server, by the server's clock. No two in a library share one. */
const arrivedAt = z.iso.datetime({ offset: true });

/** The record is checked on its own, so that a bad one can't fail the rest. */
const offerSchema = z.object({
  type: z.string(),
  record: z.unknown(),
  /** The arrival of the version that this one was edited from. */
  base: arrivedAt.nullable().default(null),
});
export type Offer = z.infer<typeof offerSchema>;

const outcomeSchema = z.union([
  /** `current` is given when the server holds something other than what was sent. */
  z.object({ status: z.literal(200), arrivedAt, current: syncedSchema.optional() }),
  z.object({ status: z.literal([409, 422]), message: z.string() }),
]);
export type Outcome = z.infer<typeof outcomeSchema>;

const pageSchema = z.object({
  changes: z.array(z.object({ arrivedAt, item: syncedSchema })),
  /** True when a pull from the last change's arrival would give more. */
  more: z.boolean(),
});
export type PulledPage = z.infer<typeof pageSchema>;

export const syncApi = {
  /** One outcome for each record, in order. */
  push: endpoint(
    'POST',
    '/sync/push',
    z.object({
      device: z.string().regex(/^[\w-]{1,100}$/),
      records: z.array(offerSchema).max(syncLimits.batchRecords),
    }),
    z.object({ outcomes: z.array(outcomeSchema) }),
  ),
  pull: endpoint('GET', '/sync/pull', z.object({ since: arrivedAt.optional() }), pageSchema),
};
