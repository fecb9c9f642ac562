import { findCustomUnit } from '../../../domain/dose/customUnits';
import { getBandBasis } from '../../../domain/dose/doseBasis';
import { toDoseUnit, type DoseUnit } from '../../../domain/dose/doseUnit';
import { UNITS, type BaseUnit, type Unit } from '../../../domain/schemas/dose';
import type { Ingestion } from '../../../domain/schemas/ingestion';
import type { Route } from '../../../domain/schemas/route';
import {
  isReferenceSubstance,
  listUsualRoutes,
  type Substance,
} from '../../../domain/substances/substance';
import type { SubstanceLog } from '../substanceLog';
import { listCountedUnits } from '../units/countedUnits';

/** Returns null where several routes are usual, because a wrong one draws a wrong timeline. */
export function getDefaultRoute({ substance, ingestions }: SubstanceLog): Route | null {
  const [lastIngestion] = ingestions;
  if (lastIngestion !== undefined) {
    return lastIngestion.record.route;
  }
  const [firstRoute = 'oral', ...otherRoutes] = listUsualRoutes(substance);
  return otherRoutes.length === 0 ? firstRoute : null;
}

function findSubstanceUnit(
  substance: Substance | undefined,
  route: Route | null,
): Unit | undefined {
  if (!isReferenceSubstance(substance)) {
    return substance?.defaultUnit;
  }
  const routeUnits = substance.routes.flatMap((routeInfo) => {
    const unit = UNITS.find((candidate) => candidate === routeInfo.doseUnit);
    return unit === undefined ? [] : [{ route: routeInfo.route, unit }];
  });
  const bandUnit = (routeUnits.find((routeUnit) => routeUnit.route === route) ?? routeUnits[0])
    ?.unit;
  return bandUnit ?? substance.defaultUnit ?? undefined;
}

export function getStandardUnit(log: SubstanceLog, route: Route | null): BaseUnit {
  return {
    unit: findSubstanceUnit(log.substance, route) ?? log.settingsUnit,
    doseBasis: getBandBasis(log.substance),
  };
}

/** A counted unit is returned with its current name and strength. */
function getLastUnit(
  { route, unit, doseBasis, customUnit }: Ingestion,
  log: SubstanceLog,
): DoseUnit {
  const currentUnit = customUnit && findCustomUnit(listCountedUnits(log, route), customUnit.name);
  if (currentUnit) {
    return toDoseUnit(currentUnit);
  }
  // An imported count, such as “2 tabs”, has no definition and no standard unit to fall back to.
  if (customUnit !== null && unit === 'other') {
    return { unit, customUnit: { name: customUnit.name, amountPerUnit: customUnit.amountPerUnit } };
  }
  return { unit, doseBasis, customUnit: null };
}

export function getDefaultUnit(log: SubstanceLog, route: Route | null): DoseUnit {
  const lastIngestion = log.ingestions.find(
    ({ record }) => record.route === route && (record.dose !== null || record.customUnit !== null),
  );
  return lastIngestion === undefined
    ? { ...getStandardUnit(log, route), customUnit: null }
    : getLastUnit(lastIngestion.record, log);
}
