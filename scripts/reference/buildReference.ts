import { referenceFileSchema, type ReferenceFile } from '../../src/domain/schemas/reference';
import { sortByName } from '../../src/lib/text/sortByName';
import { findStaleOverrides, findSubstanceProblems } from './checks';
import type { DatasetEntry } from './datasetSchema';
import { findGroup } from './groups';
import {
  convertInteractionLists,
  createLabelResolver,
  type LabelResolver,
} from './interactionLists';
import type { Overrides } from './overridesSchema';
import { convertSubstance } from './substances';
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

function convertClassPages(
  excludedEntries: readonly DatasetEntry[],
  resolveLabel: LabelResolver,
): ReferenceFile['groupInteractions'] {
  const groupInteractions: ReferenceFile['groupInteractions'] = {};
  for (const entry of excludedEntries) {
    const group = findGroup(entry.name);
    const lists = convertInteractionLists(entry, resolveLabel);
    if (group !== undefined && Object.values(lists).some((ids) => ids.length > 0)) {
      groupInteractions[group] = lists;
    }
  }
  return groupInteractions;
}

/** Throws if an override is stale or the corrected data still has a defect. */
export function buildReference(
  entries: readonly DatasetEntry[],
  overrides: Overrides,
): ReferenceFile {
  const excludedNames = new Set(overrides.exclusions.flatMap(({ names }) => names));
  const excludedEntries = entries.filter(({ name }) => excludedNames.has(name));
  const includedEntries = entries.filter(({ name }) => !excludedNames.has(name));
  const resolveLabel = createLabelResolver(includedEntries, overrides.labels);
  const substances = applyVariants(
    includedEntries.map((entry) => convertSubstance(entry, overrides.corrections, resolveLabel)),
    overrides.variants.flatMap((override) => override.entries),
  );

  const problems = [
    ...findStaleOverrides(entries, overrides),
    ...findSubstanceProblems(substances),
  ];
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
  return referenceFileSchema.parse({
    referenceVersion: REFERENCE_VERSION,
    attribution: ATTRIBUTION,
    groupInteractions: convertClassPages(excludedEntries, resolveLabel),
    substances: sortByName(substances),
  });
}
