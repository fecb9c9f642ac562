import { foldText } from '../../lib/text/foldText';
import type { JournalSnapshot } from '../journal/snapshot';
import type { SubstanceCatalog } from '../substances/catalog';
import { getLoggedKeys } from '../substances/loggedKeys';
import { findReferenceEntry } from '../substances/referenceEntry';
import { findMatchingKeys, listCatalogItems } from '../substances/search';
import { getSubstanceKey, isReferenceSubstance, type Substance } from '../substances/substance';
import {
  createGroupProfile,
  getGroupsById,
  getSubstanceProfile,
  type InteractionProfile,
} from './interactionProfile';
import {
  compareSeverity,
  findProfileInteraction,
  getRulesByOtherId,
  type Interaction,
} from './interactions';

/** `named` is what a rule or a list names itself; `member` is covered through its group. */
const RELEVANCES = ['inJournal', 'named', 'member'] as const;

export interface InteractionListItem {
  /** A substance ID or a group ID. */
  id: string;
  name: string;
  /** Null for a group, such as SSRIs. */
  substance: Substance | null;
  interaction: Interaction;
  relevance: (typeof RELEVANCES)[number];
}

/** Returns the IDs that the rules, then the dataset's lists, pair with `profile`. */
function getNamedIds({ subjectIds, listings }: InteractionProfile): Set<string> {
  const datasetIds = listings.flatMap(({ listedIds }) => [...listedIds]);
  return new Set([...getRulesByOtherId(subjectIds).keys(), ...datasetIds]);
}

/**
 * Returns everything that gets a notice with `substance`, most severe first. A list can have
 * hundreds of items, so each severity is ordered by relevance.
 */
export function listInteractions(
  substance: Substance,
  { catalog, loggedDays }: Pick<JournalSnapshot, 'catalog' | 'loggedDays'>,
): InteractionListItem[] {
  const profile = getSubstanceProfile(substance);
  const entry = findReferenceEntry(substance) ?? substance;
  const namedIndexes = new Map([...getNamedIds(profile)].map((id, index) => [id, index]));
  const loggedKeys = getLoggedKeys(loggedDays);

  const items: InteractionListItem[] = [];
  for (const { substanceKey, substance: other } of listCatalogItems(catalog)) {
    const { id, name } = other;
    const interaction = findProfileInteraction(profile, getSubstanceProfile(other));
    if (interaction !== null && (findReferenceEntry(other) ?? other) !== entry) {
      const isInJournal = !isReferenceSubstance(other) || loggedKeys.has(substanceKey);
      const listedRelevance = namedIndexes.has(id) ? 'named' : 'member';
      const relevance = isInJournal ? 'inJournal' : listedRelevance;
      items.push({ id, name, substance: other, interaction, relevance });
    }
  }
  for (const { id, name } of getGroupsById().values()) {
    // Lithium is both a substance and a group.
    const isListed = namedIndexes.has(id) && !items.some((item) => item.name === name);
    const interaction = isListed ? findProfileInteraction(profile, createGroupProfile(id)) : null;
    if (interaction !== null) {
      items.push({ id, name, substance: null, interaction, relevance: 'named' });
    }
  }

  const getNamedIndex = ({ id }: InteractionListItem): number =>
    namedIndexes.get(id) ?? namedIndexes.size;
  return items.sort(
    (first, second) =>
      compareSeverity(first.interaction, second.interaction) ||
      RELEVANCES.indexOf(first.relevance) - RELEVANCES.indexOf(second.relevance) ||
      getNamedIndex(first) - getNamedIndex(second),
  );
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
