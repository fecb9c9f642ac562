import { buildFormatter, buildSnapshot } from '../../test/builders';
import { buildCount } from '../../test/ingestionBuilders';
import { buildPin, FIVE_PUFFS, LEVOTHYROXINE, SERTRALINE } from '../../test/pinBuilders';
import { describePin } from './pinLabels';

test.each([
  ['~95 mg', [{ dose: 95, isEstimate: true }]],
  ['5 puffs', [FIVE_PUFFS]],
  ['1 tablet (50 mg)', [buildCount(1, 'tablet', 50)]],
  ['Unknown dose', [{ dose: null }]],
  ['2 medicines', [SERTRALINE, LEVOTHYROXINE]],
  ['2 entries', [SERTRALINE, FIVE_PUFFS]],
])('describes a pin as "%s"', (expectedText, doses) => {
  expect(describePin(buildSnapshot(), buildPin({ doses }), buildFormatter())).toBe(expectedText);
});
