import { referenceFileSchema, type ReferenceFile } from '../../src/domain/schemas/reference';
import { sortByName } from '../../src/lib/text/sortByName';
import { findStaleOverrides, findSubstanceProblems } from './checks';
import { applyClasses, applyCorrections, applyUsageTypes } from './corrections';
import {
  addMedicines,
  assignExtendedReleaseBrands,
  linkIngredients,
  resolveMedicineNames,
  type MedicineList,
} from './medicines';
import type { Overrides } from './overridesSchema';
import { addPsychonautWikiEntries, applyInteractionLists } from './psychonautWiki';
import type { WikiEntry } from './psychonautWikiSchema';
import { addSubstance, type SubstanceTable } from './substanceTable';
import { applyVariants } from './variants';

/** The date on which the export was fetched. The export does not record it. */
const REFERENCE_VERSION = '2026-11-17';

const ATTRIBUTION: ReferenceFile['attribution'] = {
  sourceName: 'PsychonautWiki',
  sourceUrl: 'https://psychonautwiki.org',
  authors: 'PsychonautWiki contributors',
  licenseName: 'CC BY-SA 4.0',
  licenseUrl: 'https://creativecommons.org/licenses/by-sa/4.0/',
  changes:
    'Adapted for this app: units were converted, some entries and figures were removed, and ' +
    'some names and classes were corrected or added. The changes are model-curated and not ' +
    'medically reviewed.',
};

interface Datasets {
  wikiEntries: readonly WikiEntry[];
  medicineList: MedicineList;
}

/** Throws if an override is stale or the corrected data still has a defect. */
export function buildReference(
  { wikiEntries, medicineList }: Datasets,
  overrides: Overrides,
): ReferenceFile {
  const table: SubstanceTable = new Map();
  addPsychonautWikiEntries(table, wikiEntries, overrides);
  const medicines = resolveMedicineNames(table, medicineList.medicines, overrides);
  addMedicines(table, { ...medicineList, medicines });
  for (const name of overrides.additions.flatMap(({ names }) => names)) {
    addSubstance(table, name);
  }

  applyCorrections(table, overrides);
  applyClasses(table, overrides);
  const groupInteractions = applyInteractionLists(table, wikiEntries, overrides);

  // Products and variants copy the classes, groups and lists that the steps above have set.
  linkIngredients(table, medicines);
  applyVariants(table, [
    ...assignExtendedReleaseBrands(table, medicines),
    ...overrides.variants.flatMap(({ entries }) => entries),
  ]);
  applyUsageTypes(table, overrides);

  const substances = [...table.values()].map((substance) => ({
    ...substance,
    className: substance.classNames[0] ?? null,
  }));
  const problems = [
    ...findStaleOverrides(wikiEntries, overrides),
    ...findSubstanceProblems(substances),
  ];
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
  return referenceFileSchema.parse({
    referenceVersion: REFERENCE_VERSION,
    attribution: ATTRIBUTION,
    groupInteractions,
    substances: sortByName(substances),
  });
}
