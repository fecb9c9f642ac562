import {
  buildDailyLog,
  buildExperience,
  buildFormatter,
  buildSnapshot,
} from '../../../../test/builders';
import { buildCount } from '../../../../test/ingestionBuilders';
import { describeDoses, listDoseGroups } from './doseGroups';

function listGroupedDoses(experiences) {
  const groups = listDoseGroups(buildSnapshot({ experiences }).ingestions, 'reference:caffeine');
  return groups.map((group) => group.map(({ record }) => record.dose));
}

function buildDose(dose, dayAndTime) {
  return { dose, time: `2027-01-${dayAndTime}:00+01:00` };
}

test('a group has only the doses of the substance', () => {
  const ingestions = [{ dose: 80 }, { substance: 'Alcohol', dose: 14 }];
  expect(listGroupedDoses([buildExperience({ ingestions })])).toEqual([[80]]);
});

test('an experience has a group for each of its days', () => {
  const ingestions = [buildDose(80, '06T08:00'), buildDose(60, '07T08:00')];
  expect(listGroupedDoses([buildExperience({ ingestions })])).toEqual([[60], [80]]);
});

test('the log of a day is one group, apart from an experience on that day', () => {
  const experiences = [
    buildDailyLog([buildDose(80, '07T08:00')]),
    buildExperience({ ingestions: [buildDose(200, '07T12:00')] }),
    buildDailyLog([buildDose(60, '07T15:00')]),
  ];
  expect(listGroupedDoses(experiences)).toEqual([[60, 80], [200]]);
});

test.each([
  ['one dose', [{}], null],
  ['one counted dose', [buildCount(2, 'cup', 95)], '2 cups (190 mg)'],
  ['different doses', [buildDose(80, '07T08:00'), buildDose(60, '07T15:00')], '80 mg + 60 mg'],
  ['equal doses', [{}, {}], '2 doses'],
  ['more than three doses', [{ dose: 80 }, {}, {}, {}], '4 doses'],
])('describes %s', (_, ingestions, expectedText) => {
  const journal = buildSnapshot({ experiences: [buildExperience({ ingestions })] });
  expect(describeDoses(journal.ingestions, journal, buildFormatter())).toBe(expectedText);
});
