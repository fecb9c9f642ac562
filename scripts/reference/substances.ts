import type { ReferenceSubstance } from '../../src/domain/schemas/reference';
import type { DatasetEntry } from './datasetSchema';
import { deriveGroups } from './groups';
import { convertInteractionLists, type LabelResolver } from './interactionLists';
import { cleanAliases, createSubstanceId, toSingular } from './names';
import type { Correction } from './overridesSchema';
import { convertRoutes } from './routes';

export function convertSubstance(
  entry: DatasetEntry,
  allCorrections: readonly Correction[],
  resolveLabel: LabelResolver,
): ReferenceSubstance {
  const id = createSubstanceId(entry.name);
  const corrections = allCorrections.filter(({ names }) => names.includes(entry.name));
  const removedAliases = corrections.flatMap(({ removeAliases }) => removeAliases);
  const aliases = entry.commonNames.filter((alias) => !removedAliases.includes(alias));
  const { chemical = [], psychoactive = [] } = entry.class ?? {};
  const classNames =
    corrections.find((correction) => correction.classNames)?.classNames ??
    psychoactive.map(toSingular);
  const groups = new Set([
    ...corrections.flatMap(({ addGroups }) => addGroups),
    ...deriveGroups(id, [...chemical, ...classNames]),
  ]);
  return {
    id,
    name: entry.name,
    aliases: cleanAliases(entry.name, aliases),
    searchTerms: corrections.flatMap(({ searchTerms }) => searchTerms),
    className: classNames[0] ?? null,
    classNames,
    doseBasis: corrections.find(({ doseBasis }) => doseBasis)?.doseBasis ?? null,
    parentId: null,
    groups: [...groups],
    interactions: convertInteractionLists(entry, resolveLabel),
    routes: convertRoutes(entry.roas, corrections),
  };
}
