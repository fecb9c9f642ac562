import memoizeOne from 'memoize-one';
import { foldText } from '../../lib/text/foldText';
import type { ReferenceSubstance } from '../schemas/reference';
import { findReferenceSubstance, REFERENCE } from './reference';
import { isReferenceSubstance, type Substance } from './substance';

/** A name takes precedence over another entry's brand. */
const getEntriesByName = memoizeOne(
  () =>
    new Map([
      ...REFERENCE.substances.flatMap((entry) =>
        entry.brands.map((brand) => [foldText(brand), entry] as const),
      ),
      ...REFERENCE.substances.map((entry) => [foldText(entry.name), entry] as const),
    ]),
);

/**
 * Returns the bundled entry of a reference substance, or the entry whose name or brand a custom
 * substance has. A street name does not match, since "Coke" can be a cola.
 */
export function findReferenceEntry(substance: Substance): ReferenceSubstance | undefined {
  return isReferenceSubstance(substance)
    ? findReferenceSubstance(substance.id)
    : getEntriesByName().get(foldText(substance.name));
}
