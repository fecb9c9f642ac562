import { z } from 'zod';
import type { Doses, Durations } from '../../src/domain/schemas/reference';
import { foldText } from '../../src/lib/text/foldText';
import { listClassGroups } from './groups';
import { removeRemark } from './names';
import { isExcluded, type FigureSelection, type Overrides } from './overridesSchema';
import { convertDoses, convertDurations, setRouteFigures } from './routes';
import { addSubstance, getSubstance, type SubstanceTable } from './substanceTable';

/** The source's other classes, such as `GABAergic` or `Stimulant (mild)`, are not taken. */
const CLASS_NAMES = [
  'Cannabinoid',
  'Depressant',
  'Dissociative',
  'Entactogen',
  'Eugeroic',
  'Nootropic',
  'Opioid',
  'Psychedelic',
  'Stimulant',
];

/** A longer alternative name is a chemical formula or carries a remark. */
const MAX_SEARCH_TERM_LENGTH = 20;

const namesSchema = z.array(z.string());

const rangeSchema = z
  .object({ min: z.number().nullable(), max: z.number().nullable(), unit: z.string().nullable() })
  .transform(({ min, max, unit }) => ({ min, max, units: unit ?? '' }))
  .nullish();

const rangesSchema = z.record(z.string(), rangeSchema);
const routeLabelSchema = z.string().toLowerCase();

const recordSchema = z.object({
  title: z.string(),
  alternative_names: namesSchema,
  psychoactive_classes: namesSchema,
  chemical_classes: namesSchema,
  expert_reviewed: z.boolean(),
  dosage: z.array(z.object({ route: routeLabelSchema, dose_ranges: rangesSchema })).default([]),
  duration: z.array(z.object({ route: routeLabelSchema, stages: rangesSchema })).default([]),
});
export type DoseWikiRecord = z.infer<typeof recordSchema>;

/** The fields that the build reads from an extract of dose.wiki. */
export const doseWikiSchema = z.object({ records: z.array(recordSchema) });

/** Returns the records that are not excluded, each under the name of our entry. */
export function selectRecords(
  records: readonly DoseWikiRecord[],
  overrides: Overrides,
): DoseWikiRecord[] {
  return records
    .filter(({ title }) => !isExcluded(title, overrides))
    .map((record) => ({ ...record, title: overrides.renames.get(record.title) ?? record.title }));
}

function listClassNames({ psychoactive_classes: classNames }: DoseWikiRecord): string[] {
  // PsychonautWiki does not class an opioid as a depressant too.
  return classNames.includes('Opioid')
    ? ['Opioid']
    : classNames.filter((className) => CLASS_NAMES.includes(className));
}

/**
 * Adds the substances that `table` lacks, without figures. The source often gives an alternative
 * name to the wrong substance, so these become search terms, and only if no other entry has them.
 */
export function addDoseWikiEntries(
  table: SubstanceTable,
  records: readonly DoseWikiRecord[],
): void {
  const foldedNames = new Set([...table.keys()].map(foldText));
  const reservedTerms = new Set([
    ...foldedNames,
    ...[...table.values()].flatMap(({ aliases }) => aliases).map(foldText),
    ...records.map(({ title }) => foldText(title)),
  ]);
  for (const record of records.filter(({ title }) => !foldedNames.has(foldText(title)))) {
    const substance = addSubstance(table, record.title);
    substance.classNames = listClassNames(record);
    substance.groups = listClassGroups(record.chemical_classes.map(removeRemark));
    substance.searchTerms = record.alternative_names.filter(
      (term) => term.length <= MAX_SEARCH_TERM_LENGTH && !reservedTerms.has(foldText(term)),
    );
  }
}

function readDoses({ title, dosage }: DoseWikiRecord, routeLabel: string): Doses {
  const ranges = dosage.find(({ route }) => route === routeLabel)?.dose_ranges ?? {};
  const { threshold, light, moderate, strong, heavy } = ranges;
  const [units, ...otherUnits] = new Set(Object.values(ranges).map((range) => range?.units));
  if (units === undefined || otherUnits.length > 0) {
    throw new Error(`dose.wiki has no ${routeLabel} doses of "${title}" in a single unit`);
  }
  return convertDoses(
    { units, threshold: threshold?.min, light, common: moderate, strong, heavy: heavy?.min },
    'dosewiki',
  );
}

function readDurations({ title, duration }: DoseWikiRecord, routeLabel: string): Durations {
  const stages = duration.find(({ route }) => route === routeLabel)?.stages;
  if (stages === undefined) {
    throw new Error(`dose.wiki has no ${routeLabel} durations of "${title}"`);
  }
  const { onset, come_up: comeup, peak, offset, total_duration: total } = stages;
  return convertDurations(
    { onset, comeup, peak, offset, total, afterglow: stages.after_effects },
    'dosewiki',
  );
}

/** Copies the selected figures. They replace a route's doses or its durations as a whole. */
export function applyDoseWikiFigures(
  table: SubstanceTable,
  records: readonly DoseWikiRecord[],
  selections: readonly FigureSelection[],
): void {
  for (const { name, route, sourceRoute = route, take } of selections) {
    const record = records.find(({ title }) => foldText(title) === foldText(name));
    if (!record?.expert_reviewed) {
      throw new Error(`dose.wiki has no reviewed record of "${name}"`);
    }
    setRouteFigures(getSubstance(table, name), route, {
      ...(take !== 'durations' && readDoses(record, sourceRoute)),
      ...(take !== 'doses' && readDurations(record, sourceRoute)),
    });
  }
}
