import { truncateText } from '../../lib/text/transformText';
import { inferDoseBasis } from '../dose/doseBasis';
import { MAX_SUBSTANCE_NAME_LENGTH } from '../schemas/customSubstance';
import { MAX_TITLE_LENGTH, type Experience } from '../schemas/experience';
import type { Ingestion } from '../schemas/ingestion';
import type { TimedNote } from '../schemas/timedNote';
import type { Substance } from '../substances/substance';
import { toIsoInstant } from '../time/localTime';
import type { ImportedExperience, ImportedIngestion, ImportedTimedNote } from './importedJournal';
import { appendWrittenName, joinParagraphs, truncateNote } from './importText';
import type { PlanContext } from './planContext';
import { addCount } from './reasons';

function resolveDoseBasis(
  { doseBasis, substanceName, unit }: ImportedIngestion,
  substance: Substance,
): string | undefined {
  return doseBasis === undefined
    ? inferDoseBasis(substanceName, unit, substance)
    : (doseBasis ?? undefined);
}

/**
 * Another name for the substance is kept twice: in the note for the user, and as `substanceName`
 * for the next import.
 */
function toStoredIngestion(
  ingestion: ImportedIngestion,
  id: string,
  context: PlanContext,
): Ingestion {
  const writtenName = ingestion.substanceName;
  const { substance, key, ref, hasSameName, defaultRoute } =
    context.substanceMatcher.resolveName(writtenName);
  context.namesByKey.set(key, writtenName);
  if (ingestion.isFloating) {
    context.floatingIds.add(id);
  }
  let { note } = ingestion;
  if (!hasSameName) {
    note = appendWrittenName(note, writtenName);
  } else if (writtenName.length > MAX_SUBSTANCE_NAME_LENGTH) {
    addCount(context.counts, 'shortenedName');
    note = joinParagraphs([writtenName, note]);
  }
  return {
    id,
    substanceRef: ref,
    substanceName: hasSameName
      ? substance.name
      : truncateText(writtenName, MAX_SUBSTANCE_NAME_LENGTH),
    route: ingestion.route ?? defaultRoute,
    dose: ingestion.dose,
    unit: ingestion.unit,
    doseBasis: resolveDoseBasis(ingestion, substance),
    customUnit: ingestion.customUnit,
    isEstimate: ingestion.isEstimate,
    time: toIsoInstant(ingestion.timeMs, ingestion.timeZone ?? context.timeZone),
    note: truncateNote(note, context.counts),
  };
}

function toStoredTimedNote(
  timedNote: ImportedTimedNote,
  id: string,
  context: PlanContext,
): TimedNote {
  return {
    id,
    time: toIsoInstant(timedNote.timeMs, timedNote.timeZone ?? context.timeZone),
    text: truncateNote(timedNote.text, context.counts),
    intensity: timedNote.intensity,
  };
}

function sortByTime<Item extends { timeMs: number }>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => first.timeMs - second.timeMs);
}

/**
 * Returns the stored form of `experience`, with its text cut to the schema's limits. Its entries'
 * IDs extend its own new one, because a UUID for each would take a tenth of an import's time.
 */
export function toStoredExperience(
  experience: ImportedExperience,
  context: PlanContext,
): Experience {
  const id = context.createId();
  let { notes } = experience;
  if (experience.title.length > MAX_TITLE_LENGTH) {
    addCount(context.counts, 'shortenedTitle');
    notes = joinParagraphs([experience.title, notes]);
  }
  return {
    id,
    kind: experience.isDailyLog ? 'dailyLog' : undefined,
    title: truncateText(experience.title, MAX_TITLE_LENGTH),
    notes: truncateNote(notes, context.counts),
    rating: null,
    isFavorite: experience.isFavorite,
    createdAt: context.importedAt,
    updatedAt: context.importedAt,
    importedFrom: context.source,
    ingestions: sortByTime(experience.ingestions).map((item, index) =>
      toStoredIngestion(item, `${id}-${index}`, context),
    ),
    timedNotes: sortByTime(experience.timedNotes).map((item, index) =>
      toStoredTimedNote(item, `${id}-note-${index}`, context),
    ),
  };
}
