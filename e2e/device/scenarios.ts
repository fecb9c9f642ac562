import { buildCustomSubstance, buildExperience, buildMoodEntry } from '../../test/builders';
import encryptedBackup from '../../test/fixtures/backup/low-work-factor.json';
import { buildEthanol } from '../../test/ingestionBuilders';
import { buildPin, FIVE_PUFFS, SERTRALINE } from '../../test/pinBuilders';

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

const BIRTHDAY = buildExperience({
  title: 'Birthday',
  ingestions: [
    { substance: 'Alcohol', ...buildEthanol(14), time: '2027-01-08T20:10:00+01:00' },
    { substance: 'Alprazolam', dose: 1, time: '2027-01-08T21:00:00+01:00' },
  ],
});

/** The PDF's font lacks this script. */
const KAKKONTO = buildCustomSubstance({ name: '葛根湯' });

const PINS = [
  buildPin({ name: 'Morning', position: 0, doses: [SERTRALINE] }),
  buildPin({ name: 'Vape', position: 1, doses: [FIVE_PUFFS] }),
];

/** `journal` is stored before the app starts, and the file picker returns `fileText`. */
export const SCENARIOS = {
  freshInstall: {},
  relaunch: {},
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
  encryptedFile: { journal: {}, fileText: JSON.stringify(encryptedBackup) },
  unprintableName: {
    journal: {
      customSubstances: [KAKKONTO],
      experiences: [buildExperience({ ingestions: [{ substance: KAKKONTO }] })],
    },
  },
  twoPins: { journal: { pins: PINS } },
  runningCombination: { journal: { experiences: [BIRTHDAY] } },
  systemTimeZone: { journal: { experiences: [BIRTHDAY] }, hasSystemTimeZone: true },
};
