import memoizeOne from 'memoize-one';
import { groupBy } from '../../lib/arrays/groupBy';
import { memoize } from '../../lib/memoize';
import { foldLetters, foldText } from '../../lib/text/foldText';
import { truncateText } from '../../lib/text/transformText';
import { assertRecordCount } from '../journal/limits';
import type { JournalSnapshot } from '../journal/snapshot';
import { MAX_SUBSTANCE_NAME_LENGTH, type CustomSubstance } from '../schemas/customSubstance';
import type { Route } from '../schemas/route';
import type { SubstanceKey, SubstanceRef } from '../schemas/substanceRef';
import { getGenericName } from '../substances/referenceEntry';
import { resolveShadowing } from '../substances/shadowing';
import {
  getSubstanceKey,
  getSubstanceRef,
  isReferenceSubstance,
  listReferenceRoutes,
  type Substance,
} from '../substances/substance';
import type { ImportedIngestion } from './importedJournal';
import type { ImportAnswers, ImportQuestion, NameMatch } from './questions';
import { hasFittingUnits, isEverydayWord, listTermOwners } from './referenceTerms';

interface ResolvedSubstance {
  substance: Substance;
  key: SubstanceKey;
  ref: SubstanceRef;
  /** False if the file has another name for it, such as a brand. */
  hasSameName: boolean;
  /** The substance's only route, or else `other`. */
  defaultRoute: Route;
}

export interface SubstanceMatcher {
  /** `name` is that of one of the matched ingestions. */
  resolveName(name: string): ResolvedSubstance;
  /** One for each name that matches no substance. */
  newSubstances: CustomSubstance[];
  questions: ImportQuestion[];
}

interface MatchOptions {
  snapshot: JournalSnapshot;
  answers: ImportAnswers;
  createId: () => string;
  importedAt: string;
}

type NameGroup = readonly [ImportedIngestion, ...ImportedIngestion[]];

/** Starts from `foldLetters`, as the uniqueness rule does, so a created name never conflicts. */
function normalizeName(name: string): string {
  return foldLetters(truncateText(name, MAX_SUBSTANCE_NAME_LENGTH))
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The user's own names and custom substances come last, so they take precedence. */
function indexByName({ catalog }: JournalSnapshot): Map<string, Substance> {
  const substances = [...catalog.values()];
  const ownSubstances = substances.filter(
    (item) => !isReferenceSubstance(item) || item.name !== getGenericName(item),
  );
  return new Map([
    ...substances
      .filter(isReferenceSubstance)
      .map((item) => [normalizeName(getGenericName(item)), item] as const),
    ...ownSubstances.map((item) => [normalizeName(item.name), item] as const),
  ]);
}

/**
 * Returns a function that finds the substance last stored under a name: before a rename or a merge,
 * or by an earlier import. `Coke` in mg is no precedent for `Coke` in mL.
 */
function createLoggedNameLookup({
  ingestions,
  catalog,
}: JournalSnapshot): (group: NameGroup) => Substance | undefined {
  const getName = memoize(normalizeName);
  const indexIngestions = memoizeOne(() =>
    groupBy(ingestions, ({ record }) => getName(record.substanceName)),
  );
  return (group) => {
    const logged = indexIngestions().get(getName(group[0].substanceName)) ?? [];
    const latest = logged.at(-1);
    const substance = latest && catalog.get(latest.substanceKey);
    if (substance === undefined) {
      return undefined;
    }
    const loggedDoses = logged.map(({ record }) => record);
    return hasFittingUnits(group, substance) || !hasFittingUnits(loggedDoses, substance)
      ? substance
      : undefined;
  };
}

/** An alias applies if it has one owner, is no everyday word, and its units fit. */
function matchByReference(group: NameGroup): Pick<NameMatch, 'substance' | 'candidates'> {
  const name = group[0].substanceName;
  const owners = listTermOwners(name);
  const [aliasOwner, otherAliasOwner] = new Set(
    owners.filter(({ isSearchTerm }) => !isSearchTerm).map(({ substance }) => substance),
  );
  const isCertain =
    aliasOwner !== undefined &&
    otherAliasOwner === undefined &&
    !isEverydayWord(name) &&
    hasFittingUnits(group, aliasOwner);
  return isCertain
    ? { substance: aliasOwner, candidates: [] }
    : { substance: null, candidates: [...new Set(owners.map(({ substance }) => substance))] };
}

function listNameMatches(
  groups: readonly NameGroup[],
  { snapshot, answers }: MatchOptions,
): NameMatch[] {
  const substancesByName = indexByName(snapshot);
  const findByLoggedName = createLoggedNameLookup(snapshot);
  return groups.map((group) => {
    const sample = group.find(({ dose, customUnit }) => dose ?? customUnit) ?? group[0];
    const name = truncateText(group[0].substanceName, MAX_SUBSTANCE_NAME_LENGTH);
    const exactMatch = substancesByName.get(normalizeName(name));
    const knownSubstance = exactMatch ?? findByLoggedName(group);
    const { substance, candidates } =
      knownSubstance === undefined
        ? matchByReference(group)
        : { substance: knownSubstance, candidates: [] };
    const answer = answers.substances?.get(name);
    const answeredSubstance = answer && snapshot.catalog.get(answer);
    const selectedSubstance =
      answer === undefined ? substance : (answeredSubstance ?? exactMatch ?? null);
    return {
      name,
      ingestionCount: group.length,
      sampleDose: { ...sample, doseBasis: sample.doseBasis ?? undefined },
      substance: selectedSubstance && resolveShadowing(snapshot, selectedSubstance),
      candidates: candidates.map((candidate) => resolveShadowing(snapshot, candidate)),
      exactMatch: exactMatch ?? null,
    };
  });
}

function toResolvedSubstance(name: string, substance: Substance): ResolvedSubstance {
  const [firstRoute = 'other', ...otherRoutes] = listReferenceRoutes(substance);
  return {
    substance,
    key: getSubstanceKey(substance),
    ref: getSubstanceRef(substance),
    hasSameName: foldText(substance.name) === foldText(normalizeName(name)),
    defaultRoute: otherRoutes.length === 0 ? firstRoute : 'other',
  };
}

/** Matches each distinct name of `ingestions`, ignoring case and accents. */
export function createSubstanceMatcher(
  ingestions: readonly ImportedIngestion[],
  options: MatchOptions,
): SubstanceMatcher {
  const getName = memoize(normalizeName);
  const groups = groupBy(ingestions, ({ substanceName }) => getName(substanceName));
  assertRecordCount('substancePreferences', groups.size);
  const matches = listNameMatches([...groups.values()], options);
  const newSubstances: CustomSubstance[] = [];

  function createSubstance({ name, sampleDose }: NameMatch): CustomSubstance {
    const substance = {
      id: options.createId(),
      name,
      defaultUnit: sampleDose.unit,
      group: null,
      totalDuration: null,
      createdAt: options.importedAt,
    };
    newSubstances.push(substance);
    return substance;
  }

  const substancesByName = new Map(
    matches.map((match) => [getName(match.name), match.substance ?? createSubstance(match)]),
  );
  const resolveName = memoize((name: string): ResolvedSubstance => {
    const substance = substancesByName.get(getName(name));
    if (substance === undefined) {
      throw new Error('name is not the substanceName of a matched ingestion');
    }
    return toResolvedSubstance(name, substance);
  });
  const isOpen = matches.some(
    ({ name, candidates }) => candidates.length > 0 && !options.answers.substances?.has(name),
  );
  const sortedMatches = [...matches].sort(
    (first, second) => second.ingestionCount - first.ingestionCount,
  );
  return {
    resolveName,
    newSubstances,
    questions: matches.length === 0 ? [] : [{ kind: 'substances', isOpen, matches: sortedMatches }],
  };
}
