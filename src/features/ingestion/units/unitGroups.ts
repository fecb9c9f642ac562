import { getBandBasis, listBandUnits } from '../../../domain/dose/doseBasis';
import { UNITS, type BaseUnit } from '../../../domain/schemas/dose';
import { getGenericName } from '../../../domain/substances/referenceEntry';
import type { Substance } from '../../../domain/substances/substance';
import { findMaterialName } from '../../../locale/unitLabels';

interface UnitGroup {
  title: string;
  baseUnits: BaseUnit[];
}

/** Returns what an amount without a `doseBasis` measures, to follow “amount of”. */
export function getMaterialName(substance: Substance): string {
  return findMaterialName(getBandBasis(substance)) ?? getGenericName(substance);
}

/** Returns the standard units by what they measure. One of them is `selectedUnit`. */
export function listUnitGroups(
  substance: Substance | undefined,
  selectedUnit: BaseUnit,
): UnitGroup[] {
  const bandBasis = getBandBasis(substance);
  const basisGroups = [...new Set([bandBasis, selectedUnit.doseBasis])]
    .filter((doseBasis) => doseBasis !== undefined)
    .map((doseBasis) => {
      const units = new Set(doseBasis === bandBasis ? listBandUnits(substance) : []);
      if (doseBasis === selectedUnit.doseBasis) {
        units.add(selectedUnit.unit);
      }
      return {
        title: `Amount of ${doseBasis}`,
        baseUnits: [...units].map((unit) => ({ unit, doseBasis })),
      };
    });
  const title =
    substance && basisGroups.length > 0 ? `Amount of ${getMaterialName(substance)}` : 'Measure in';
  return [...basisGroups, { title, baseUnits: UNITS.map((unit) => ({ unit })) }];
}
