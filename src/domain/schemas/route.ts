import { z } from 'zod';

export const ROUTES = [
  'oral',
  'sublingual',
  'buccal',
  'insufflated',
  'smoked',
  'inhaled',
  'rectal',
  'intramuscular',
  'intravenous',
  'subcutaneous',
  'transdermal',
  'other',
] as const;

export const routeSchema = z.enum(ROUTES);
export type Route = z.infer<typeof routeSchema>;
