import { buildSnapshot } from '../../../test/builders';
import { buildCount } from '../../../test/ingestionBuilders';
import { buildUses } from '../../../test/statisticsBuilders';
import { formatLimitMeasure } from '../../locale/goalLabels';
import { listLimitMeasures } from './limitMeasures';

test.each([
  ['reference:nicotine', ['puffs', 'mg', 'doses', 'days with use']],
  ['reference:alcohol', ['UK units', 'doses', 'days with use']],
  ['reference:cannabis', ['mg THC', 'g', 'doses', 'days with use']],
])('a British journal with only puffs of nicotine measures %s in %j', (key, expectedLabels) => {
  const journal = buildSnapshot({
    experiences: buildUses('Nicotine', ['2027-01-07'], buildCount(5, 'puff')),
  });
  expect(listLimitMeasures(journal, key, 'GB').map(formatLimitMeasure)).toEqual(expectedLabels);
});
