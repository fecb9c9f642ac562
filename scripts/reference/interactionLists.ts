import { toGroupId } from '../../src/domain/schemas/interactionGroup';
import type { InteractionLists, ReferenceSubstance } from '../../src/domain/schemas/reference';
import { foldText } from '../../src/lib/text/foldText';
import { findGroup } from './groups';
import type { Overrides } from './overridesSchema';
import type { WikiEntry } from './psychonautWikiSchema';

/** Returns the substance ID or group ID that a label names, or undefined if it is unknown. */
export type LabelResolver = (label: string) => string | undefined;

/** The resolver tries a group, then a substance name, then an alias that has a single owner. */
export function createLabelResolver(
  substances: readonly ReferenceSubstance[],
  labelOverrides: Overrides['labels'],
): LabelResolver {
  const idsByName = new Map(substances.map(({ id, name }) => [foldText(name), id]));
  const aliasOwners = substances.map(({ id, aliases }) => ({
    id,
    foldedAliases: aliases.map(foldText),
  }));

  function findAliasOwnerId(foldedLabel: string): string | undefined {
    const owners = aliasOwners.filter(({ foldedAliases }) => foldedAliases.includes(foldedLabel));
    return owners.length === 1 ? owners[0]?.id : undefined;
  }

  return (label) => {
    const override = labelOverrides.find(({ labels }) => labels.includes(label));
    const foldedLabel = foldText(override?.replacement ?? label);
    const group = findGroup(foldedLabel);
    return group ? toGroupId(group) : (idsByName.get(foldedLabel) ?? findAliasOwnerId(foldedLabel));
  };
}

export function convertInteractionLists(
  entry: WikiEntry,
  resolveLabel: LabelResolver,
): InteractionLists {
  function resolveLabels(labels: readonly string[]): string[] {
    const ids = labels.map((label) => {
      const id = resolveLabel(label);
      if (id === undefined) {
        throw new Error(`Unknown interaction label "${label}" in the entry "${entry.name}"`);
      }
      return id;
    });
    return [...new Set(ids)].sort();
  }

  return {
    dangerous: resolveLabels(entry.dangerousInteractions),
    unsafe: resolveLabels(entry.unsafeInteractions),
    uncertain: resolveLabels(entry.uncertainInteractions),
  };
}
