import {
  buildCustomSubstance,
  buildDailyLog,
  buildHistory,
  buildSnapshot,
  createTestId,
  getReferenceSubstance,
  NOW,
} from '../../../test/builders';
import { LOGGED_PILLS, PILL } from '../../../test/ingestionBuilders';
import { buildPin, FIVE_PUFFS, LEVOTHYROXINE, SERTRALINE } from '../../../test/pinBuilders';
import { applyChange } from '../journal/snapshot';
import { planDeletion } from '../substances/deleteSubstance';
import { listBasisChoices } from '../substances/mergeBases';
import { planMerge } from '../substances/mergeSubstance';
import { createPinIngestions } from './pins';
import { listRepeatedMedications } from './pinUse';

const TOBACCO = buildCustomSubstance({ name: 'Tobacco' });
const ZOPICLONE = { substance: 'Zopiclone', dose: 7.5 };

describe('createPinIngestions', () => {
  function createPills(customUnit) {
    const journal = buildSnapshot({
      substancePreferences: [{ id: 'reference:caffeine', color: 'red', customUnits: [customUnit] }],
    });
    return createPinIngestions(journal, buildPin({ doses: [LOGGED_PILLS] }), NOW, createTestId);
  }

  test('keeps the amount after the strength of its unit has changed', () => {
    expect(createPills({ ...PILL, amountPerUnit: 200 })).toMatchObject([LOGGED_PILLS]);
  });

  test('follows a rename of its unit', () => {
    const [ingestion] = createPills({ ...PILL, name: 'tablet', formerNames: ['pill'] });
    expect(ingestion.customUnit).toEqual({ name: 'tablet', amountPerUnit: 20, count: 1.5 });
  });

  test('names the pin only on a dose that another pin has too', () => {
    const pin = buildPin({ id: 'morning', doses: [SERTRALINE, LEVOTHYROXINE] });
    const journal = buildSnapshot({ pins: [pin, buildPin({ doses: [SERTRALINE] })] });
    const ingestions = createPinIngestions(journal, pin, NOW, createTestId);
    expect(ingestions.map(({ pinId }) => pinId)).toEqual(['morning', undefined]);
  });
});

describe('listRepeatedMedications', () => {
  function countRepeats(ingestion, now = NOW) {
    const history = buildHistory({ now, experiences: [buildDailyLog([ingestion])] });
    const pin = buildPin({ doses: [SERTRALINE, ZOPICLONE, FIVE_PUFFS] });
    return listRepeatedMedications(history, pin, Date.parse(now)).length;
  }

  test('lists another dose of the medication from this morning', () => {
    expect(countRepeats({ ...SERTRALINE, dose: 25, time: '2027-01-08T07:30:00+01:00' })).toBe(1);
  });

  test('lists a dose from 23:50 at 00:10', () => {
    const ingestion = { ...SERTRALINE, time: '2027-01-07T23:50:00+01:00' };
    expect(countRepeats(ingestion, '2027-01-08T00:10:00+01:00')).toBe(1);
  });

  test('omits a dose from 23:50 at 07:30', () => {
    const ingestion = { ...SERTRALINE, time: '2027-01-07T23:50:00+01:00' };
    expect(countRepeats(ingestion, '2027-01-08T07:30:00+01:00')).toBe(0);
  });

  test('lists an occasional substance of the set', () => {
    expect(countRepeats(ZOPICLONE)).toBe(1);
  });

  test('omits an everyday substance', () => {
    expect(countRepeats(FIVE_PUFFS)).toBe(0);
  });
});

describe('a pinned custom substance', () => {
  const merge = { source: TOBACCO, target: getReferenceSubstance('Nicotine') };

  function buildPinnedJournal(...otherDoses) {
    const pin = buildPin({ doses: [{ substance: TOBACCO, dose: 1, unit: 'g' }, ...otherDoses] });
    return buildSnapshot({ customSubstances: [TOBACCO], pins: [pin] });
  }

  test('makes a merge ask what its unit measures', () => {
    expect(listBasisChoices(buildPinnedJournal(), merge)).toMatchObject([{ unit: 'g' }]);
  });

  test('follows a merge, and still measures the material', () => {
    const journal = buildPinnedJournal();
    const change = planMerge(journal, { ...merge, doseBases: { g: 'Tobacco' } });
    expect(applyChange(journal, change).pins[0].doses).toMatchObject([
      { substanceRef: { id: 'nicotine' }, dose: 1, unit: 'g', doseBasis: 'Tobacco' },
    ]);
  });

  test('is deleted with its pin', () => {
    const journal = buildPinnedJournal();
    expect(applyChange(journal, planDeletion(journal, TOBACCO)).pins).toEqual([]);
  });

  test('leaves the rest of a set when it is deleted', () => {
    const journal = buildPinnedJournal(SERTRALINE);
    const [pin] = applyChange(journal, planDeletion(journal, TOBACCO)).pins;
    expect(pin.doses).toMatchObject([{ substanceName: 'Sertraline' }]);
  });
});
