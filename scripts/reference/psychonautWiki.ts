import type { ReferenceFile } from '../../src/domain/schemas/reference';
import { findGroup, listClassGroups } from './groups';
import { convertInteractionLists, createLabelResolver } from './interactionLists';
import { cleanAliases, toSingular } from './names';
import { isExcluded, type Overrides } from './overridesSchema';
import type { WikiEntry } from './psychonautWikiSchema';
import { convertRoutes } from './routes';
import { addSubstance, getSubstance, type SubstanceTable } from './substanceTable';

export function addPsychonautWikiEntries(
  table: SubstanceTable,
  entries: readonly WikiEntry[],
  overrides: Overrides,
): void {
  for (const entry of entries.filter(({ name }) => !isExcluded(name, overrides))) {
    const { chemical = [], psychoactive = [] } = entry.class ?? {};
    const corrections = overrides.corrections.filter(({ names }) => names.includes(entry.name));
    const substance = addSubstance(table, entry.name);
    substance.aliases = cleanAliases(entry.name, entry.commonNames);
    substance.classNames = psychoactive.map(toSingular);
    substance.groups = listClassGroups(chemical);
    substance.routes = convertRoutes(entry.roas, corrections);
  }
}

/** Sets the lists of each substance, and returns those of the class pages. */
export function applyInteractionLists(
  table: SubstanceTable,
  entries: readonly WikiEntry[],
  overrides: Overrides,
): ReferenceFile['groupInteractions'] {
  const resolveLabel = createLabelResolver([...table.values()], overrides.labels);
  const groupInteractions: ReferenceFile['groupInteractions'] = {};
  for (const entry of entries) {
    const lists = convertInteractionLists(entry, resolveLabel);
    const group = findGroup(entry.name);
    if (!isExcluded(entry.name, overrides)) {
      getSubstance(table, entry.name).interactions = lists;
    } else if (group !== undefined && Object.values(lists).some((ids) => ids.length > 0)) {
      groupInteractions[group] = lists;
    }
  }
  return groupInteractions;
}
