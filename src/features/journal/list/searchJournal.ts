import memoizeOne from 'memoize-one';
import type { DatedExperience, DatedIngestion } from '../../../domain/journal/datedRecords';
import {
  getEntryKey,
  listJournalEntries,
  type JournalEntry,
} from '../../../domain/journal/journalEntries';
import type { JournalSnapshot } from '../../../domain/journal/snapshot';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import type { SubstanceCatalog } from '../../../domain/substances/catalog';
import { findMatchingKeys } from '../../../domain/substances/search';
import { getTermIndex } from '../../../domain/substances/searchText';
import { groupBy } from '../../../lib/arrays/groupBy';
import { memoize } from '../../../lib/memoize';
import { foldText } from '../../../lib/text/foldText';
import { cacheSearchTexts, foldSearchText, searchItems } from '../../../lib/text/searchItems';
import { DAILY_LOG_TITLE, getDefaultTitle } from '../../../locale/experienceTitle';
import type { Formatter } from '../../../locale/formatter';

/** What one record contributes to one entry. */
interface SearchDocument {
  entryKey: string;
  text: string;
  substanceKeys: SubstanceKey[];
}

interface IndexedEntry {
  entry: JournalEntry;
  documents: readonly SearchDocument[];
}

/** Delimits each number, so that `Jan 2` matches neither January 12 nor January 20. */
function normalizeText(text: string): string {
  return foldSearchText(text).replace(/\d+/g, '\t$&\t');
}

function createDocument(
  entryKey: string,
  texts: readonly string[],
  ingestions: readonly DatedIngestion[],
): SearchDocument {
  const allTexts = new Set(texts);
  const substanceKeys = new Set<SubstanceKey>();
  for (const { record, substanceKey } of ingestions) {
    allTexts.add(record.substanceName).add(record.note);
    substanceKeys.add(substanceKey);
  }
  return {
    entryKey,
    text: normalizeText([...allTexts].join('\n')),
    substanceKeys: [...substanceKeys],
  };
}

function listDocuments(
  { record, firstIngestion, ingestions }: DatedExperience,
  catalog: SubstanceCatalog,
  formatter: Formatter,
): SearchDocument[] {
  if (record.kind === 'dailyLog') {
    return [...groupBy(ingestions, ({ date }) => date)].map(([date, group]) =>
      createDocument(
        date,
        [`${DAILY_LOG_TITLE}, ${formatter.formatDate(date, 'monthDay')}`],
        group,
      ),
    );
  }
  const texts = [
    record.title,
    getDefaultTitle(firstIngestion, catalog, formatter),
    record.notes,
    ...record.timedNotes.map(({ text }) => text),
  ];
  return [createDocument(record.id, texts, ingestions)];
}

interface SearchIndex {
  getDocuments: (stored: DatedExperience) => SearchDocument[];
  listIndexedEntries: (journal: JournalSnapshot) => IndexedEntry[];
}

/** The text has names and dates, so it is valid for one catalog and formatter. */
const getSearchIndex = memoizeOne(
  (catalog: SubstanceCatalog, formatter: Formatter): SearchIndex => {
    const getDocuments = memoize(
      (stored: DatedExperience) => listDocuments(stored, catalog, formatter),
      new WeakMap(),
    );
    const listIndexedEntries = memoize((journal: JournalSnapshot) => {
      const documents = journal.experiences.flatMap(getDocuments);
      const documentsByKey = groupBy(documents, ({ entryKey }) => entryKey);
      return listJournalEntries(journal).map((entry) => ({
        entry,
        documents: documentsByKey.get(getEntryKey(entry)) ?? [],
      }));
    }, new WeakMap());
    return { getDocuments, listIndexedEntries };
  },
);

export async function prepareSearch(journal: JournalSnapshot, formatter: Formatter): Promise<void> {
  const { experiences, catalog } = journal;
  const { getDocuments, listIndexedEntries } = getSearchIndex(catalog, formatter);
  await cacheSearchTexts([...catalog.values()], (substance) =>
    getTermIndex(substance, substance.name),
  );
  await cacheSearchTexts(experiences, getDocuments);
  listIndexedEntries(journal);
}

function createMatcher(catalog: SubstanceCatalog, term: string): (item: IndexedEntry) => boolean {
  const foldedTerm = normalizeText(term);
  const matchingKeys = foldText(term) === '' ? new Set() : findMatchingKeys(catalog, term);
  const isMatch = ({ text, substanceKeys }: SearchDocument): boolean =>
    text.includes(foldedTerm) ||
    (matchingKeys.size > 0 && substanceKeys.some((key) => matchingKeys.has(key)));
  return ({ documents }) => documents.some(isMatch);
}

/** Searches titles, dates, notes, substance names and aliases. */
export function searchJournal(
  journal: JournalSnapshot,
  formatter: Formatter,
  query: string,
): JournalEntry[] {
  if (query === '') {
    return listJournalEntries(journal);
  }
  const { catalog } = journal;
  const items = getSearchIndex(catalog, formatter).listIndexedEntries(journal);
  return searchItems(items, query, (term) => createMatcher(catalog, term)).map(
    ({ entry }) => entry,
  );
}
