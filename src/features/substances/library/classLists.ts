import memoizeOne from 'memoize-one';
import type { SubstanceCatalog } from '../../../domain/substances/catalog';
import { listLibraryClasses, type LibraryClass } from '../../../domain/substances/libraryClasses';
import { REFERENCE } from '../../../domain/substances/reference';
import { listCatalogItems, type SubstanceMatch } from '../../../domain/substances/search';
import {
  getWellKnownRank,
  isReferenceSubstance,
  RARE_RANK,
} from '../../../domain/substances/substance';
import { groupBy } from '../../../lib/arrays/groupBy';
import { getIndexLetter } from '../../../lib/text/sortByName';

const MAX_WELL_KNOWN_COUNT = 6;
const MIN_SUBCLASS_SIZE = 5;
const MAX_SUBCLASS_COUNT = 16;

export interface ListItem extends SubstanceMatch {
  sectionTitle: string;
}

export interface SubstanceList {
  items: readonly ListItem[];
  /** The parts that the list can be narrowed to, by letter or by subclass. */
  sublists: ReadonlyMap<string, readonly ListItem[]>;
}

const listMemberships = memoizeOne(() => REFERENCE.substances.flatMap(listLibraryClasses));

export function countClassEntries(className: LibraryClass): number {
  return listMemberships().filter((name) => name === className).length;
}

function createSection(sectionTitle: string, matches: readonly SubstanceMatch[]): ListItem[] {
  return matches.map((match) => ({ ...match, sectionTitle }));
}

/** Every substance by letter, the user's custom ones included. */
export function createAlphabeticalList(catalog: SubstanceCatalog): SubstanceList {
  const items = listCatalogItems(catalog).map((item) => ({
    ...item,
    sectionTitle: getIndexLetter(item.name),
  }));
  return { items, sublists: groupBy(items, ({ sectionTitle }) => sectionTitle) };
}

function listClassNames({ substance }: SubstanceMatch): string[] {
  return isReferenceSubstance(substance) ? substance.classNames : [];
}

/** The best-known entries of a class, then all by name. Its largest subclass comes first. */
export function createClassList(catalog: SubstanceCatalog, className: LibraryClass): SubstanceList {
  const members = listCatalogItems(catalog).filter(
    ({ substance }) =>
      isReferenceSubstance(substance) && listLibraryClasses(substance).includes(className),
  );
  const wellKnownMembers = members
    .filter(({ substance }) => getWellKnownRank(substance) !== RARE_RANK)
    .sort((first, second) => getWellKnownRank(first.substance) - getWellKnownRank(second.substance))
    .slice(0, MAX_WELL_KNOWN_COUNT);
  const subclassNames = [...groupBy(members.flatMap(listClassNames), (name) => name).values()]
    .filter((names) => names[0] !== className && names.length >= MIN_SUBCLASS_SIZE)
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_SUBCLASS_COUNT)
    .map(([name]) => name);
  const listSubclass = (name: string): ListItem[] =>
    createSection(
      name,
      members.filter((member) => listClassNames(member).includes(name)),
    );
  return {
    items: [...createSection('Widely known', wellKnownMembers), ...createSection('A–Z', members)],
    sublists: new Map(subclassNames.map((name) => [name, listSubclass(name)])),
  };
}
