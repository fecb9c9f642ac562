import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { failWrites } from '../../../dev/services/fakeStorage';
import { buildDailyLog, buildExperience } from '../../../test/builders';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { readIngestionField } from '../../../test/storeServices';
import { enterText, pressButton, pressControl } from '../../../test/userActions';
import { MINUTE_MS } from '../../domain/time/durations';

const ADD_LABEL = 'Add to daily log';
const COFFEE = { dose: 95, time: '2027-01-08T19:36:00+01:00' };
const LAST_WEEK = '2027-01-02T20:15:00+01:00';

async function openRepeat() {
  const services = await renderApp({ experiences: [buildDailyLog([COFFEE])] });
  await pressButton(/^Log Caffeine/);
  return services;
}

/** Opens the sheet for the stored ingestion of 100 mg among `ingestions`. */
async function openEdit(ingestions) {
  const experience = buildExperience({
    ingestions: ingestions.map((fields) => ({ time: LAST_WEEK, ...fields })),
  });
  const services = await renderApp({ experiences: [experience] });
  await pressButton(/^Evening/);
  await pressButton(/^Edit \w+, 100 mg/);
  return services;
}

describe('logging', () => {
  test('shows the dose ranges of a medication only from Heavy on', async () => {
    await renderApp({ experiences: [buildDailyLog([{ substance: 'Mirtazapine', dose: 15 }])] });
    await pressButton(/^Log Mirtazapine/);
    await enterText('Dose', '15');
    expect(screen.queryByRole('img', { name: /^Dose ranges/ })).toBeNull();
    await enterText('Dose', '250');
    expect(screen.getByRole('img', { name: /^Dose ranges.*This dose: Heavy/ })).toBeOnTheScreen();
  });

  test('saves once on a double tap', async () => {
    const services = await openRepeat();
    await enterText('Dose', '60');
    const button = screen.getByRole('button', { name: ADD_LABEL });
    await fireEvent.press(button);
    await fireEvent.press(button);
    expect(await readIngestionField(services, 'dose')).toEqual([[95, 60]]);
  });

  test('saves to a new experience on request', async () => {
    const services = await openRepeat();
    await enterText('Dose', '60');
    await pressButton('Save to, Daily log');
    await pressControl('radio', 'New experience');
    await pressButton('Save as new experience');
    expect(await readIngestionField(services, 'dose')).toEqual([[60], [95]]);
  });

  test('removes a new experience on Undo', async () => {
    const services = await renderApp({
      experiences: [buildExperience({ ingestions: [{ time: LAST_WEEK }] })],
    });
    await pressButton(/^Log Caffeine/);
    await pressButton(ADD_LABEL);
    await pressButton('Undo');
    expect(await readIngestionField(services, 'time')).toEqual([[LAST_WEEK]]);
  });

  test('dismisses the toast when it is tapped', async () => {
    await openRepeat();
    await pressButton(ADD_LABEL);
    await userEvent.press(await screen.findByText('Caffeine logged without an amount'));
    expect(screen.queryByText('Caffeine logged without an amount')).toBeNull();
  });

  test('dismisses the toast when the next sheet opens', async () => {
    await openRepeat();
    await pressButton(ADD_LABEL);
    await screen.findByText('Caffeine logged without an amount');
    await pressButton(/^Log Caffeine/);
    expect(screen.queryByText('Caffeine logged without an amount')).toBeNull();
  });

  test('reports a failed save', async () => {
    const services = await openRepeat();
    services.storage.setInterceptor(failWrites);
    await pressButton(ADD_LABEL);
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
  });

  test('keeps the form for a retry after a failed save', async () => {
    const services = await openRepeat();
    await enterText('Dose', '60');
    services.storage.setInterceptor(failWrites);
    await pressButton(ADD_LABEL);
    services.storage.setInterceptor(null);
    await pressButton(ADD_LABEL);
    expect(await readIngestionField(services, 'dose')).toEqual([[95, 60]]);
  });

  test('clears a dose error when a history amount is selected', async () => {
    await openRepeat();
    await enterText('Dose', '0');
    await pressButton(ADD_LABEL);
    expect(screen.getByRole('alert')).toHaveTextContent('Dose must be greater than 0');

    await pressButton('95 mg');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('asks before Back discards a history amount', async () => {
    const services = await openRepeat();
    await pressButton('95 mg');
    await act(() => services.backButton.emitPress());
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('time', () => {
  async function openTimeField() {
    const services = await openRepeat();
    await pressButton('Time, Now');
    return services;
  }

  test('resolves "Now" when saving', async () => {
    const services = await openRepeat();
    await advanceTime(services, 2 * MINUTE_MS);
    await pressButton(ADD_LABEL);
    expect(await readIngestionField(services, 'time')).toEqual([
      [COFFEE.time, '2027-01-08T21:43:00+01:00'],
    ]);
  });

  test('stores the time of a shortcut', async () => {
    const services = await openTimeField();
    await pressControl('radio', '30 min ago');
    await pressButton(ADD_LABEL);
    expect(await readIngestionField(services, 'time')).toEqual([
      [COFFEE.time, '2027-01-08T21:11:00+01:00'],
    ]);
  });

  test('rejects a time more than 24 hours ahead', async () => {
    const services = await openTimeField();
    services.datePicker.queueDate('2027-01-09');
    services.datePicker.queueTime({ hour: 23, minute: 0 });
    await pressButton('Date, Today');
    await pressButton('Time, 9:41 PM');
    await pressButton(ADD_LABEL);
    expect(screen.getByRole('alert')).toHaveTextContent(/more than 24 hours in the future/);
  });
});

describe('editing', () => {
  test('saves a change to an ingestion whose substance is no longer in the reference', async () => {
    const services = await openEdit([
      { substanceRef: { kind: 'reference', id: 'retired' }, substanceName: 'Retired' },
    ]);
    await enterText('Dose', '1500');
    await pressButton('Save changes');
    expect(await readIngestionField(services, 'dose')).toEqual([[1500]]);
  });

  test('deletes one of several ingestions', async () => {
    const services = await openEdit([{ dose: 60 }, { dose: 100 }]);
    await pressButton('Delete ingestion');
    expect(await readIngestionField(services, 'dose')).toEqual([[60]]);
  });

  test('restores a deleted ingestion on Undo', async () => {
    const services = await openEdit([{ dose: 60 }, { dose: 100 }]);
    await pressButton('Delete ingestion');
    await pressButton('Undo');
    expect(await readIngestionField(services, 'dose')).toEqual([[60, 100]]);
  });

  test('keeps the last ingestion if deleting its experience is declined', async () => {
    const services = await openEdit([{ dose: 100 }]);
    await pressButton('Delete ingestion');
    await pressButton('Keep');
    expect(await readIngestionField(services, 'dose')).toEqual([[100]]);
  });

  test('deletes the experience with its last ingestion once confirmed', async () => {
    const services = await openEdit([{ dose: 100 }]);
    await pressButton('Delete ingestion');
    await pressButton('Delete experience');
    expect(await readIngestionField(services, 'dose')).toEqual([]);
  });
});

describe('in the editor', () => {
  async function enterMdma(doseText) {
    await enterText('Search substances', 'MDMA');
    await pressButton(/^MDMA, /);
    await enterText('Dose', doseText);
  }

  async function enterSecondDose() {
    await renderApp();
    await pressButton('New experience');
    await pressButton('Add ingestion');
    await enterMdma('70');
    await pressButton('Add');
    await pressButton('Add ingestion');
    await enterMdma('30');
  }

  test('counts the unsaved ingestions of the draft', async () => {
    await enterSecondDose();
    expect(screen.getByText(/With this entry: 100 mg/)).toBeOnTheScreen();
  });

  test('counts an edited ingestion once', async () => {
    await enterSecondDose();
    await pressButton('Add');
    await pressButton(/^Edit MDMA, 30 mg/);
    await enterText('Dose', '40');
    expect(screen.getByText(/With this entry: 110 mg/)).toBeOnTheScreen();
  });
});
