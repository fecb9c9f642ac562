import { isSameValue } from '../../lib/changedFields';
import type { Pin } from '../schemas/pin';
import { toSubstanceKey } from '../schemas/substanceRef';
import type { SubstanceMapping } from './restoreSubstances';

/**
 * Returns the pins to save: those that the journal has in an older version, or lacks. A pin that the
 * user has made again is not doubled.
 */
export function listRestoredPins(
  backupPins: readonly Pin[],
  storedPins: readonly Pin[],
  mapping: SubstanceMapping,
): Pin[] {
  return backupPins
    .map((pin) => ({
      ...pin,
      doses: pin.doses.map((dose) => ({
        ...dose,
        substanceRef: mapping.get(toSubstanceKey(dose.substanceRef)) ?? dose.substanceRef,
      })),
    }))
    .filter((pin) => {
      const storedPin = storedPins.find(({ id }) => id === pin.id);
      return storedPin === undefined
        ? !storedPins.some(({ name, doses }) => name === pin.name && isSameValue(doses, pin.doses))
        : Date.parse(storedPin.updatedAt) < Date.parse(pin.updatedAt);
    });
}
