import type { SubstanceKey } from '../../domain/schemas/substanceRef';

/** True for a screen about the substance, such as its reference page or its history. */
export function isSubstanceRoute(
  { params }: { params?: object },
  substanceKey: SubstanceKey,
): boolean {
  return params !== undefined && 'substanceKey' in params && params.substanceKey === substanceKey;
}
