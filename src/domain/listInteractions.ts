import {
  compareSeverity,
  findInteraction,
  findProfileInteraction,
  type Interaction,
} from './interactions';
import type { JournalSnapshot } from './journal/snapshot';
import { INTERACTION_GROUPS } from './schemas/interactionGroup';
import type { SubstanceKey } from './schemas/substanceRef';
import type { SubstanceCatalog } from './substances/catalog';
import { foldText } from './substances/foldText';
import { INTERACTION_GROUP_LABELS } from './substances/groups';
import { createGroupProfile, createSubstanceProfile } from './substances/interactionProfile';
import { searchSubstances } from './substances/search';
import { sortByName } from './substances/sortByName';
import { getSubstanceKey, isReferenceSubstance, type Substance } from './substances/substance';

export interface InteractionListItem {
  name: string;
  /** Null for a group or a label that has no entry, such as SSRIs or Grapefruit. */
  substance: Substance | null;
  interaction: Interaction;
}

function listGroupItems(substance: Substance): InteractionListItem[] {
  const profile = createSubstanceProfile(substance);
  return INTERACTION_GROUPS.flatMap((group) => {
    const interaction = findProfileInteraction(profile, createGroupProfile([group]));
    return interaction
      ? { name: INTERACTION_GROUP_LABELS[group], substance: null, interaction }
      : [];
  });
}

function listSubstanceItems(
  substance: Substance,
  catalog: SubstanceCatalog,
): InteractionListItem[] {
  return [...catalog.values()].flatMap((other) => {
    const interaction = findInteraction(substance, other);
    return interaction ? { name: other.name, substance: other, interaction } : [];
  });
}

function getRelevanceRank(
  { name, substance, interaction }: InteractionListItem,
  loggedKeys: ReadonlySet<SubstanceKey>,
): number {
  if (
    substance !== null &&
    (!isReferenceSubstance(substance) || loggedKeys.has(getSubstanceKey(substance)))
  ) {
    return 0;
  }
  const isListedByName = interaction.source === 'dataset' && interaction.listedAs === name;
  return substance === null || isListedByName ? 1 : 2;
}

/**
 * Returns everything that gets a notice with `substance`, most severe first. A list can have over
 * 200 items, so each severity starts with custom and logged substances, then groups and the
 * substances that its own lists name, then the rest. Each part is sorted by name.
 */
export function listInteractions(
  substance: Substance,
  { catalog, ingestions }: Pick<JournalSnapshot, 'catalog' | 'ingestions'>,
): InteractionListItem[] {
  const loggedKeys = new Set(ingestions.map(({ substanceKey }) => substanceKey));
  return sortByName([...listGroupItems(substance), ...listSubstanceItems(substance, catalog)]).sort(
    (first, second) =>
      compareSeverity(first.interaction, second.interaction) ||
      getRelevanceRank(first, loggedKeys) - getRelevanceRank(second, loggedKeys),
  );
}

/** Returns the items that match `query`, by name or by a substance's alias, in their given order. */
export function searchInteractions(
  items: readonly InteractionListItem[],
  catalog: SubstanceCatalog,
  query: string,
): InteractionListItem[] {
  const foldedQuery = foldText(query);
  const matchingSubstances = new Set(
    searchSubstances(catalog, query).matches.map(({ substance }) => substance),
  );
  return items.filter(({ name, substance }) =>
    substance === null ? foldText(name).includes(foldedQuery) : matchingSubstances.has(substance),
  );
}
