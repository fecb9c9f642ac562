import { appendOrdinal } from '../../lib/text/transformText';
import { isSameDoseUnit, isSameUnitName, toDoseUnit } from '../dose/doseUnit';
import {
  MAX_CUSTOM_UNIT_NAME_LENGTH,
  type CustomUnit,
  type SubstancePreference,
} from '../schemas/substancePreference';

/** Skips an identical unit. A different unit with a duplicate name gets a suffix: `pill 2`. */
function appendCustomUnit(units: CustomUnit[], addedUnit: CustomUnit): CustomUnit[] {
  let name = addedUnit.name;
  for (let ordinal = 2; ; ordinal++) {
    const existingUnit = units.find((unit) => isSameUnitName(unit.name, name));
    if (existingUnit === undefined) {
      return [...units, { ...addedUnit, name }];
    }
    const renamedUnit = { ...addedUnit, name: existingUnit.name };
    if (isSameDoseUnit(toDoseUnit(existingUnit), toDoseUnit(renamedUnit))) {
      return units;
    }
    name = appendOrdinal(addedUnit.name, ordinal, MAX_CUSTOM_UNIT_NAME_LENGTH);
  }
}

/**
 * Returns `primary` with the values that only `secondary` has, for a merge or a restore. The
 * `satisfies` clause requires a rule for every field, optional ones included.
 */
export function combinePreferences(
  primary: SubstancePreference,
  secondary: SubstancePreference,
): SubstancePreference {
  return {
    id: primary.id,
    color: primary.color,
    customUnits: secondary.customUnits
      .filter(({ id }) => !primary.customUnits.some((unit) => unit.id === id))
      .reduce(appendCustomUnit, primary.customUnits),
    name: primary.name ?? secondary.name,
    group: primary.group ?? secondary.group,
    totalDuration: primary.totalDuration ?? secondary.totalDuration,
    usageType: primary.usageType ?? secondary.usageType,
  } satisfies Record<keyof SubstancePreference, unknown>;
}
