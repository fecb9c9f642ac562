import { z } from 'zod';
import { SUBSTANCE_GROUPS } from './customSubstance';

/** The subjects of interaction lists and class rules, other than single reference substances. */
export const INTERACTION_GROUPS = [
  ...SUBSTANCE_GROUPS,
  '25x-nboh',
  '25x-nbome',
  '2c-t-x',
  '2c-x',
  '5-meo-xxt',
  'aldh2-inhibitor',
  'amphetamine',
  'antidepressant',
  'barbiturate',
  'cholinergic',
  'cyp2c19-substrate',
  'deliriant',
  'dox',
  'hepatotoxic',
  'hormonal-birth-control',
  'protease-inhibitor',
  'sedative',
  'serotonergic',
  'serotonin-releaser',
] as const;

export const interactionGroupSchema = z.enum(INTERACTION_GROUPS);
export type InteractionGroup = z.infer<typeof interactionGroupSchema>;

/** Returns the ID by which an interaction list names `group`. No substance ID has a colon. */
export function toGroupId(group: InteractionGroup): string {
  return `group:${group}`;
}
