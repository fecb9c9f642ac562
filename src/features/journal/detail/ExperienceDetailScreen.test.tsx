import { screen } from '@testing-library/react-native';
import { buildCustomSubstance, buildExperience, buildTimedNote } from '../../../../test/builders';
import { advanceTime, renderApp } from '../../../../test/renderApp';
import { readStoredExperiences } from '../../../../test/storeServices';
import { enterText, pressButton, pressControl } from '../../../../test/userActions';
import { MINUTE_MS } from '../../../domain/time/durations';

const MDMA = { substance: 'MDMA', dose: 70, time: '2027-01-08T20:42:00+01:00' };

async function openDetail({ customSubstances = [], ...overrides } = {}, rowName = /^Evening/) {
  const experiences = [buildExperience({ ingestions: [MDMA], ...overrides })];
  const services = await renderApp({ experiences, customSubstances });
  await pressButton(rowName);
  return services;
}

describe('experience', () => {
  test('shows the end as a range, with the day where it differs', async () => {
    await openDetail();
    expect(screen.getByText('Typically ends 11:57 PM – Sat 2:42 AM')).toBeVisible();
  });

  test('shows no end for an ingestion that has ended', async () => {
    await openDetail({ ingestions: [{ ...MDMA, time: '2027-01-08T08:00:00+01:00' }] });
    expect(screen.queryByText(/^Typically ends/)).toBeNull();
  });

  test('a split that leaves no experience returns to the journal’s logs', async () => {
    await openDetail(
      { title: '', ingestions: [{ time: '2027-01-07T08:00:00+01:00' }] },
      /^Caffeine, Jan 7/,
    );
    await pressButton('More actions');
    await pressButton('Split by day');
    await pressButton('Split');
    expect(await screen.findByRole('button', { name: /^Daily log, Thursday/ })).toBeOnTheScreen();
  });

  test('moves to the next phase as time passes', async () => {
    const services = await openDetail();
    await advanceTime(services, MINUTE_MS);
    expect(screen.getByLabelText(/^Peak, Typically ends/)).toBeVisible();
  });

  test('shows the total of a repeated substance', async () => {
    await openDetail({ ingestions: [MDMA, MDMA, MDMA] });
    expect(screen.getByLabelText('MDMA total, 210 mg, 3 doses, Heavy')).toBeVisible();
  });

  test('lists a single dose among the totals', async () => {
    await openDetail({ ingestions: [MDMA, MDMA, { substance: 'Caffeine', dose: 95 }] });
    expect(screen.getByLabelText(/^Caffeine total, 95 mg/)).toBeVisible();
  });

  test('names a dangerous combination in a banner', async () => {
    await openDetail({ ingestions: [{ substance: 'Alcohol' }, { substance: 'GHB' }] });
    expect(screen.getByText('Dangerous: Alcohol + GHB')).toBeVisible();
  });

  test('draws felt intensity for a substance without a timeline', async () => {
    const substance = buildCustomSubstance();
    await openDetail({
      ingestions: [{ substance }],
      timedNotes: [buildTimedNote({ intensity: 2 })],
      customSubstances: [substance],
    });
    expect(screen.getByRole('img', { name: /Felt intensity: 2/ })).toBeVisible();
  });

  test('steps from the latest zoomed effects to earlier ones', async () => {
    const nitrous = { substance: 'Nitrous', route: 'inhaled' };
    await openDetail({ ingestions: [{ ...nitrous, time: '2027-01-06T20:00:00+01:00' }, nitrous] });
    await pressButton('Zoom in on short effects');
    await pressButton('Earlier effects');
    expect(screen.getByText('Jan 6')).toBeVisible();
  });

  test('opens the reference from a substance', async () => {
    await openDetail();
    await pressControl('link', 'MDMA, 8:42 PM, Oral');
    expect(await screen.findByRole('heading', { name: 'MDMA' })).toBeVisible();
  });

  test('stores a favorite', async () => {
    const services = await openDetail();
    await pressButton('Add to favorites');
    expect((await readStoredExperiences(services))[0].isFavorite).toBe(true);
  });

  test('returns to the journal after a confirmed deletion', async () => {
    await openDetail();
    await pressButton('Delete experience');
    await pressButton('Delete');
    expect(await screen.findByText('No experiences yet')).toBeVisible();
  });

  test('keeps the experience when the deletion is canceled', async () => {
    const services = await openDetail();
    await pressButton('Delete experience');
    await pressButton('Cancel');
    expect(await readStoredExperiences(services)).toHaveLength(1);
  });

  test('opens the helper summary in one tap', async () => {
    await openDetail();
    await pressButton('Show to a helper');
    expect(await screen.findByText('70 mg, swallowed')).toBeVisible();
  });

  test('offers no helper summary once the experience has ended', async () => {
    await openDetail({ ingestions: [{ ...MDMA, time: '2027-01-08T08:00:00+01:00' }] });
    expect(screen.queryByRole('button', { name: 'Show to a helper' })).toBeNull();
  });
});

describe('timed notes', () => {
  test('stores a new note with its intensity', async () => {
    const services = await openDetail();
    await pressButton('Add note');
    await enterText('Note', 'Warm.');
    await pressControl('radio', '3, Moderate');
    await pressButton('Save note');
    expect((await readStoredExperiences(services))[0].timedNotes).toMatchObject([
      { text: 'Warm.', intensity: 3, time: '2027-01-08T21:41:00+01:00' },
    ]);
  });

  test('changes only the edited field of a note', async () => {
    const note = buildTimedNote({ time: '2027-01-08T21:05:00+01:00', intensity: 2 });
    const services = await openDetail({ timedNotes: [note] });
    await pressButton(/^Note at 9:05 PM/);
    await enterText('Note', 'Restless.');
    await pressButton('Save note');
    expect((await readStoredExperiences(services))[0].timedNotes).toEqual([
      { ...note, text: 'Restless.' },
    ]);
  });

  test('deletes a note after confirmation', async () => {
    const services = await openDetail({ timedNotes: [buildTimedNote()] });
    await pressButton(/^Note at/);
    await pressButton('Delete note');
    await pressButton('Delete');
    expect((await readStoredExperiences(services))[0].timedNotes).toEqual([]);
  });

  test('asks before discarding an unsaved note', async () => {
    await openDetail();
    await pressButton('Add note');
    await enterText('Note', 'Warm.');
    await pressButton('Cancel');
    expect(await screen.findByText('Discard changes?')).toBeVisible();
  });
});
