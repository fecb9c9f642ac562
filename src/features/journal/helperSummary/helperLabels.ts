import { SUBSTANCE_GROUP_LABELS } from '../../../domain/combinations/groups';
import type { Ingestion } from '../../../domain/schemas/ingestion';
import type { Route } from '../../../domain/schemas/route';
import { findReferenceEntry } from '../../../domain/substances/referenceEntry';
import type { Substance } from '../../../domain/substances/substance';
import { formatDose } from '../../../locale/doseLabels';
import type { Formatter } from '../../../locale/formatter';

/** A helper need not know the technical terms. */
const ROUTE_DESCRIPTIONS: Record<Route, string> = {
  oral: 'swallowed',
  sublingual: 'under the tongue',
  buccal: 'in the cheek',
  insufflated: 'through the nose',
  smoked: 'smoked',
  inhaled: 'inhaled',
  rectal: 'rectally',
  intramuscular: 'injected into a muscle',
  intravenous: 'injected into a vein',
  subcutaneous: 'injected under the skin',
  transdermal: 'on the skin',
  other: 'other route',
};

/** By ID, for the substances whose best-known name is not a brand. Model-curated. */
const FAMILIAR_NAMES: Partial<Record<string, string>> = {
  amphetamine: 'Speed or Adderall',
  cannabis: 'Marijuana',
  ghb: 'G',
  lsd: 'Acid',
  mdma: 'Ecstasy',
  methamphetamine: 'Meth',
  nitrous: 'Laughing gas',
  poppers: 'Alkyl nitrites',
  'psilocybin-mushrooms': 'Magic mushrooms',
};

/** Returns text such as `1 mg, swallowed`. A drink needs no route. */
export function formatDoseWithRoute(ingestion: Ingestion, formatter: Formatter): string {
  const { substanceRef, route } = ingestion;
  const doseText = formatDose(ingestion, formatter);
  const isDrink = substanceRef.id === 'alcohol' && route === 'oral';
  return isDrink ? doseText : `${doseText}, ${ROUTE_DESCRIPTIONS[route]}`;
}

/**
 * Returns a second name and every class, such as `Xanax · Depressant, Benzodiazepine`. A substance
 * under the user's own name gets the name of its reference entry.
 */
export function describeSubstance(substance: Substance): string {
  const entry = findReferenceEntry(substance);
  const otherName =
    entry?.name === substance.name ? (FAMILIAR_NAMES[entry.id] ?? entry.brands[0]) : entry?.name;
  const ownClassNames = substance.group ? [SUBSTANCE_GROUP_LABELS[substance.group]] : [];
  const classNames = new Set([...(entry?.classNames ?? []), ...ownClassNames]);
  return [otherName, [...classNames].join(', ')].filter(Boolean).join(' · ');
}
