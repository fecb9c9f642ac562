import type { ReferenceSubstance } from '../../src/domain/schemas/reference';
import { SUBSTANCE_DEFAULTS } from '../../src/domain/substances/referenceDefaults';
import { foldText } from '../../src/lib/text/foldText';
import { createSubstanceId } from './names';

/** The substances by name. Each step of the build adds to it or modifies its entries in place. */
export type SubstanceTable = Map<string, ReferenceSubstance>;

export function addSubstance(table: SubstanceTable, name: string): ReferenceSubstance {
  if (table.has(name)) {
    throw new Error(`Duplicate name "${name}"`);
  }
  const substance: ReferenceSubstance = {
    id: createSubstanceId(name),
    name,
    aliases: [],
    className: null,
    routes: [],
    ...SUBSTANCE_DEFAULTS,
  };
  table.set(name, substance);
  return substance;
}

export function getSubstance(table: SubstanceTable, name: string): ReferenceSubstance {
  const substance = table.get(name);
  if (substance === undefined) {
    throw new Error(`An override names the missing entry "${name}"`);
  }
  return substance;
}

/** Skips an alias that search cannot tell from the name or from an earlier alias. */
export function addAliases(substance: ReferenceSubstance, aliases: readonly string[]): void {
  for (const alias of aliases) {
    if (![substance.name, ...substance.aliases].map(foldText).includes(foldText(alias))) {
      substance.aliases = [...substance.aliases, alias];
    }
  }
}

export function removeAliases(substance: ReferenceSubstance, aliases: readonly string[]): void {
  const foldedAliases = aliases.map(foldText);
  const isKept = (alias: string): boolean => !foldedAliases.includes(foldText(alias));
  substance.aliases = substance.aliases.filter(isKept);
  substance.brands = substance.brands.filter(isKept);
}

/** Returns the items of all `lists` in order, each once. */
export function mergeLists<Item>(...lists: (readonly Item[])[]): Item[] {
  return [...new Set(lists.flat())];
}
