import type { Experience } from '../../src/domain/schemas/experience';
import type { ClockService } from '../../src/services/services';
import { generateSizedJournal, type JournalSize } from './sizedJournal';

/** Differs from the journal's seed, so that nearly every exported ingestion is new to it. */
const SEED = 12;

function toExportedExperience(experience: Experience): object {
  return {
    title: experience.title,
    text: experience.notes,
    isFavorite: experience.isFavorite,
    creationDate: Date.parse(experience.createdAt),
    sortDate: Date.parse(experience.createdAt),
    ingestions: experience.ingestions.map((ingestion) => ({
      substanceName: ingestion.substanceName,
      administrationRoute: ingestion.route.toUpperCase(),
      dose: ingestion.dose,
      units: ingestion.unit,
      isDoseAnEstimate: ingestion.isEstimate,
      time: Date.parse(ingestion.time),
      creationDate: Date.parse(ingestion.time),
      notes: ingestion.note,
    })),
    timedNotes: experience.timedNotes.map(({ time, text }) => ({
      time: Date.parse(time),
      note: text,
    })),
  };
}

/** Generates the text of a PsychonautWiki Journal export with the experience counts of `size`. */
export function generateSizedExport(size: JournalSize, clock: ClockService): string {
  const { experiences } = generateSizedJournal(size, clock, SEED);
  return JSON.stringify({
    experiences: experiences.map(toExportedExperience),
    substanceCompanions: [],
  });
}
