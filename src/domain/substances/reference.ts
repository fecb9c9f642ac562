import referenceJson from '../../../assets/reference.json';
import { referenceFileSchema, type ReferenceSubstance } from '../schemas/reference';

export const REFERENCE = referenceFileSchema.parse(referenceJson);

const SUBSTANCES_BY_ID = new Map(
  REFERENCE.substances.map((substance) => [substance.id, substance]),
);

export function findParent({ parentId }: ReferenceSubstance): ReferenceSubstance | undefined {
  return parentId === null ? undefined : SUBSTANCES_BY_ID.get(parentId);
}
