import { act, screen } from '@testing-library/react-native';
import { failWrites, suspendCalls } from '../../dev/services/fakeStorage';
import { DAY_MS } from '../../src/domain/time/durations';
import { buildExperience, buildMoodEntry, buildTimedNote } from '../builders';
import { advanceTime, renderApp, restartApp } from '../renderApp';
import { readIngestionField, readStoredExperiences, readStoredJournal } from '../storeServices';
import { enterText, openTab, pressButton, pressControl } from '../userActions';

const DRAFT_WRITE_TIMEOUT_MS = 1000;

const DINNER = buildExperience({
  title: 'Dinner',
  ingestions: [
    { dose: 60, time: '2027-01-08T19:00:00+01:00' },
    { dose: 95, time: '2027-01-08T20:00:00+01:00' },
  ],
  timedNotes: [buildTimedNote({ text: 'Calm.' })],
});
const JOURNAL = { experiences: [DINNER], moodEntries: [buildMoodEntry({ mood: 2 })] };

async function openEditor() {
  await pressButton(/^Dinner/);
  await pressButton('Edit experience');
}

describe('a form that stays open while another tab changes its record', () => {
  async function saveNotesFromCalendar() {
    await openTab('Calendar');
    await openEditor();
    await enterText('Notes', 'Quiet.');
    await pressButton('Save');
    await openTab('Journal');
  }

  async function openMoodInTwoTabs() {
    await openTab('Mood');
    await pressButton('Today');
    await openTab('Calendar');
    await pressButton(/^Low mood/);
  }

  test('keeps the notes that it did not change', async () => {
    const services = await renderApp(JOURNAL);
    await openEditor();
    await saveNotesFromCalendar();
    await pressButton('Save');
    expect(await readStoredExperiences(services)).toMatchObject([{ notes: 'Quiet.' }]);
  });

  test('asks before it overwrites the notes', async () => {
    await renderApp(JOURNAL);
    await openEditor();
    await saveNotesFromCalendar();
    await enterText('Notes', 'Loud.');
    await pressButton('Save');
    expect(await screen.findByText('Replace the other changes?')).toBeOnTheScreen();
  });

  test('keeps the mood note that it did not change', async () => {
    const services = await renderApp(JOURNAL);
    await openMoodInTwoTabs();
    await enterText('Note', 'Better by evening.');
    await pressButton('Save');
    await openTab('Mood');
    await pressControl('radio', 'Good');
    await pressButton('Save');
    expect((await readStoredJournal(services)).moodEntries).toMatchObject([
      { mood: 4, note: 'Better by evening.' },
    ]);
  });

  test('does not revive a deleted mood entry', async () => {
    const services = await renderApp(JOURNAL);
    await openMoodInTwoTabs();
    await pressButton('Delete entry');
    await pressButton('Delete');
    await openTab('Mood');
    await pressButton('Save');
    expect((await readStoredJournal(services)).moodEntries).toEqual([]);
  });
});

describe('Undo', () => {
  test('restores a row that was removed in the editor', async () => {
    const services = await renderApp(JOURNAL);
    await openEditor();
    await pressButton(/^Edit Caffeine, 60 mg/);
    await enterText('Dose', '70');
    await pressButton('Done');
    await pressButton(/^Remove Caffeine, .*7:00/);
    await pressButton('Undo');
    await pressButton('Save');
    expect(await readIngestionField(services, 'dose')).toEqual([[70, 95]]);
  });

  test('restores a deleted experience', async () => {
    const services = await renderApp(JOURNAL);
    await pressButton(/^Dinner/);
    await pressButton('Delete experience');
    await pressButton('Delete');
    await pressButton('Undo');
    expect(await readStoredExperiences(services)).toEqual([DINNER]);
  });
});

describe('a draft that is opened a day after the process was killed', () => {
  async function recoverDraft(services) {
    await advanceTime(services, DRAFT_WRITE_TIMEOUT_MS);
    services.clock.advanceTime(DAY_MS);
    await restartApp(services);
    await pressButton('Open draft');
  }

  test('keeps the dose, note and time of a quick entry', async () => {
    const services = await renderApp(JOURNAL);
    await pressButton(/^Log Caffeine/);
    await enterText('Dose', '40');
    await enterText('Note', 'Espresso.');
    await recoverDraft(services);
    await pressButton('Add to daily log');
    expect((await readStoredExperiences(services))[0].ingestions[0]).toMatchObject({
      dose: 40,
      note: 'Espresso.',
      time: '2027-01-08T21:41:00+01:00',
    });
  });

  test('keeps the edit of a stored ingestion', async () => {
    const services = await renderApp(JOURNAL);
    await pressButton(/^Dinner/);
    await pressButton(/^Edit Caffeine, 60 mg/);
    await enterText('Dose', '70');
    await recoverDraft(services);
    await pressButton('Save changes');
    expect(await readIngestionField(services, 'dose')).toEqual([[70, 95]]);
  });

  test('keeps both the editor and the sheet above it', async () => {
    const services = await renderApp(JOURNAL);
    await openEditor();
    await enterText('Notes', 'Quiet.');
    await pressButton(/^Edit Caffeine, 60 mg/);
    await enterText('Dose', '70');
    await recoverDraft(services);
    await pressButton('Done');
    await pressButton('Save');
    expect(await readStoredExperiences(services)).toMatchObject([
      { notes: 'Quiet.', ingestions: [{ dose: 70 }, { dose: 95 }] },
    ]);
  });

  test('keeps the text and time of a timed note', async () => {
    const services = await renderApp(JOURNAL);
    await pressButton(/^Dinner/);
    await pressButton('Add note');
    await enterText('Note', 'Alert.');
    await recoverDraft(services);
    await pressButton('Save note');
    expect((await readStoredExperiences(services))[0].timedNotes[1]).toMatchObject({
      text: 'Alert.',
      time: '2027-01-08T21:41:00+01:00',
    });
  });

  test('keeps the Calendar day on which it was started', async () => {
    const services = await renderApp(JOURNAL);
    await openTab('Calendar');
    await pressButton(/^Tuesday, January 5/);
    await pressButton('Add experience');
    await enterText('Title (optional)', 'Concert');
    await recoverDraft(services);
    await pressButton('Add ingestion');
    await enterText('Search substances', 'Caffeine');
    await pressButton(/^Caffeine, /);
    expect(await screen.findByRole('button', { name: /^Date, .*Jan 5/ })).toBeOnTheScreen();
  });
});

describe('Save', () => {
  test('ignores a second press after it has succeeded', async () => {
    const services = await renderApp(JOURNAL);
    await pressButton(/^Log Caffeine/);
    await enterText('Dose', '40');
    // A press that was dispatched before the sheet began to close still reaches its handler.
    const { onClick } = screen.getByRole('button', { name: 'Add to daily log' }).props;
    await pressButton('Add to daily log');
    await act(() => onClick({ nativeEvent: {} }));
    await advanceTime(services, 200);
    expect(await readIngestionField(services, 'dose')).toEqual([[40], [60, 95]]);
    expect(screen.queryByText(/already saved/)).toBeNull();
  });

  test('leaves no draft if the process stops right after its commit', async () => {
    const services = await renderApp(JOURNAL);
    await openEditor();
    await enterText('Notes', 'Quiet.');
    await advanceTime(services, DRAFT_WRITE_TIMEOUT_MS);
    const { setMany, setInterceptor } = services.storage;
    jest.spyOn(services.storage, 'setMany').mockImplementation(async (entries) => {
      await setMany(entries);
      if (`experiences:${DINNER.id}` in entries) {
        setInterceptor(suspendCalls);
      }
    });
    await pressButton('Save');
    setInterceptor(null);
    await restartApp(services);
    await screen.findByText('Dinner');
    expect(screen.queryByText('Unsaved experience')).toBeNull();
  });

  test('clears the message of an earlier failure', async () => {
    const { storage } = await renderApp(JOURNAL);
    await openEditor();
    storage.setInterceptor(failWrites);
    await pressControl('radio', '4 of 5');
    await pressButton('Save');
    await screen.findByText('Couldn’t save');
    storage.setInterceptor(null);
    await pressButton('Save');
    await screen.findByText('Experience saved');
    expect(screen.queryByText(/^Couldn’t save/)).toBeNull();
  });
});

describe('a programming error in a save', () => {
  const ERROR = new TypeError('Injected programming error');

  async function saveWithError() {
    const errorLog = { recordError: jest.fn() };
    const { clock } = await renderApp(JOURNAL, { errorLog });
    await openEditor();
    jest.spyOn(clock, 'getNowMs').mockImplementationOnce(() => {
      throw ERROR;
    });
    await pressButton('Save');
    return errorLog;
  }

  test('is not blamed on storage', async () => {
    await saveWithError();
    expect(await screen.findByRole('alert')).toHaveTextContent(/^Something went wrong in the app/);
  });

  test('reaches the error log', async () => {
    const errorLog = await saveWithError();
    expect(errorLog.recordError).toHaveBeenCalledWith(ERROR);
  });
});
