import type { ReferenceSubstance } from '../../src/domain/schemas/reference';
import { ROUTES } from '../../src/domain/schemas/route';
import type { UsageType } from '../../src/domain/schemas/usageType';
import { listClassGroups, listFamilyGroups } from './groups';
import type { Overrides } from './overridesSchema';
import {
  addAliases,
  getSubstance,
  mergeLists,
  removeAliases,
  type SubstanceTable,
} from './substanceTable';

export function applyCorrections(table: SubstanceTable, { corrections }: Overrides): void {
  for (const correction of corrections) {
    for (const substance of correction.names.map((name) => getSubstance(table, name))) {
      const staleAlias = correction.removeAliases.find(
        (alias) => !substance.aliases.includes(alias),
      );
      if (staleAlias !== undefined) {
        throw new Error(
          `An override names the missing alias "${staleAlias}" of "${substance.name}"`,
        );
      }
      removeAliases(substance, correction.removeAliases);
      addAliases(substance, correction.addAliases);
      substance.classNames = correction.classNames ?? substance.classNames;
      substance.groups = mergeLists(correction.addGroups, substance.groups);
      substance.doseBasis = correction.doseBasis ?? substance.doseBasis;
      substance.isMedicine = correction.isMedicine ?? substance.isMedicine;
    }
  }
}

/** Appends the classes of `classes.json`, then the groups that follow from all classes. */
export function applyClasses(table: SubstanceTable, { classes }: Overrides): void {
  for (const [className, names] of Object.entries(classes)) {
    for (const substance of names.map((name) => getSubstance(table, name))) {
      substance.classNames = mergeLists(substance.classNames, [className]);
    }
  }
  for (const substance of table.values()) {
    const { id, groups, classNames } = substance;
    substance.groups = mergeLists(listFamilyGroups(id), groups, listClassGroups(classNames));
  }
}

/** Opioids, sedative-hypnotics and stimulants count for the streak until the user says otherwise. */
function getDefaultUsageType({ isMedicine, groups, classNames }: ReferenceSubstance): UsageType {
  const isCounted =
    classNames.includes('Hypnotic') ||
    groups.some((group) =>
      ['opioid', 'benzodiazepine', 'barbiturate', 'stimulant'].includes(group),
    );
  return isMedicine && !isCounted ? 'medication' : 'occasional';
}

export function applyUsageTypes(table: SubstanceTable, { usageTypes }: Overrides): void {
  for (const substance of table.values()) {
    substance.usageType = getDefaultUsageType(substance);
  }
  for (const { names, usageType } of usageTypes) {
    for (const name of names) {
      getSubstance(table, name).usageType = usageType;
    }
  }
}

/** Without an override or a record in the list of medicines, every route with figures is usual. */
export function applyUsualRoutes(table: SubstanceTable, { usualRoutes }: Overrides): void {
  for (const substance of table.values()) {
    if (substance.usualRoutes.length === 0) {
      const routes = substance.routes.map(({ route }) => route);
      substance.usualRoutes = ROUTES.filter((route) => routes.includes(route));
    }
  }
  for (const { names, routes } of usualRoutes) {
    for (const name of names) {
      getSubstance(table, name).usualRoutes = routes;
    }
  }
}

export function applyDefaultUnits(table: SubstanceTable, { defaultUnits }: Overrides): void {
  for (const { names, unit } of defaultUnits) {
    for (const name of names) {
      getSubstance(table, name).defaultUnit = unit;
    }
  }
}

export function applySearchTerms(table: SubstanceTable, { searchTerms }: Overrides): void {
  for (const [name, terms] of Object.entries(searchTerms.bySubstance)) {
    const substance = getSubstance(table, name);
    substance.searchTerms = mergeLists(terms, substance.searchTerms);
  }
  searchTerms.wellKnown.forEach((name, index) => {
    getSubstance(table, name).wellKnownRank = index;
  });
}
