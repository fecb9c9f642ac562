import { truncateText } from '../../lib/text/transformText';
import { inferIngredient } from '../dose/doseBasis';
import { MAX_SUBSTANCE_NAME_LENGTH } from '../schemas/customSubstance';
import { MAX_TITLE_LENGTH, type Experience } from '../schemas/experience';
import type { Ingestion } from '../schemas/ingestion';
import type { TimedNote } from '../schemas/timedNote';
import type { Substance } from '../substances/substance';
import { toIsoInstant } from '../time/localTime';
import type { ImportedExperience, ImportedIngestion, ImportedTimedNote } from './importedJournal';
import { joinParagraphs, truncateNote } from './importText';
import type { PlanContext } from './planContext';
import { addCount } from './reasons';
import type { ResolvedSubstance } from './substanceMatcher';

export function matchSubstance(
  ingestion: ImportedIngestion,
  context: PlanContext,
): ResolvedSubstance {
  const name = truncateText(ingestion.substanceName, MAX_SUBSTANCE_NAME_LENGTH);
  return context.substanceMatcher.matchName(name, ingestion.unit);
}

function resolveDoseBasis(
  { doseBasis, substanceName, unit }: ImportedIngestion,
  substance: Substance | undefined,
): string | undefined {
  return doseBasis === undefined
    ? inferIngredient(substanceName, unit, substance)
    : (doseBasis ?? undefined);
}

function toStoredIngestion(ingestion: ImportedIngestion, context: PlanContext): Ingestion {
  const substance = matchSubstance(ingestion, context);
  let { note } = ingestion;
  if (ingestion.substanceName.length > MAX_SUBSTANCE_NAME_LENGTH) {
    addCount(context.counts, 'shortenedName');
    note = joinParagraphs([ingestion.substanceName, note]);
  }
  return {
    id: context.createId(),
    substanceRef: substance.ref,
    substanceName: substance.name,
    route: ingestion.route,
    dose: ingestion.dose,
    unit: ingestion.unit,
    doseBasis: resolveDoseBasis(ingestion, context.snapshot.catalog.get(substance.key)),
    customUnit: ingestion.customUnit,
    isEstimate: ingestion.isEstimate,
    time: toIsoInstant(ingestion.timeMs, context.timeZone),
    note: truncateNote(note, context.counts),
  };
}

function toStoredTimedNote(timedNote: ImportedTimedNote, context: PlanContext): TimedNote {
  return {
    id: context.createId(),
    time: toIsoInstant(timedNote.timeMs, context.timeZone),
    text: truncateNote(timedNote.text, context.counts),
    intensity: timedNote.intensity,
  };
}

function sortByTime<Item extends { timeMs: number }>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => first.timeMs - second.timeMs);
}

/** Returns the stored form of `experience`, with its text cut to the schema's limits. */
export function toStoredExperience(
  experience: ImportedExperience,
  context: PlanContext,
): Experience {
  let { notes } = experience;
  if (experience.title.length > MAX_TITLE_LENGTH) {
    addCount(context.counts, 'shortenedTitle');
    notes = joinParagraphs([experience.title, notes]);
  }
  return {
    id: context.createId(),
    title: truncateText(experience.title, MAX_TITLE_LENGTH),
    notes: truncateNote(notes, context.counts),
    rating: null,
    isFavorite: experience.isFavorite,
    createdAt: context.importedAt,
    updatedAt: context.importedAt,
    importedFrom: context.source,
    ingestions: sortByTime(experience.ingestions).map((item) => toStoredIngestion(item, context)),
    timedNotes: sortByTime(experience.timedNotes).map((item) => toStoredTimedNote(item, context)),
  };
}
