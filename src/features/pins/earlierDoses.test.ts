import { buildDailyLog, buildHistory } from '../../../test/builders';
import { listEarlierDoses } from './earlierDoses';

test('offers the two latest distinct doses of a substance for pinning', () => {
  const ingestions = [40, 60, 95, 95].map((dose, index) => ({
    dose,
    time: `2027-01-08T0${index}:00:00+01:00`,
  }));
  const history = buildHistory({ experiences: [buildDailyLog(ingestions)] });
  expect(listEarlierDoses(history).map(({ dose }) => dose)).toEqual([95, 60]);
});
