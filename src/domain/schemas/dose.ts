import { z } from 'zod';

export const MAX_DOSE = 100_000;

/** `µg` is spelled with the micro sign, U+00B5. */
export const UNITS = ['mg', 'µg', 'g', 'mL', 'drops', 'units', 'other'] as const;
export const unitSchema = z.enum(UNITS);
export type Unit = z.infer<typeof unitSchema>;

export const doseSchema = z
  .number()
  .positive('Dose must be greater than 0')
  .max(MAX_DOSE, 'Dose must be 100,000 or less');
