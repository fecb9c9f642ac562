import { isSameDoseUnit, toDoseUnit, type DoseUnit } from '../../../domain/dose/doseUnit';
import type { IngestionDraft } from '../../../domain/schemas/drafts';
import type { Ingestion } from '../../../domain/schemas/ingestion';
import type { PinnedDose } from '../../../domain/schemas/pin';
import type { Route } from '../../../domain/schemas/route';
import type { CustomUnit } from '../../../domain/schemas/substancePreference';
import { toSubstanceKey } from '../../../domain/schemas/substanceRef';
import type { TimeSelection } from '../../../domain/schemas/timeSelection';
import type { Formatter } from '../../../locale/formatter';
import type { SubstanceLog } from '../substanceLog';
import type { CountedUnit } from '../units/countedUnits';
import { getDefaultRoute, getDefaultUnit } from './defaults';
import { toDoseInput } from './doseInput';

export type IngestionFormValues = IngestionDraft['values'];

export function createIngestionFormValues(
  log: SubstanceLog,
  time: TimeSelection,
): IngestionFormValues {
  const route = getDefaultRoute(log);
  return {
    substanceRef: log.substanceRef,
    substanceName: log.substanceName,
    route,
    amount: { text: '', ...getDefaultUnit(log, route) },
    isUnitChosen: false,
    isEstimate: false,
    time,
    note: '',
  };
}

export function toDoseFormValues(dose: PinnedDose, formatter: Formatter): IngestionFormValues {
  const { substanceRef, substanceName, route, isEstimate } = dose;
  return {
    substanceRef,
    substanceName,
    route,
    amount: toDoseInput(dose, formatter),
    isUnitChosen: true,
    isEstimate,
    time: { kind: 'now' },
    note: '',
  };
}

export function toIngestionFormValues(
  ingestion: Ingestion,
  formatter: Formatter,
): IngestionFormValues {
  const { time, note } = ingestion;
  return { ...toDoseFormValues(ingestion, formatter), time: { kind: 'dateTime', time }, note };
}

/** Only the time and the note carry over to another substance. */
export function selectSubstance(
  values: IngestionFormValues,
  log: SubstanceLog,
): IngestionFormValues {
  return toSubstanceKey(values.substanceRef) === log.substanceKey
    ? values
    : { ...createIngestionFormValues(log, values.time), note: values.note };
}

/** Clears the amount if the unit changes with the route. */
export function selectRoute(
  values: IngestionFormValues,
  route: Route,
  log: SubstanceLog,
): IngestionFormValues {
  const defaultUnit = getDefaultUnit(log, route);
  const keepsUnit =
    values.isUnitChosen || route === values.route || isSameDoseUnit(values.amount, defaultUnit);
  return { ...values, route, amount: keepsUnit ? values.amount : { text: '', ...defaultUnit } };
}

/** Clears a number that would change from an amount to a count, or from a count to an amount. */
export function selectUnit(
  values: IngestionFormValues,
  { unit, doseBasis, customUnit }: DoseUnit,
): IngestionFormValues {
  const keepsNumber = (customUnit === null) === (values.amount.customUnit === null);
  const text = keepsNumber ? values.amount.text : '';
  return { ...values, amount: { text, unit, doseBasis, customUnit }, isUnitChosen: true };
}

/** Keeps a count, or else starts at 1. The route changes if the unit does not fit it. */
export function selectCountedUnit(
  values: IngestionFormValues,
  unit: CountedUnit,
): IngestionFormValues {
  const { routes = [] } = unit;
  const { amount, ...otherValues } = selectUnit(values, toDoseUnit(unit));
  return {
    ...otherValues,
    route: routes.find((route) => route === values.route) ?? routes[0] ?? values.route,
    amount: amount.text === '' ? { ...amount, text: '1' } : amount,
  };
}

/** The user has just described what they took, so the count starts at 1. */
export function selectNewCustomUnit(
  values: IngestionFormValues,
  customUnit: CustomUnit,
): IngestionFormValues {
  return { ...values, amount: { text: '1', ...toDoseUnit(customUnit) }, isUnitChosen: true };
}

export function selectHistoryEntry(
  values: IngestionFormValues,
  entry: Ingestion,
  formatter: Formatter,
): IngestionFormValues {
  return { ...values, route: entry.route, amount: toDoseInput(entry, formatter) };
}

/** Follows a change of the selected custom unit. A null `updatedUnit` means that it was deleted. */
export function replaceCustomUnit(
  values: IngestionFormValues,
  previousUnit: CountedUnit,
  updatedUnit: CustomUnit | null,
): IngestionFormValues {
  if (!isSameDoseUnit(values.amount, toDoseUnit(previousUnit))) {
    return values;
  }
  return selectUnit(
    values,
    updatedUnit === null ? { ...values.amount, customUnit: null } : toDoseUnit(updatedUnit),
  );
}
