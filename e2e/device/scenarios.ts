import { buildExperience, buildMoodEntry } from '../../test/builders';

const CAFFEINE = { substance: 'Caffeine', route: 'oral', dose: 100, unit: 'mg' };

/** Returns an experience of an import file, which is also an argument for `buildExperience`. */
function describeExperience(title, time) {
  return { title, ingestions: [{ ...CAFFEINE, time }] };
}

const FILM_NIGHT = describeExperience('Film night', '2027-01-05T23:00:00+01:00');
const CONCERT = describeExperience('Concert', '2026-12-19T21:30:00+01:00');

const JOURNAL = {
  experiences: [buildExperience(FILM_NIGHT)],
  moodEntries: [buildMoodEntry({ date: '2027-01-08', mood: 2 })],
};

/** `journal` is stored before the app starts, and the file picker returns `fileText`. */
export const SCENARIOS = {
  freshInstall: {},
  emptyJournal: { journal: {} },
  oneExperienceAndMood: { journal: JOURNAL },
  twoMonths: { journal: { experiences: [buildExperience(FILM_NIGHT), buildExperience(CONCERT)] } },
  fileWithDuplicate: {
    journal: JOURNAL,
    fileText: JSON.stringify({
      version: 1,
      experiences: [{ ...FILM_NIGHT, title: 'Duplicate' }, CONCERT],
    }),
  },
  malformedFile: { journal: JOURNAL, fileText: '{"version": 1, "experiences": [' },
  offline: { journal: JOURNAL, isOffline: true },
};
