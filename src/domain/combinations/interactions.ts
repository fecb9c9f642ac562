import { memoize } from '../../lib/memoize';
import { getSubstanceKey, type Substance } from '../substances/substance';
import {
  findPair,
  getSubstanceProfile,
  isProfileMatch,
  type InteractionProfile,
  type Listing,
} from './interactionProfile';
import { getRulesFile, SEVERITIES, type Rule, type Severity } from './rules';

const UNSPECIFIED_RISK = 'Their effects together are hard to predict.';
const DEFAULT_SHARED_INGREDIENT_RULE = {
  severity: 'uncertain',
  risk: 'The doses add up.',
} as const;

/** Of equally severe findings, the one with the first of these sources is shown. */
const SOURCES = ['label', 'dataset', 'model'] as const;

/** What supports the pair. The risk sentence is always the app's own. */
export type InteractionSource = (typeof SOURCES)[number];

interface Finding {
  severity: Severity;
  risk: string;
  condition?: string;
  source: InteractionSource;
}

export interface Interaction extends Omit<Finding, 'condition'> {
  /** Sentences that limit the risk in ways that the journal cannot check. */
  conditions: string[];
  sharedIngredientNames: string[];
}

/** Orders the more severe one first. */
export function compareSeverity(
  first: { severity: Severity },
  second: { severity: Severity },
): number {
  return SEVERITIES.indexOf(first.severity) - SEVERITIES.indexOf(second.severity);
}

export function isSerious({ severity }: { severity: Severity }): boolean {
  return severity !== 'uncertain';
}

/** Maps each ID that a rule pairs with one of `subjectIds` to those rules. */
export const getRulesByOtherId = memoize((subjectIds: readonly string[]) => {
  const rulesByOtherId = new Map<string, Rule[]>();
  for (const rule of getRulesFile().rules) {
    const { first, second } = rule;
    const otherIds = [
      ...(subjectIds.some((id) => first.has(id)) ? second : []),
      ...(subjectIds.some((id) => second.has(id)) ? first : []),
    ];
    otherIds.forEach((id) => rulesByOtherId.set(id, (rulesByOtherId.get(id) ?? []).concat(rule)));
  }
  return rulesByOtherId;
}, new WeakMap());

function findRule(first: InteractionProfile, second: InteractionProfile): Rule | undefined {
  const { rules } = getRulesFile();
  const rulesByOtherId = getRulesByOtherId(first.subjectIds);
  const candidates = second.subjectIds
    .flatMap((id) => rulesByOtherId.get(id) ?? [])
    .sort((rule, otherRule) => rules.indexOf(rule) - rules.indexOf(otherRule));
  return findPair(candidates, first, second);
}

function getRuleSource(
  { labels }: Rule,
  first: InteractionProfile,
  second: InteractionProfile,
): InteractionSource {
  const hasLabel = labels.some(
    ({ of, names }) =>
      (isProfileMatch(first, of) && isProfileMatch(second, names)) ||
      (isProfileMatch(second, of) && isProfileMatch(first, names)),
  );
  return hasLabel ? 'label' : 'model';
}

function isIgnored(listing: Listing, profile: InteractionProfile): boolean {
  return getRulesFile().ignoredListings.some(
    ({ listedBy, substances, except }) =>
      listedBy.has(listing.listedBy) &&
      isSerious(listing) &&
      isProfileMatch(profile, substances) &&
      !isProfileMatch(profile, except),
  );
}

/** Returns the listings of `profile` that name `otherProfile`. */
function findListings(profile: InteractionProfile, otherProfile: InteractionProfile): Listing[] {
  return profile.listings.filter(
    (listing) =>
      isProfileMatch(otherProfile, listing.listedIds) && !isIgnored(listing, otherProfile),
  );
}

/** The dataset gives only a severity, so the risk comes from `rule` or from `datasetRisks`. */
function checkDataset(
  first: InteractionProfile,
  second: InteractionProfile,
  rule: Rule | undefined,
): Finding | undefined {
  const [listing] = findListings(first, second)
    .concat(findListings(second, first))
    .sort(compareSeverity);
  if (listing === undefined) {
    return undefined;
  }
  const { severity } = listing;
  const { serious, uncertain } = getRulesFile().datasetRisks;
  const pairRisk =
    rule !== undefined && isSerious(rule)
      ? rule
      : (findPair(isSerious({ severity }) ? serious : uncertain, first, second) ?? rule);
  return { severity, risk: pairRisk?.risk ?? UNSPECIFIED_RISK, source: 'dataset' };
}

/** The dataset's lists are about other substances, even where they name the entry's own group. */
function areFormsOfOneSubstance(first: InteractionProfile, second: InteractionProfile): boolean {
  return (
    first.ingredients.length === 1 &&
    second.ingredients.length === 1 &&
    first.ingredients[0] === second.ingredients[0]
  );
}

function checkSharedIngredient(ingredient: Substance): Finding {
  const profile = getSubstanceProfile(ingredient);
  const { severity, risk } =
    getRulesFile().sharedIngredients.rules.find(({ ingredients }) =>
      isProfileMatch(profile, ingredients),
    ) ?? DEFAULT_SHARED_INGREDIENT_RULE;
  return { severity, risk, source: 'model' };
}

function findTopicalCondition(profiles: readonly InteractionProfile[]): string | undefined {
  const { substances, condition } = getRulesFile().topicalForms;
  const canBeTopical = profiles.some(
    (profile) => profile.route === undefined && isProfileMatch(profile, substances),
  );
  return canBeTopical ? condition : undefined;
}

export function findProfileInteraction(
  first: InteractionProfile,
  second: InteractionProfile,
): Interaction | null {
  const rule = findRule(first, second);
  const sharedIngredients = first.ingredients.filter(
    (item) =>
      second.ingredients.includes(item) && !getRulesFile().sharedIngredients.except.has(item.id),
  );
  const findings: (Finding | undefined)[] = [
    rule && { ...rule, source: getRuleSource(rule, first, second) },
    areFormsOfOneSubstance(first, second) ? undefined : checkDataset(first, second, rule),
    ...sharedIngredients.map(checkSharedIngredient),
  ];
  const [finding] = findings
    .filter((candidate) => candidate !== undefined)
    .sort(
      (one, other) =>
        compareSeverity(one, other) || SOURCES.indexOf(one.source) - SOURCES.indexOf(other.source),
    );
  if (finding === undefined) {
    return null;
  }
  const { severity, risk, condition, source } = finding;
  return {
    severity,
    risk,
    source,
    conditions: [condition, findTopicalCondition([first, second])].filter(
      (sentence) => sentence !== undefined,
    ),
    sharedIngredientNames: sharedIngredients.map(({ name }) => name),
  };
}

/**
 * Returns the most severe notice for two different substances, by any route. Null means that
 * nothing is listed, not that the pair is safe.
 */
export function findInteraction(first: Substance, second: Substance): Interaction | null {
  return getSubstanceKey(first) === getSubstanceKey(second)
    ? null
    : findProfileInteraction(getSubstanceProfile(first), getSubstanceProfile(second));
}
