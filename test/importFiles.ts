import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { planImport } from '../src/domain/import/planImport';
import { parseFile } from '../src/formats/parseFile';
import { createImportPreview } from '../src/state/importActions';
import { buildSnapshot, createTestId, NOW } from './builders';

export function readImportFixture(name) {
  return new Uint8Array(readFileSync(join(__dirname, 'fixtures', 'import', name)));
}

/** `content` is bytes, text or a JSON value. */
export function toFileBytes(content) {
  if (ArrayBuffer.isView(content)) {
    return content;
  }
  return strToU8(typeof content === 'string' ? content : JSON.stringify(content));
}

/** Returns `jsonBytes` as Daylio stores it inside a backup: base64 in lines of 76 characters. */
export function encodeDaylioPayload(jsonBytes) {
  const text = Buffer.from(jsonBytes).toString('base64').replace(/.{76}/g, '$&\r\n');
  return new Uint8Array(Buffer.from(text));
}

export function buildDaylioArchive(jsonBytes) {
  return zipSync({ 'backup.daylio': encodeDaylioPayload(jsonBytes) }, { mtime: NOW });
}

/** Parses and plans `content`, and returns the plan with its new records at the top level. */
export async function previewImport(
  content,
  {
    snapshot = buildSnapshot(),
    levelsByMoodLabel = new Map(),
    onProgress = () => {},
    passphrase,
  } = {},
) {
  const nowMs = Date.parse(NOW);
  const { timeZone } = snapshot;
  const imported = await parseFile(toFileBytes(content), {
    nowMs,
    timeZone,
    passphrase,
    onProgress,
  });
  const plan = await planImport(imported, snapshot, {
    nowMs,
    createId: createTestId,
    levelsByMoodLabel,
    onProgress,
  });
  const { savedRecords } = plan.change;
  const ingestions = savedRecords.experiences.flatMap((experience) => experience.ingestions);
  return { ...plan, ...savedRecords, ingestions };
}

/** Returns the preview that the import flow shows for `content`. */
export async function previewInStore(store, content, passphrase) {
  const { nowMs, journal } = store.getState();
  const options = { nowMs, timeZone: journal.timeZone, passphrase, onProgress: () => {} };
  const file = await parseFile(toFileBytes(content), options);
  return createImportPreview(store, { file, levelsByMoodLabel: new Map() }, options.onProgress);
}

/** Returns a PsychonautWiki Journal file. An ingestion defaults to 100 mg of oral caffeine. */
export function buildJournalFile(experiences, customUnits = []) {
  return {
    substanceCompanions: [],
    customUnits,
    experiences: experiences.map(({ ingestions = [{}], ...experience }) => ({
      ...experience,
      ingestions: ingestions.map((ingestion) => ({
        substanceName: 'Caffeine',
        time: Date.parse('2026-06-01T20:00:00+02:00'),
        administrationRoute: 'ORAL',
        dose: 100,
        units: 'mg',
        ...ingestion,
      })),
    })),
  };
}
