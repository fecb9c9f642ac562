import { screen, userEvent } from '@testing-library/react-native';
import { DAY_MS } from '../../src/domain/time/durations';
import { buildDailyLog, buildExperience } from '../builders';
import { buildEthanol } from '../ingestionBuilders';
import { buildPin, FIVE_PUFFS, LEVOTHYROXINE, SERTRALINE } from '../pinBuilders';
import { advanceTime, renderApp, restartApp } from '../renderApp';
import { readStoredIngestions, readStoredJournal } from '../storeServices';
import { enterText, pressButton, pressControl } from '../userActions';

const VAPE = buildPin({ name: 'Vape', doses: [FIVE_PUFFS] });
const MORNING = buildPin({ name: 'Morning', doses: [SERTRALINE, LEVOTHYROXINE] });
const MORNING_LOG = buildDailyLog([{ ...SERTRALINE, time: '2027-01-08T07:30:00+01:00' }]);

describe('a tap on a pin', () => {
  test('saves once on a double tap, and again a second later', async () => {
    const services = await renderApp({ pins: [VAPE], experiences: [MORNING_LOG] });
    const tile = await screen.findByRole('button', { name: /^Log Vape/ });
    await userEvent.press(tile);
    await userEvent.press(tile);
    await advanceTime(services, 1000);
    await userEvent.press(tile);
    expect(await screen.findByText('Twice today')).toBeVisible();
  });

  test('is reverted for a whole set by Undo', async () => {
    const services = await renderApp({ pins: [MORNING] });
    await pressButton(/^Log Morning/);
    await pressButton('Undo');
    expect(await readStoredIngestions(services)).toEqual([]);
  });

  test('saves nothing before a repeated medication is confirmed', async () => {
    const pins = [buildPin({ doses: [SERTRALINE] })];
    const services = await renderApp({ pins, experiences: [MORNING_LOG] });
    await pressButton(/^Log Sertraline/);
    await screen.findByText('Sertraline, 50 mg at 7:30 AM');
    expect(await readStoredIngestions(services)).toHaveLength(1);
  });

  test('offers only the rest of a partly logged set', async () => {
    const services = await renderApp({ pins: [MORNING], experiences: [MORNING_LOG] });
    await pressButton(/^Log Morning/);
    await pressButton('Log 1 entry');
    expect(await readStoredIngestions(services)).toMatchObject([{ dose: 50 }, { dose: 75 }]);
  });

  test('opens the sheet with its dose for a serious combination', async () => {
    await renderApp({
      pins: [buildPin({ name: 'Beer', doses: [{ substance: 'Alcohol', ...buildEthanol(14) }] })],
      experiences: [buildExperience({ ingestions: [{ substance: 'Alprazolam', dose: 1 }] })],
    });
    await pressButton(/^Log Beer/);
    await screen.findByText(/^Dangerous with Alprazolam/);
    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('14');
  });

  test('shows the serious notice of regular medicines on the first day only', async () => {
    const doses = [{ substance: 'Lithium' }, { substance: 'Lisinopril' }];
    const services = await renderApp({ pins: [buildPin({ name: 'Morning', doses })] });
    await pressButton(/^Log Morning/);
    await screen.findByText(/Lisinopril \+ Lithium/);
    await pressButton('Log 2 entries');

    services.clock.advanceTime(DAY_MS);
    await restartApp(services);
    await pressButton(/^Log Morning/);
    expect(await readStoredIngestions(services)).toHaveLength(4);
  });
});

test('a long press logs a set at another time', async () => {
  await renderApp({ pins: [MORNING] });
  await userEvent.longPress(await screen.findByRole('button', { name: /^Log Morning/ }));
  await pressButton('Time, Now');
  await pressControl('radio', '1 h ago');
  await pressButton('Log 2 entries');
  expect(await screen.findByText('Logged 8:41 PM')).toBeVisible();
});

describe('making a pin', () => {
  test('pins the dose of an edited ingestion, without its note', async () => {
    const ingestions = [{ dose: 60, note: 'Private', time: '2027-01-02T20:00:00+01:00' }];
    const services = await renderApp({ experiences: [buildExperience({ ingestions })] });
    await pressButton(/^Evening/);
    await pressButton(/^Edit Caffeine/);
    await pressButton('Pin to Journal');
    const [pin] = (await readStoredJournal(services)).pins;
    expect(pin.doses).toEqual(buildPin({ doses: [{ dose: 60 }] }).doses);
  });

  test('saves a named set of an earlier and a new entry, and logs nothing', async () => {
    const services = await renderApp({ experiences: [MORNING_LOG] });
    await pressButton('Pin an entry');
    await pressButton('New pin or set');
    await enterText('Name (optional)', 'Morning');
    await pressButton(/^Add Sertraline, 50 mg/);
    await pressButton('Add a substance');
    await pressButton(/^Caffeine, /);
    await enterText('Dose', '95');
    await pressButton('Done');
    await pressButton('Save pin');
    expect(await readStoredJournal(services)).toMatchObject({
      pins: [{ name: 'Morning', doses: [{ dose: 50 }, { dose: 95 }] }],
      experiences: [MORNING_LOG],
    });
  });
});
