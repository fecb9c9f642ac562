import fc from 'fast-check';
import { buildExperience, buildSnapshot } from '../../../test/builders';
import { buildCount, buildEthanol } from '../../../test/ingestionBuilders';
import { listMeasures } from '../dose/defaultMeasure';
import { measureDoses } from '../dose/measures';
import { listRecords } from '../journal/datedRecords';
import { measureTally, tallyDoses } from './doseTally';

const ALCOHOL = 'reference:alcohol';

const doseArbitrary = fc.constantFrom(
  buildEthanol(14),
  { ...buildEthanol(20), isEstimate: true },
  { ...buildCount(2, 'beer', 13), ...buildEthanol(26) },
  { ...buildCount(1, 'beer', 20), ...buildEthanol(20) },
  buildCount(3, 'beer'),
  buildCount(null, 'beer'),
  buildCount(1, 'shot'),
  { dose: 330, unit: 'mL' },
  { dose: 330, unit: 'g' },
  { dose: null },
);

function buildAlcoholJournal(doses) {
  const ingestions = doses.map((dose) => ({ substance: 'Alcohol', ...dose }));
  return buildSnapshot({ experiences: [buildExperience({ ingestions })] });
}

const journalArbitrary = fc.array(doseArbitrary, { minLength: 1 }).map(buildAlcoholJournal);

test('adds up the doses that have the same units', () => {
  const { ingestions } = buildAlcoholJournal([
    buildCount(2, 'beer', 13),
    buildCount(1, 'beer', 13),
  ]);
  expect(tallyDoses(ingestions)(ALCOHOL)).toMatchObject({
    sums: [{ dose: 39, customUnit: { count: 3 }, doseCount: 2 }],
    useDayCount: 1,
  });
});

test('a tally has the measures of its doses, in the same order', () => {
  fc.assert(
    fc.property(journalArbitrary, (journal) => {
      expect(listMeasures(tallyDoses(journal.ingestions)(ALCOHOL).sums, journal, 'US')).toEqual(
        listMeasures(listRecords(journal.ingestions), journal, 'US'),
      );
    }),
    { seed: 1 },
  );
});

test('a tally has the amount of its doses, in each measure', () => {
  fc.assert(
    fc.property(journalArbitrary, (journal) => {
      const records = listRecords(journal.ingestions);
      for (const measure of listMeasures(records, journal, 'US')) {
        expect(
          measureTally(tallyDoses(journal.ingestions)(ALCOHOL), measure, journal),
        ).toMatchObject(measureDoses(records, measure, journal));
      }
    }),
    { seed: 1 },
  );
});
