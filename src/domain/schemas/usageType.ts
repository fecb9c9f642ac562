import { z } from 'zod';

export const USAGE_TYPES = ['occasional', 'everyday', 'medication'] as const;

export const usageTypeSchema = z.enum(USAGE_TYPES);
export type UsageType = z.infer<typeof usageTypeSchema>;
