import { z } from 'zod';
import { syncedSchema } from '../sync/synced.ts';
import { endpoint } from './endpoint.ts';

/** Raised when records gain a field or a type: an older side would drop it, and then send the loss as an edit. */
export const SYNC_PROTOCOL = 2;

export const syncLimits = {
  /** In one push, and in one page of a pull. */
  batchRecords: 500,
  /** Characters of JSON at which a batch is closed. It holds at least one record, whatever its size. */
  batchLength: 500_000,
  recordLength: 4_000_000,
} as const;

/** When a version reached the server, by the server's clock. No two in a library share one. */
const arrivedAt = z.iso.datetime({ offset: true });

/** A version that the server holds. `isOwn` says that the device which asks is the one that sent it. */
const changeSchema = z.object({ arrivedAt, item: syncedSchema, isOwn: z.boolean().default(false) });
export type Change = z.infer<typeof changeSchema>;

/** The record is checked on its own, so that a bad one can't fail the rest. */
const offerSchema = z.object({
  type: z.string(),
  record: z.unknown(),
  /** The arrival of the version that this one takes in, or null if it knows of none. Left out, only times count. */
  base: arrivedAt.nullable().optional(),
});
export type Offer = z.infer<typeof offerSchema>;

const outcomeSchema = z.discriminatedUnion('status', [
  /** `redated` is what was stored, if the offer was dated in the future. */
  z.object({ status: z.literal(200), arrivedAt, redated: syncedSchema.optional() }),
  z.object({ status: z.literal(409), message: z.string(), change: changeSchema.optional() }),
  z.object({ status: z.literal(422), message: z.string() }),
]);
export type Outcome = z.infer<typeof outcomeSchema>;

const pageSchema = z.object({
  changes: z.array(changeSchema),
  /** True when a pull from the last change's arrival would give more. */
  more: z.boolean(),
});
export type PulledPage = z.infer<typeof pageSchema>;

/** The first release named no protocol. */
const protocol = z.coerce.number().default(1);

const callerSchema = z.object({
  protocol,
  device: z
    .string()
    .regex(/^[\w-]{1,100}$/)
    .default('unnamed'),
  /** The latest arrival that the device has been told of. A server that never told it so has been restored. */
  seen: arrivedAt.optional(),
});
export type SyncCaller = z.infer<typeof callerSchema>;

export const syncApi = {
  /** One outcome for each record, in order. */
  push: endpoint(
    'POST',
    '/sync/push',
    callerSchema.extend({ records: z.array(offerSchema).max(syncLimits.batchRecords) }),
    z.object({ outcomes: z.array(outcomeSchema) }),
  ),
  pull: endpoint(
    'GET',
    '/sync/pull',
    callerSchema.extend({ since: arrivedAt.optional() }),
    pageSchema.extend({ protocol }),
  ),
};
