import { toGroupId } from '../../src/domain/schemas/interactionGroup';
import type { InteractionLists } from '../../src/domain/schemas/reference';
import { foldText } from '../../src/lib/text/foldText';
import type { DatasetEntry } from './datasetSchema';
import { findGroup } from './groups';
import { createSubstanceId } from './names';
import type { Overrides } from './overridesSchema';

/** Returns the substance ID or group ID that a label names, or undefined if it is unknown. */
export type LabelResolver = (label: string) => string | undefined;

/** The resolver tries a substance name, then a group, then an alias that has a single owner. */
export function createLabelResolver(
  entries: readonly DatasetEntry[],
  labelOverrides: Overrides['labels'],
): LabelResolver {
  const idsByName = new Map(entries.map(({ name }) => [foldText(name), createSubstanceId(name)]));
  const aliasOwners = entries.map(({ name, commonNames }) => ({
    id: createSubstanceId(name),
    foldedAliases: commonNames.map(foldText),
  }));

  function findAliasOwnerId(foldedLabel: string): string | undefined {
    const owners = aliasOwners.filter(({ foldedAliases }) => foldedAliases.includes(foldedLabel));
    return owners.length === 1 ? owners[0]?.id : undefined;
  }

  return (label) => {
    const override = labelOverrides.find(({ labels }) => labels.includes(label));
    const foldedLabel = foldText(override?.replacement ?? label);
    const group = findGroup(foldedLabel);
    return idsByName.get(foldedLabel) ?? (group ? toGroupId(group) : findAliasOwnerId(foldedLabel));
  };
}

export function convertInteractionLists(
  entry: DatasetEntry,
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
