import { act, screen } from '@testing-library/react-native';
import { createFakeLocale } from '../../../dev/services/fakeLocale';
import { buildExperience } from '../../../test/builders';
import { LOGGED_PILLS, PILL } from '../../../test/ingestionBuilders';
import { renderApp } from '../../../test/renderApp';
import { readStoredIngestions, readStoredJournal } from '../../../test/storeServices';
import { enterText, pressButton, pressControl } from '../../../test/userActions';

const ADD_LABEL = 'Add to “Evening”';

async function openDetail(ingestion = LOGGED_PILLS) {
  const services = await renderApp({
    experiences: [
      buildExperience({ ingestions: [{ ...ingestion, time: '2027-01-02T20:15:00+01:00' }] }),
    ],
    substancePreferences: [{ id: 'reference:caffeine', color: 'orange', customUnits: [PILL] }],
  });
  await pressButton(/^Evening/);
  return services;
}

async function openPicker(ingestion) {
  const services = await openDetail(ingestion);
  await pressButton('Add ingestion');
  return services;
}

async function pickSubstance(name) {
  await enterText('Search substances', name);
  await pressButton(new RegExp(`^${name}, `));
}

async function openPillEditor() {
  await pressButton('Unit, pill');
  await pressButton('Edit pill');
}

describe('substance picker', () => {
  test('keeps the query while the reference is open', async () => {
    await openPicker();
    await enterText('Search substances', 'molly');
    await pressButton('Reference for MDMA');
    await pressButton('Back');
    expect(screen.getByText(/Matches “Molly”/)).toBeOnTheScreen();
  });

  test('opens the reference at the selected route', async () => {
    await openPicker();
    await pickSubstance('Ketamine');
    await pressButton('Route, Insufflated');
    await pressControl('radio', 'Oral');
    await pressButton('Reference for Ketamine');
    expect(screen.getByRole('radio', { name: 'Oral' })).toBeChecked();
  });

  test('logs a name that is not in the reference as a custom substance', async () => {
    const services = await openPicker();
    await enterText('Search substances', 'Chamomile');
    await pressButton('Not in reference — add as custom');
    await pressButton('Add substance');
    await pressButton(ADD_LABEL);
    expect((await readStoredIngestions(services))[1]).toMatchObject({
      substanceRef: { kind: 'custom' },
      substanceName: 'Chamomile',
    });
  });

  test('requires a route for a new substance with several', async () => {
    await openPicker();
    await pickSubstance('Cannabis');
    await pressButton(ADD_LABEL);
    expect(screen.getByRole('alert')).toHaveTextContent('Choose a route');
  });

  test('saves despite a combination notice', async () => {
    const services = await openPicker({ substance: 'GHB' });
    await pickSubstance('Alcohol');
    await pressButton(ADD_LABEL);
    expect(await readStoredIngestions(services)).toHaveLength(2);
  });

  test('returns from the picker to the form on Back', async () => {
    const services = await openPicker();
    await pickSubstance('MDMA');
    await pressButton('Substance, MDMA');

    await act(() => services.backButton.emitPress());
    expect(screen.getByLabelText('Dose')).toBeOnTheScreen();
  });

  test('closes the sheet on a second Back', async () => {
    const services = await openPicker();
    await pickSubstance('MDMA');
    await pressButton('Substance, MDMA');

    await act(() => services.backButton.emitPress());
    await act(() => services.backButton.emitPress());
    expect(screen.queryByLabelText('Dose')).not.toBeOnTheScreen();
  });
});

test('logs 200 mg of mushrooms without an ingredient or a band', async () => {
  await openPicker();
  await pickSubstance('Psilocybin mushrooms');
  await enterText('Dose', '200');
  await pressButton('Unit, mg psilocybin');
  await pressControl('radio', 'mg');
  await pressButton(ADD_LABEL);
  expect(
    await screen.findByRole('button', { name: 'Edit Psilocybin mushrooms, 200 mg' }),
  ).toBeOnTheScreen();
});

describe('a first entry', () => {
  test.each([
    ['GB', ['Log a single dose', /^Alcohol/, /^Pint/, 'Save as new experience'], 20.2],
    ['US', ['Log a single dose', /^Alcohol/, /^Other/, 'Pint', 'Save as new experience'], 18.7],
  ])('in %s, the taps %p store a pint with %d g of ethanol', async (countryCode, names, dose) => {
    const locale = createFakeLocale({ ...createFakeLocale().getSettings(), countryCode });
    const services = await renderApp({}, { locale });
    for (const name of names) {
      await pressControl(/button|radio/, name);
    }
    expect(await readStoredIngestions(services)).toMatchObject([
      { dose, unit: 'g', doseBasis: 'ethanol', customUnit: { name: 'pint', count: 1 } },
    ]);
  });

  test('counts puffs without a custom unit or a choice of route', async () => {
    const services = await renderApp();
    await pressButton('Log a single dose');
    await pressButton(/^Nicotine/);
    await pressControl('radio', 'puffs');
    await pressButton('Increase count');
    await pressButton('Add to daily log');
    expect(await readStoredIngestions(services)).toMatchObject([
      { route: 'inhaled', dose: null, customUnit: { name: 'puff', count: 2 } },
    ]);
  });

  test('keeps the count when the strength of a usual drink is edited', async () => {
    await renderApp();
    await pressButton('Log a single dose');
    await pressButton(/^Alcohol/);
    await pressButton('Beer, 12 oz, 5%');
    await pressButton('Increase count');
    await pressButton('Beer, 12 oz, 5%');
    await enterText('Strength (%)', '7.5');
    await pressButton('Save drink');
    expect(await screen.findByText('42 g ethanol · 3 US standard drinks')).toBeOnTheScreen();
  });
});

describe('custom units', () => {
  test('logs one calculated drink, not the number typed before', async () => {
    const services = await openPicker();
    await pickSubstance('Alcohol');
    await enterText('Dose', '500');
    await pressButton(/^Other/);
    await pressButton(/^Add a drink/);
    await pressControl('radio', 'mL');
    await enterText('Name', 'bottle');
    await enterText('Volume (mL)', '330');
    await enterText('Strength (%)', '5');
    await pressButton('Save drink');
    await pressButton(ADD_LABEL);
    expect((await readStoredIngestions(services))[1]).toMatchObject({
      dose: 13,
      unit: 'g',
      doseBasis: 'ethanol',
      customUnit: { name: 'bottle', count: 1 },
    });
  });

  test('keeps a logged amount when its unit is edited', async () => {
    const services = await openDetail();
    await pressButton(/^Edit Caffeine/);
    await openPillEditor();
    await enterText('Amount in one', '25');
    await pressButton('Save unit');
    await pressButton('Back');
    await pressButton('Save changes');
    expect(await readStoredJournal(services)).toMatchObject({
      substancePreferences: [{ customUnits: [{ amountPerUnit: 25 }] }],
      experiences: [{ ingestions: [LOGGED_PILLS] }],
    });
  });

  test('opens the next entry in a renamed unit', async () => {
    await openDetail();
    await pressButton(/^Edit Caffeine/);
    await openPillEditor();
    await enterText('Name', 'tablet');
    await pressButton('Save unit');
    await pressButton('Back');
    await pressButton('Cancel');

    await pressButton('Add ingestion');
    await pickSubstance('Caffeine');
    expect(screen.getByRole('button', { name: 'Unit, tablet' })).toBeOnTheScreen();
  });

  test('returns to the standard unit when the selected unit is deleted', async () => {
    await openPicker();
    await pickSubstance('Caffeine');
    await openPillEditor();
    await pressButton('Delete unit');
    await pressButton('Delete');
    expect(screen.getByRole('radio', { name: 'mg' })).toBeChecked();
  });
});
