import { createSubstanceProfile, type InteractionProfile } from './substances/interactionProfile';
import { REFERENCE } from './substances/reference';
import { getSubstanceKey, type Substance } from './substances/substance';

/** Highest first. */
export const SEVERITIES = ['dangerous', 'unsafe', 'uncertain'] as const;
export type Severity = (typeof SEVERITIES)[number];

/** Two members of one of these groups are at least `unsafe`. The first that they share is named. */
const CLASS_RULE_GROUPS = ['opioid', 'sedative', 'serotonergic'] as const;
type ClassRuleGroup = (typeof CLASS_RULE_GROUPS)[number];

const CLASS_FACTS: Record<ClassRuleGroup, string> = {
  opioid: 'Both are opioids. Their effects add up, and can slow or stop breathing.',
  sedative:
    'Both depress the central nervous system. Their effects add up, and can cause ' +
    'unconsciousness and slowed breathing.',
  serotonergic:
    'Both raise serotonin levels. Together they can cause serotonin syndrome, which can be fatal.',
};

interface DatasetInteraction {
  source: 'dataset';
  severity: Severity;
  /** The substance or class whose list has the entry, such as `MDMA`. */
  listedBy: string;
  /** The entry that covers the other substance, such as `MAOIs`. */
  listedAs: string;
}

/** The app's own rule, which must not be credited to the dataset. */
interface ClassInteraction {
  source: 'class';
  severity: 'unsafe';
  sharedGroup: ClassRuleGroup;
}

export type Interaction = DatasetInteraction | ClassInteraction;

function findListing(
  owner: InteractionProfile,
  other: InteractionProfile,
  severity: Severity,
): DatasetInteraction | null {
  for (const { name, lists } of owner.subjects) {
    const listedSubject = other.subjects.find(({ id }) => lists?.[severity].includes(id));
    if (listedSubject !== undefined) {
      return { source: 'dataset', severity, listedBy: name, listedAs: listedSubject.name };
    }
  }
  return null;
}

function findClassInteraction(
  first: InteractionProfile,
  second: InteractionProfile,
): ClassInteraction | null {
  const sharedGroup = CLASS_RULE_GROUPS.find(
    (group) => first.groups.includes(group) && second.groups.includes(group),
  );
  return sharedGroup === undefined ? null : { source: 'class', severity: 'unsafe', sharedGroup };
}

export function findProfileInteraction(
  first: InteractionProfile,
  second: InteractionProfile,
): Interaction | null {
  const findEitherListing = (severity: Severity): DatasetInteraction | null =>
    findListing(first, second, severity) ?? findListing(second, first, severity);
  return (
    findEitherListing('dangerous') ??
    findEitherListing('unsafe') ??
    findClassInteraction(first, second) ??
    findEitherListing('uncertain')
  );
}

/**
 * Returns the most severe notice for two different substances. Argument order decides only whose
 * list is quoted where both have the entry. Null means that nothing is listed, not that it is safe.
 */
export function findInteraction(
  firstSubstance: Substance,
  secondSubstance: Substance,
): Interaction | null {
  if (getSubstanceKey(firstSubstance) === getSubstanceKey(secondSubstance)) {
    return null;
  }
  return findProfileInteraction(
    createSubstanceProfile(firstSubstance),
    createSubstanceProfile(secondSubstance),
  );
}

/** Returns the text of a notice, which credits the dataset only for what its lists say. */
export function describeInteraction(interaction: Interaction): string {
  if (interaction.source === 'class') {
    return CLASS_FACTS[interaction.sharedGroup];
  }
  const { listedBy, listedAs, severity } = interaction;
  return `${REFERENCE.attribution.sourceName} lists ${listedBy} with ${listedAs} as ${severity}.`;
}
