import Papa from 'papaparse';
import type { Experience } from '../../src/domain/schemas/experience';
import type { ClockService } from '../../src/services/services';
import { generateSizedJournal, type JournalSize } from './sizedJournal';

// These differ from the journal's seed, so that nearly every ingestion of a file is new to it.
const EXPORT_SEED = 12;
const SPREADSHEET_SEED = 13;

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
  const { experiences } = generateSizedJournal(size, clock, EXPORT_SEED);
  return JSON.stringify({
    experiences: experiences.map(toExportedExperience),
    substanceCompanions: [],
  });
}

/** Generates the CSV text of a hand-kept log with the ingestion count of `size`. */
export function generateSizedSpreadsheet(size: JournalSize, clock: ClockService): string {
  const { experiences } = generateSizedJournal(size, clock, SPREADSHEET_SEED);
  const rows = experiences
    .flatMap(({ ingestions }) => ingestions)
    .map(({ time, substanceName, dose, unit, route, note }) => ({
      Date: time.slice(0, 10),
      Time: time.slice(11, 16),
      Substance: substanceName,
      Dose: dose,
      Unit: unit,
      Route: route,
      Note: note,
    }));
  return Papa.unparse(rows);
}
