import { PILL } from '../../../test/ingestionBuilders';
import { addFormerNames, findCustomUnit } from './customUnits';

const TABLET = { ...PILL, name: 'tablet', formerNames: ['pill'] };

test('a second rename keeps both former names', () => {
  expect(addFormerNames({ ...PILL, name: 'capsule' }, TABLET).formerNames).toEqual([
    'pill',
    'tablet',
  ]);
});

test('an edit of the strength adds no former name', () => {
  expect(addFormerNames({ ...PILL, amountPerUnit: 25 }, PILL).formerNames).toBeUndefined();
});

test('a current name takes precedence over a former one', () => {
  const newPill = { ...PILL, id: 'new' };
  expect(findCustomUnit([TABLET, newPill], 'pill')).toBe(newPill);
});
