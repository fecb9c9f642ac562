import { referenceFileSchema, type ReferenceFile } from '../../src/domain/schemas/reference';
import { sortByName } from '../../src/lib/text/sortByName';
import { findStaleOverrides, findSubstanceProblems } from './checks';
import {
  applyClasses,
  applyCorrections,
  applyDefaultUnits,
  applySearchTerms,
  applyUsageTypes,
  applyUsualRoutes,
} from './corrections';
import {
  addDoseWikiEntries,
  applyDoseWikiFigures,
  selectRecords,
  type DoseWikiRecord,
} from './doseWiki';
import { applyCurveFits, applySharedDurations } from './durations';
import {
  addMedicines,
  linkIngredients,
  resolveMedicineNames,
  type MedicineList,
} from './medicines';
import type { Overrides } from './overridesSchema';
import { addPsychonautWikiEntries, applyInteractionLists } from './psychonautWiki';
import type { WikiEntry } from './psychonautWikiSchema';
import { ATTRIBUTION, REFERENCE_VERSION } from './sources';
import { addSubstance, type SubstanceTable } from './substanceTable';
import { applyExtendedReleaseBrands, applyVariant } from './variants';

interface Datasets {
  wikiEntries: readonly WikiEntry[];
  medicineList: MedicineList;
  doseWikiRecords: readonly DoseWikiRecord[];
}

/** Throws if an override is stale or the corrected data still has a defect. */
export function buildReference(
  { wikiEntries, medicineList, doseWikiRecords }: Datasets,
  overrides: Overrides,
): ReferenceFile {
  const table: SubstanceTable = new Map();
  addPsychonautWikiEntries(table, wikiEntries, overrides);
  const medicines = resolveMedicineNames(table, medicineList.medicines, overrides);
  addMedicines(table, { ...medicineList, medicines });
  const records = selectRecords(doseWikiRecords, overrides);
  addDoseWikiEntries(table, records);
  applyDoseWikiFigures(table, records, overrides.figures);
  overrides.additions.flatMap(({ names }) => names).forEach((name) => addSubstance(table, name));

  applyCorrections(table, overrides);
  applyClasses(table, overrides);
  const groupInteractions = applyInteractionLists(table, wikiEntries, overrides);

  // Products and variants copy the classes, groups and lists that the steps above have set.
  linkIngredients(table, medicines);
  overrides.variants.forEach((variant) => applyVariant(table, variant));
  applyExtendedReleaseBrands(table, medicines, overrides);

  applySharedDurations(table, overrides.sharedDurations);
  applyCurveFits(table);
  applyUsualRoutes(table, overrides);
  applyDefaultUnits(table, overrides);
  applyUsageTypes(table, overrides);
  applySearchTerms(table, overrides);

  const substances = [...table.values()].map((substance) => ({
    ...substance,
    className: substance.classNames[0] ?? null,
    brands: substance.isMedicine ? substance.brands : [],
  }));
  const otherNames = [
    ...medicineList.medicines.map(({ name }) => name),
    ...doseWikiRecords.map(({ title }) => title),
  ];
  const problems = [
    ...findStaleOverrides(wikiEntries, otherNames, overrides),
    ...findSubstanceProblems(substances),
  ];
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
  return referenceFileSchema.parse({
    referenceVersion: REFERENCE_VERSION,
    attribution: ATTRIBUTION,
    groupInteractions,
    classSearchTerms: overrides.searchTerms.byClass,
    substances: sortByName(substances),
  });
}
