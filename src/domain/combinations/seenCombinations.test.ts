import { buildIngestion } from '../../../test/builders';
import { buildDoseSnapshot } from '../../../test/combinationBuilders';
import { hasUnseenSeriousNotice, recordSeenCombinations } from './seenCombinations';

const SEEN_KEY = 'reference:lisinopril reference:lithium unsafe';
const LITHIUM = { substance: 'Lithium', daysAgo: 0.5 };
const EARLIER_LISINOPRIL = { substance: 'Lisinopril', daysAgo: 1 };
const lisinopril = [buildIngestion({ substance: 'Lisinopril' })];

describe('recordSeenCombinations', () => {
  test('records a serious pair of two medications', () => {
    const { settings } = recordSeenCombinations(buildDoseSnapshot([LITHIUM]), lisinopril);
    expect(settings.seenCombinations).toEqual([SEEN_KEY]);
  });

  test('changes nothing for a pair that is recorded', () => {
    const journal = buildDoseSnapshot([LITHIUM], { settings: { seenCombinations: [SEEN_KEY] } });
    expect(recordSeenCombinations(journal, lisinopril)).toEqual({});
  });

  test('changes nothing for a pair with an occasional substance', () => {
    const journal = buildDoseSnapshot([{ substance: 'Tramadol' }]);
    const lithium = [buildIngestion({ substance: 'Lithium' })];
    expect(recordSeenCombinations(journal, lithium)).toEqual({});
  });
});

describe('hasUnseenSeriousNotice', () => {
  function checkLisinopril(doses, seenKey, journal = {}) {
    const settings = { seenCombinations: [seenKey] };
    return hasUnseenSeriousNotice(buildDoseSnapshot(doses, { ...journal, settings }), lisinopril);
  }

  test('is false for a seen pair of regular medicines', () => {
    expect(checkLisinopril([LITHIUM, EARLIER_LISINOPRIL], SEEN_KEY)).toBe(false);
  });

  test('is true for a pair that was seen with another severity', () => {
    const seenKey = 'reference:lisinopril reference:lithium dangerous';
    expect(checkLisinopril([LITHIUM, EARLIER_LISINOPRIL], seenKey)).toBe(true);
  });

  test('is true again after a break of 15 days', () => {
    expect(checkLisinopril([LITHIUM, { substance: 'Lisinopril', daysAgo: 15 }], SEEN_KEY)).toBe(
      true,
    );
  });

  test('is true again once the other substance is not a medication', () => {
    const substancePreferences = [
      { id: 'reference:lithium', color: 'blue', customUnits: [], usageType: 'occasional' },
    ];
    expect(checkLisinopril([LITHIUM, EARLIER_LISINOPRIL], SEEN_KEY, { substancePreferences })).toBe(
      true,
    );
  });

  test('is true for a serious pair within a set', () => {
    const ingestions = [...lisinopril, buildIngestion({ substance: 'Lithium' })];
    expect(hasUnseenSeriousNotice(buildDoseSnapshot([]), ingestions)).toBe(true);
  });

  test('is false for an uncertain pair', () => {
    const caffeine = [buildIngestion({ substance: 'Caffeine' })];
    expect(hasUnseenSeriousNotice(buildDoseSnapshot([LITHIUM]), caffeine)).toBe(false);
  });
});
