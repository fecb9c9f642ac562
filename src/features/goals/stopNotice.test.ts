import { buildCustomSubstance, buildSnapshot } from '../../../test/builders';
import { findStopNotice } from './stopNotice';

const journal = buildSnapshot({
  customSubstances: [
    buildCustomSubstance({ id: 'bars', name: 'Bars', group: 'benzodiazepine' }),
    buildCustomSubstance({ id: 'tablet', name: 'Heart tablet' }),
  ],
  substancePreferences: [
    { id: 'custom:tablet', color: 'red', customUnits: [], usageType: 'medication' },
  ],
});

test.each([
  'reference:alcohol',
  'reference:diazepam',
  'reference:etizolam',
  'reference:ghb',
  'reference:gbl',
  'custom:bars',
])('warns about stopping %s', (substanceKey) => {
  expect(findStopNotice(journal, substanceKey)).toBe(
    'Stopping suddenly after regular use can be dangerous. Talk to a healthcare professional.',
  );
});

test.each(['reference:sertraline', 'reference:methylphenidate', 'custom:tablet'])(
  'warns about stopping the medicine %s',
  (substanceKey) => {
    expect(findStopNotice(journal, substanceKey)).toMatch(
      /^Stopping a prescribed medicine suddenly/,
    );
  },
);

test.each(['reference:nicotine', 'reference:caffeine', 'reference:cannabis'])(
  'says nothing about stopping %s',
  (substanceKey) => {
    expect(findStopNotice(journal, substanceKey)).toBeNull();
  },
);
