import { buildExperience, buildHistory, buildMoodEntry } from '../../../../test/builders';
import { isBackupReminderDue } from './backupReminder';

const THIRTY_DAYS_AGO = '2026-12-09T20:00:00+01:00';

function isDue(settings, createdAt = THIRTY_DAYS_AGO, moodEntries = []) {
  const experiences = [buildExperience({ createdAt, updatedAt: createdAt })];
  return isBackupReminderDue(buildHistory({ experiences, moodEntries, settings }));
}

test('asks once an entry has gone 30 days without a backup', () => {
  expect(isDue({})).toBe(true);
});

test('does not ask after 29 days', () => {
  expect(isDue({}, '2026-12-10T00:00:00+01:00')).toBe(false);
});

test('counts a mood entry', () => {
  const moodEntries = [buildMoodEntry({ updatedAt: THIRTY_DAYS_AGO })];
  expect(isDue({}, '2027-01-01T20:00:00+01:00', moodEntries)).toBe(true);
});

test.each([
  ['asks about an entry saved after the backup', '2026-12-09T19:00:00+01:00', true],
  ['does not ask if an old backup has every entry', '2026-12-09T21:00:00+01:00', false],
])('%s', (_description, lastBackupAt, expected) => {
  expect(isDue({ lastBackupAt })).toBe(expected);
});

test.each([
  ['stays silent 29 days after a dismissal', 'backup 2026-12-10', false],
  ['asks again 30 days after a dismissal', 'backup 2026-12-09', true],
])('%s', (_description, promptId, expected) => {
  expect(isDue({ answeredPrompts: [promptId] })).toBe(expected);
});
