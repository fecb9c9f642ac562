import { createEmptyDraft } from '../src/domain/journal/experienceDraft';
import { getJournalHistory } from '../src/domain/journal/history';
import { DEFAULT_SETTINGS, EMPTY_JOURNAL } from '../src/domain/journal/journal';
import { createSnapshot } from '../src/domain/journal/snapshot';
import { REFERENCE } from '../src/domain/substances/reference';
import { getSubstanceRef } from '../src/domain/substances/substance';
import { getToday } from '../src/domain/time/journalDate';
import { createFormatter } from '../src/locale/formatter';

/** A Friday evening. */
export const NOW = '2027-01-08T21:41:00+01:00';
export const NOW_MS = Date.parse(NOW);
export const TIME_ZONE = 'Europe/Berlin';

let idCount = 0;

export function createTestId() {
  idCount += 1;
  return `id-${idCount}`;
}

export function getReferenceSubstance(name) {
  const substance = REFERENCE.substances.find((candidate) => candidate.name === name);
  if (substance === undefined) {
    throw new Error(`No reference substance has the name "${name}"`);
  }
  return substance;
}

/** `substance` is a reference name or a custom substance record. */
export function buildIngestion({ substance = 'Caffeine', ...overrides } = {}) {
  const record = typeof substance === 'string' ? getReferenceSubstance(substance) : substance;
  return {
    id: createTestId(),
    substanceRef: getSubstanceRef(record),
    substanceName: record.name,
    route: 'oral',
    dose: 100,
    unit: 'mg',
    customUnit: null,
    isEstimate: false,
    time: NOW,
    note: '',
    ...overrides,
  };
}

export function buildTimedNote(overrides = {}) {
  return { id: createTestId(), time: NOW, text: 'Calm.', intensity: null, ...overrides };
}

/** `ingestions` holds the arguments of `buildIngestion`. */
export function buildExperience({ ingestions = [{}], ...overrides } = {}) {
  return {
    id: createTestId(),
    title: 'Evening',
    notes: '',
    rating: null,
    isFavorite: false,
    createdAt: NOW,
    updatedAt: NOW,
    importedFrom: null,
    ingestions: ingestions.map((ingestion) => buildIngestion(ingestion)),
    timedNotes: [],
    ...overrides,
  };
}

/** `ingestions` holds the arguments of `buildIngestion`. */
export function buildDailyLog(ingestions = [{}]) {
  return buildExperience({ kind: 'dailyLog', title: '', ingestions });
}

/** Returns the draft that creates `experience`. */
export function buildDraft({ id, title, notes, rating, ingestions } = buildExperience()) {
  return { ...createEmptyDraft(id), title, notes, rating, ingestions };
}

/** Returns the draft of a quick entry. `fields` holds the arguments of `buildIngestion`. */
export function buildIngestionDraft({ target = { mode: 'log' }, ...fields } = {}) {
  const { id, dose, unit, customUnit, time, ...values } = buildIngestion(fields);
  const amount = { text: String(dose), unit, customUnit };
  return {
    kind: 'ingestion',
    id,
    target,
    values: { ...values, amount, isUnitChosen: false, time: { kind: 'dateTime', time } },
  };
}

export function buildMoodEntry(overrides = {}) {
  return {
    id: createTestId(),
    date: '2027-01-08',
    mood: 3,
    tags: [],
    note: '',
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildCustomSubstance(overrides = {}) {
  return {
    id: createTestId(),
    name: 'Chamomile',
    defaultUnit: 'mg',
    group: null,
    totalDuration: null,
    createdAt: NOW,
    ...overrides,
  };
}

/** Returns a journal that has passed the age gate. */
export function buildJournal({ settings = {}, ...records } = {}) {
  return {
    ...EMPTY_JOURNAL,
    ...records,
    settings: { ...DEFAULT_SETTINGS, ageConfirmed: true, disclaimerAcceptedAt: NOW, ...settings },
  };
}

export function buildSnapshot(journal = {}) {
  return createSnapshot(buildJournal(journal));
}

/** Returns the journal as a phone in `timeZone` has it at `now`. */
export function buildHistory({ now = NOW, timeZone = TIME_ZONE, ...journal } = {}) {
  const snapshot = buildSnapshot(journal);
  const nowMs = Date.parse(now);
  const today = getToday({ nowMs, timeZone }, snapshot.settings.dayStartHour);
  return getJournalHistory(snapshot, nowMs, today);
}

export function buildFormatter(overrides = {}) {
  return createFormatter({
    timeZone: TIME_ZONE,
    countryCode: 'US',
    dayStartHour: 0,
    uses24HourClock: false,
    dateOrder: 'monthFirst',
    decimalSeparator: '.',
    groupingSeparator: ',',
    ...overrides,
  });
}
