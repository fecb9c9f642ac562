import { buildCustomSubstance, buildExperience, buildTimedNote } from '../../test/builders';

/** Returns an instant of January 2027, by default on the preview's current day. */
export function toInstant(clockTime, day = '08') {
  return `2027-01-${day}T${clockTime}:00+01:00`;
}

/** Besides `customSubstances`, takes the arguments of `buildExperience`. */
export async function openDetail(app, { customSubstances = [], ...overrides }) {
  const experience = buildExperience(overrides);
  await app.openJournal({ experiences: [experience], customSubstances });
  await app.getText(experience.title).click();
  await app.getControl('button', 'Add note').waitFor();
}

export function getChart(app) {
  return app.getControl('img', /^Timeline chart/);
}

export function buildRepeats(ingestion, clockTimes, day) {
  return clockTimes.map((clockTime) => ({ ...ingestion, time: toInstant(clockTime, day) }));
}

export const NITROUS = { substance: 'Nitrous', route: 'inhaled', dose: 8, unit: 'g' };
const ALCOHOL = { substance: 'Alcohol', dose: 14, unit: 'g', doseBasis: 'ethanol' };
export const NICOTINE = { substance: 'Nicotine', route: 'smoked', dose: 1 };

export const PATCH = {
  substance: 'Fentanyl',
  route: 'transdermal',
  dose: 25,
  unit: 'µg',
  time: toInstant('09:00', '07'),
};

export const DINNER = {
  title: 'Dinner at home',
  notes: 'Coffee after a long day, then wine with dinner.',
  rating: 4,
  ingestions: [
    { substance: 'Caffeine', dose: 95, isEstimate: true, time: toInstant('19:36') },
    {
      ...ALCOHOL,
      customUnit: { name: 'glass', amountPerUnit: 14, count: 1 },
      time: toInstant('20:42'),
    },
  ],
  timedNotes: [
    buildTimedNote({ time: toInstant('21:05'), text: 'Relaxed, talkative. Switching to water.' }),
  ],
};

export const PARTY = {
  title: 'Birthday',
  ingestions: [
    ...buildRepeats(ALCOHOL, ['17:00', '17:50', '18:45', '20:10']),
    ...buildRepeats({ substance: 'MDMA', dose: 70 }, ['18:30', '20:45']),
    ...buildRepeats(NICOTINE, ['17:20', '19:00', '20:20', '21:30']),
    ...buildRepeats({ substance: 'Cannabis', route: 'smoked', dose: null }, ['19:40', '21:15']),
  ],
  timedNotes: [
    buildTimedNote({ time: toInstant('18:00'), text: '', intensity: 1 }),
    buildTimedNote({ time: toInstant('19:30'), text: 'Warm.', intensity: 4 }),
    buildTimedNote({ time: toInstant('21:00'), text: 'Sitting outside.', intensity: 3 }),
  ],
};

export const CHAMOMILE = buildCustomSubstance();
