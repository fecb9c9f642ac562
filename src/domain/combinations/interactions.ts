import type { InteractionGroup } from '../schemas/interactionGroup';
import { REFERENCE } from '../substances/reference';
import { getSubstanceKey, type Substance } from '../substances/substance';
import { createSubstanceProfile, type InteractionProfile } from './interactionProfile';

/** Highest first. */
export const SEVERITIES = ['dangerous', 'unsafe', 'uncertain'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const INCOMPLETE_LIST_MESSAGE = 'The list is incomplete. No notice does not mean safe.';

interface ClassRule {
  groups: readonly [InteractionGroup, InteractionGroup];
  noticeText: string;
}

/** A pair with one substance in each of `groups` is at least `unsafe`. The first match is named. */
const CLASS_RULES: readonly ClassRule[] = [
  {
    groups: ['opioid', 'opioid'],
    noticeText: 'Both are opioids. Their effects add up, and can slow or stop breathing.',
  },
  {
    groups: ['sedative', 'sedative'],
    noticeText:
      'Both depress the central nervous system. Their effects add up, and can cause ' +
      'unconsciousness and slowed breathing.',
  },
  {
    groups: ['serotonergic', 'serotonergic'],
    noticeText:
      'Both raise serotonin levels. Together they can cause serotonin syndrome, which can be fatal.',
  },
  {
    groups: ['dissociative', 'depressant'],
    noticeText:
      'A dissociative adds to a depressant. Together they can cause unconsciousness and slowed breathing.',
  },
  {
    groups: ['maoi', 'stimulant'],
    noticeText:
      'An MAOI can intensify a stimulant. Together they can cause very high blood pressure.',
  },
];

interface DatasetInteraction {
  source: 'dataset';
  severity: Severity;
  /** The substance or class whose list has the entry, such as `MDMA`. */
  listedBy: string;
  /** The entry that covers the other substance, such as `MAOIs`. */
  listedAs: string;
}

/** The app's own rule, which must not be credited to the dataset. */
interface ClassInteraction extends ClassRule {
  source: 'class';
  severity: 'unsafe';
}

export type Interaction = DatasetInteraction | ClassInteraction;

/** Orders the more severe interaction first. */
export function compareSeverity(first: Interaction, second: Interaction): number {
  return SEVERITIES.indexOf(first.severity) - SEVERITIES.indexOf(second.severity);
}

function findListing(
  listingProfile: InteractionProfile,
  other: InteractionProfile,
  severity: Severity,
): DatasetInteraction | null {
  for (const { name, lists } of listingProfile.subjects) {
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
  const rule = CLASS_RULES.find(
    ({ groups: [group, otherGroup] }) =>
      (first.groups.includes(group) && second.groups.includes(otherGroup)) ||
      (second.groups.includes(group) && first.groups.includes(otherGroup)),
  );
  return rule === undefined ? null : { source: 'class', severity: 'unsafe', ...rule };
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

/**
 * Returns the text below a title that shows `pairNames` and the severity. It credits the dataset
 * only for what its lists say, and names a group or parent through which they cover the pair.
 */
export function describeInteraction(
  interaction: Interaction,
  pairNames: readonly string[],
): string {
  if (interaction.source === 'class') {
    return interaction.noticeText;
  }
  const credit = `Listed by ${REFERENCE.attribution.figureSources.psychonautwiki.name}`;
  const otherNames = [...new Set([interaction.listedBy, interaction.listedAs])].filter(
    (name) => !pairNames.includes(name),
  );
  return otherNames.length === 0 ? `${credit}.` : `${credit} under ${otherNames.join(' and ')}.`;
}
