import { INTERACTION_GROUP_LABELS } from '../../src/domain/combinations/groups';
import {
  INTERACTION_GROUPS,
  type InteractionGroup,
} from '../../src/domain/schemas/interactionGroup';
import { foldText } from '../../src/lib/text/foldText';
import { toSingular } from './names';

const FAMILY_ID_PATTERNS: Partial<Record<InteractionGroup, RegExp>> = {
  '25x-nboh': /^25[a-z]-nboh$/,
  '25x-nbome': /-nbome$/,
  '2c-t-x': /^2c-t\b/,
  '2c-x': /^2c-(?!t\b)/,
  '5-meo-xxt': /^5-meo-[a-z]+t$/,
  dox: /^do[a-z]$/,
};

function normalizeLabel(label: string): string {
  return toSingular(foldText(label)).replace(/^(substituted|sedating)/, '');
}

const GROUPS_BY_LABEL = new Map(
  INTERACTION_GROUPS.map((group) => [normalizeLabel(INTERACTION_GROUP_LABELS[group]), group]),
);

/** Returns the group that a list label, a class name or a page title stands for. */
export function findGroup(label: string): InteractionGroup | undefined {
  return GROUPS_BY_LABEL.get(normalizeLabel(label));
}

export function listClassGroups(classNames: readonly string[]): InteractionGroup[] {
  return classNames.flatMap((className) => findGroup(className) ?? []);
}

export function listFamilyGroups(substanceId: string): InteractionGroup[] {
  return INTERACTION_GROUPS.filter((group) => FAMILY_ID_PATTERNS[group]?.test(substanceId));
}
