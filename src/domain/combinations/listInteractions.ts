import { foldText } from '../../lib/text/foldText';
import { sortByName } from '../../lib/text/sortByName';
import type { JournalSnapshot } from '../journal/snapshot';
import { INTERACTION_GROUPS } from '../schemas/interactionGroup';
import type { SubstanceKey } from '../schemas/substanceRef';
import type { SubstanceCatalog } from '../substances/catalog';
import { findMatchingKeys } from '../substances/search';
import { getSubstanceKey, isReferenceSubstance, type Substance } from '../substances/substance';
import { INTERACTION_GROUP_LABELS } from './groups';
import { createGroupProfile, createSubstanceProfile } from './interactionProfile';
import {
  compareSeverity,
  findInteraction,
  findProfileInteraction,
  type Interaction,
  type Severity,
} from './interactions';

const RELEVANCE_RANKS = { inJournal: 0, named: 1, other: 2 };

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
  if (substance === null) {
    return RELEVANCE_RANKS.named;
  }
  if (!isReferenceSubstance(substance) || loggedKeys.has(getSubstanceKey(substance))) {
    return RELEVANCE_RANKS.inJournal;
  }
  const isListedByName = interaction.source === 'dataset' && interaction.listedAs === name;
  return isListedByName ? RELEVANCE_RANKS.named : RELEVANCE_RANKS.other;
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

export function filterBySeverity(
  items: readonly InteractionListItem[],
  severity: Severity,
): InteractionListItem[] {
  return items.filter(({ interaction }) => interaction.severity === severity);
}

/** Returns the items that match `query`, by name or alias, in the order of `items`. */
export function searchInteractions(
  items: readonly InteractionListItem[],
  catalog: SubstanceCatalog,
  query: string,
): InteractionListItem[] {
  const foldedQuery = foldText(query);
  const matchingKeys = findMatchingKeys(catalog, query);
  return items.filter(({ name, substance }) =>
    substance === null
      ? foldText(name).includes(foldedQuery)
      : matchingKeys.has(getSubstanceKey(substance)),
  );
}
