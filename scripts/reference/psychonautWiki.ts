import { toGroupId } from '../../src/domain/schemas/interactionGroup';
import type {
  InteractionLists,
  ReferenceFile,
  ReferenceSubstance,
} from '../../src/domain/schemas/reference';
import { foldText } from '../../src/lib/text/foldText';
import { findGroup, listClassGroups } from './groups';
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

/** Returns the substance ID or group ID that a label names, or undefined if it is unknown. */
type LabelResolver = (label: string) => string | undefined;

/** The resolver tries a group, then a substance name, then an alias that has a single owner. */
function createLabelResolver(
  substances: readonly ReferenceSubstance[],
  labelOverrides: Overrides['labels'],
): LabelResolver {
  const idsByName = new Map(substances.map(({ id, name }) => [foldText(name), id]));
  const aliasOwners = substances.map(({ id, aliases }) => ({
    id,
    foldedAliases: aliases.map(foldText),
  }));

  function findAliasOwnerId(foldedLabel: string): string | undefined {
    const owners = aliasOwners.filter(({ foldedAliases }) => foldedAliases.includes(foldedLabel));
    return owners.length === 1 ? owners[0]?.id : undefined;
  }

  return (label) => {
    const override = labelOverrides.find(({ labels }) => labels.includes(label));
    const foldedLabel = foldText(override?.replacement ?? label);
    const group = findGroup(foldedLabel);
    return group ? toGroupId(group) : (idsByName.get(foldedLabel) ?? findAliasOwnerId(foldedLabel));
  };
}

function convertInteractionLists(entry: WikiEntry, resolveLabel: LabelResolver): InteractionLists {
  function resolveLabels(labels: readonly string[]): string[] {
    const ids = labels.map((label) => {
      const id = resolveLabel(label);
      if (id === undefined) {
        throw new Error(`Unknown interaction label "${label}" in the entry "${entry.name}"`);
      }
      return id;
    });
    return [...new Set(ids)].sort();
  }

  return {
    dangerous: resolveLabels(entry.dangerousInteractions),
    unsafe: resolveLabels(entry.unsafeInteractions),
    uncertain: resolveLabels(entry.uncertainInteractions),
  };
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
