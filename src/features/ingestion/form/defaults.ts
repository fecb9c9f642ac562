import { toDoseUnit, type DoseUnit } from '../../../domain/dose/doseUnit';
import { UNITS, type Unit } from '../../../domain/schemas/dose';
import type { Route } from '../../../domain/schemas/route';
import {
  isReferenceSubstance,
  listReferenceRoutes,
  type Substance,
} from '../../../domain/substances/substance';
import type { SubstanceLog } from '../substanceLog';
import { hasAmount } from './doseInput';

/** Returns null where the user must choose, because a wrong route draws a wrong timeline. */
export function getDefaultRoute({ substance, ingestions }: SubstanceLog): Route | null {
  const [lastIngestion] = ingestions;
  if (lastIngestion !== undefined) {
    return lastIngestion.record.route;
  }
  const [firstRoute = 'oral', ...otherRoutes] = listReferenceRoutes(substance);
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
  return (routeUnits.find((routeUnit) => routeUnit.route === route) ?? routeUnits[0])?.unit;
}

/** A custom unit that was last used is returned as it is defined now. */
export function getDefaultUnit(log: SubstanceLog, route: Route | null): DoseUnit {
  const lastRecord = log.ingestions.find(
    ({ record }) => record.route === route && hasAmount(record),
  )?.record;
  const customUnit = log.customUnits.find(({ name }) => name === lastRecord?.customUnit?.name);
  if (customUnit !== undefined) {
    return toDoseUnit(customUnit);
  }
  return {
    unit: lastRecord?.unit ?? findSubstanceUnit(log.substance, route) ?? log.settingsUnit,
    customUnit: null,
  };
}
