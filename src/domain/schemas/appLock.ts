import { z } from 'zod';

const hexBytesSchema = z.string().regex(/^([0-9a-f]{2})+$/);

/** Stored apart from the settings, so that corrupt settings cannot disable the lock. */
export const appLockSchema = z.object({
  saltHex: hexBytesSchema,
  pinHashHex: hexBytesSchema,
  /** The time in the background after which the app locks. */
  timeoutMs: z.int().nonnegative(),
  failedAttemptCount: z.int().nonnegative(),
  lastFailedAttemptMs: z.number().nullable(),
});
export type AppLock = z.infer<typeof appLockSchema>;
