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

/** A standard unit together with what it measures: `mg`, or `mg THC`. */
export const baseUnitSchema = z.object({
  unit: unitSchema,
  /**
   * What the amount measures, if that is not the substance as named: its ingredient (`THC` for
   * cannabis), or a material that contains it (`Tobacco` for nicotine).
   */
  doseBasis: z.string().min(1).optional(),
});
export type BaseUnit = z.infer<typeof baseUnitSchema>;
