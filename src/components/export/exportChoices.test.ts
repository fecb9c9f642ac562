import { getExportRange, moveRangeEnd } from './exportChoices';

const RANGE = { startDate: '2026-03-01', endDate: '2026-03-31' };

test('all time includes a record of tomorrow', () => {
  const dateSpan = { startDate: '2026-03-14', endDate: '2027-01-09' };
  expect(getExportRange('all', dateSpan, '2027-01-08')).toEqual({
    startDate: '2026-03-14',
    endDate: '2027-01-09',
  });
});

test('moving one end of a range keeps the other', () => {
  expect(moveRangeEnd(RANGE, 'startDate', '2026-03-10').endDate).toBe('2026-03-31');
});

test('moving the start past the end moves the end too', () => {
  expect(moveRangeEnd(RANGE, 'startDate', '2026-04-02').endDate).toBe('2026-04-02');
});
