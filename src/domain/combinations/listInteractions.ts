import { foldText } from '../../lib/text/foldText';
import { sortByName } from '../../lib/text/sortByName';
import type { JournalSnapshot } from '../journal/snapshot';
import type { SubstanceCatalog } from '../substances/catalog';
import { findReferenceEntry } from '../substances/referenceEntry';
import { findMatchingKeys } from '../substances/search';
import { getSubstanceKey, isReferenceSubstance, type Substance } from '../substances/substance';
import {
  createGroupProfile,
  getSubstanceProfile,
  isProfileMatch,
  listGroupSubjects,
  type InteractionProfile,
} from './interactionProfile';
import {
  compareSeverity,
  findInteraction,
  findProfileInteraction,
  type Interaction,
} from './interactions';
import { getRulesFile, SEVERITIES } from './rules';

/** Bounds the search for the user's own substances: 3 months at 24 doses a day. */
const MAX_SCANNED_INGESTION_COUNT = 2200;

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

/** Returns the IDs that the rules, then the dataset's lists, name opposite `profile`. */
function listNamedIds(profile: InteractionProfile): string[] {
  const ruleIds = getRulesFile().rules.flatMap(({ first, second }) => [
    ...(isProfileMatch(profile, first) ? second : []),
    ...(isProfileMatch(profile, second) ? first : []),
  ]);
  const datasetIds = profile.subjects.flatMap(({ interactions }) =>
    SEVERITIES.flatMap((severity) => interactions?.[severity] ?? []),
  );
  return [...new Set([...ruleIds, ...datasetIds])];
}

/**
 * Returns everything that gets a notice with `substance`, most severe first. A list can have
 * hundreds of items, so each severity is ordered by relevance.
 */
export function listInteractions(
  substance: Substance,
  journal: Pick<JournalSnapshot, 'catalog' | 'ingestions'>,
): InteractionListItem[] {
  const profile = getSubstanceProfile(substance);
  const entry = findReferenceEntry(substance);
  const namedIndexes = new Map(listNamedIds(profile).map((id, index) => [id, index]));
  const loggedKeys = new Set(
    journal.ingestions
      .slice(0, MAX_SCANNED_INGESTION_COUNT)
      .map(({ substanceKey }) => substanceKey),
  );

  const groupItems = listGroupSubjects()
    .filter(({ id }) => namedIndexes.has(id))
    .flatMap(({ id, name }): InteractionListItem[] => {
      const interaction = findProfileInteraction(profile, createGroupProfile(id));
      return interaction ? [{ id, name, substance: null, interaction, relevance: 'named' }] : [];
    });
  const substanceItems = [...journal.catalog].flatMap(([key, other]): InteractionListItem[] => {
    const { id, name } = other;
    const isSameEntry = entry !== undefined && findReferenceEntry(other) === entry;
    const interaction = isSameEntry ? null : findInteraction(substance, other);
    const isInJournal = !isReferenceSubstance(other) || loggedKeys.has(key);
    const listedRelevance = namedIndexes.has(id) ? 'named' : 'member';
    const relevance = isInJournal ? 'inJournal' : listedRelevance;
    return interaction ? [{ id, name, substance: other, interaction, relevance }] : [];
  });

  // Lithium is both a substance and a group.
  const distinctGroupItems = groupItems.filter(
    (group) => !substanceItems.some(({ name }) => name === group.name),
  );
  const getNamedIndex = ({ id }: InteractionListItem): number =>
    namedIndexes.get(id) ?? namedIndexes.size;
  return sortByName([...distinctGroupItems, ...substanceItems]).sort(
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
