import { z } from 'zod';

/** Stored apart from the settings, so that corrupt settings cannot disable the lock. */
export const appLockSchema = z.object({
  saltHex: z.hex().min(1),
  pinHashHex: z.hex().min(1),
  /** The time in the background after which the app locks. */
  timeoutMs: z.int().nonnegative(),
  failedAttemptCount: z.int().nonnegative(),
  lastFailedAttemptMs: z.number().nullable(),
});
export type AppLock = z.infer<typeof appLockSchema>;
