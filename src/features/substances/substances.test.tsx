import { screen } from '@testing-library/react-native';
import { failWrites } from '../../../dev/services/fakeStorage';
import { buildCustomSubstance, buildExperience } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { readStoredJournal } from '../../../test/storeServices';
import { enterText, openTab, pressButton, pressControl } from '../../../test/userActions';

const coffee = buildCustomSubstance({ name: 'Coffee' });

async function searchLibrary(query, journal) {
  const services = await renderApp(journal);
  await pressButton('Substance library');
  await enterText('Name, brand or street name', query);
  return services;
}

async function openReference(name, journal) {
  const services = await searchLibrary(name, journal);
  await pressButton(new RegExp(`^${name},`));
  return services;
}

async function openCoffeeEditor(journal = {}) {
  const services = await renderApp({ customSubstances: [coffee], ...journal });
  await openTab('Settings');
  await pressButton(/^Custom substances/);
  await pressButton(/^Coffee,/);
  return services;
}

describe('the library', () => {
  test('narrows the list of a class to a subclass', async () => {
    await searchLibrary('');
    await pressButton(/^Medicines,/);

    await pressControl('radio', 'Antidepressant');

    expect(screen.getByRole('button', { name: /^Amitriptyline,/ })).toBeOnTheScreen();
  });

  test('adds a search without results as a custom substance', async () => {
    await searchLibrary('Zimelidine');

    await pressButton('Add as custom');
    await pressButton('Group, None');
    await pressControl('radio', 'SSRI');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Zimelidine, Custom, SSRI' }),
    ).toBeOnTheScreen();
  });
});

describe('the reference', () => {
  test('shows the dose bands of the chosen route, with the measured ingredient', async () => {
    await openReference('Cannabis');

    await pressControl('radio', 'Smoked');

    expect(screen.getByRole('img', { name: /Threshold 0.4 mg THC/ })).toBeOnTheScreen();
  });

  test('opens on the route that was last logged', async () => {
    const experiences = [buildExperience({ ingestions: [{ route: 'insufflated' }] })];

    await openReference('Caffeine', { experiences });

    expect(screen.getByRole('radio', { name: 'Insufflated' })).toBeChecked();
  });

  test('gives a medicine the duration that the user enters', async () => {
    await openReference('Sertraline');
    await pressButton('Add your own duration');

    await enterText('Shortest', '20');
    await enterText('Longest', '30');
    await pressButton('Save');

    expect(await screen.findByText('Lasts 20–30 h')).toBeOnTheScreen();
  });

  test('shows the generic name under a chosen brand', async () => {
    await openReference('Sertraline');
    await pressButton('Name, Sertraline');

    await pressControl('radio', 'Zoloft');
    await pressButton('Save');

    expect(await screen.findByText('Sertraline · Antidepressant, SSRI')).toBeOnTheScreen();
  });

  test('searches the combinations of every severity', async () => {
    await openReference('Tramadol');
    await pressButton('All combinations');

    await enterText('Search combinations', 'LSD');

    expect(screen.getByText('Unsafe: LSD')).toBeOnTheScreen();
  });

  test('stores a chosen color', async () => {
    const services = await openReference('Caffeine');

    await pressControl('radio', 'Brown');

    expect((await readStoredJournal(services)).substancePreferences).toMatchObject([
      { id: 'reference:caffeine', color: 'brown' },
    ]);
  });

  test('closes when its custom substance is deleted', async () => {
    await openReference('Chamomile', { customSubstances: [buildCustomSubstance()] });
    await pressButton('Edit substance');

    await pressButton('Delete substance');
    await pressButton('Delete');

    expect(await screen.findByText('Not in reference')).toBeOnTheScreen();
  });
});

describe('the custom substance editor', () => {
  test('shows a new name in the list', async () => {
    await openCoffeeEditor();

    await enterText('Name', 'Cold brew');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Cold brew,/ })).toBeOnTheScreen();
  });

  test('keeps the form when the save fails', async () => {
    const services = await openCoffeeEditor();
    await enterText('Name', 'Cold brew');
    services.storage.setInterceptor(failWrites);

    await pressButton('Save');

    await screen.findAllByText(/^Couldn’t save/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cold brew');
  });

  test('asks before it discards changes', async () => {
    await openCoffeeEditor();
    await enterText('Name', 'Cold brew');

    await openTab('Settings');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('merges into the chosen substance', async () => {
    const experiences = [buildExperience({ ingestions: [{ substance: coffee }] })];
    const customSubstances = [coffee, buildCustomSubstance({ name: 'Cold brew' })];
    await openCoffeeEditor({ experiences, customSubstances });

    await pressButton('Merge into another substance');
    await enterText('Search substances', 'Cold brew');
    await pressButton('Cold brew, Custom');
    await pressButton('Merge');

    expect(
      await screen.findByRole('button', { name: /^Cold brew, 1 ingestion/ }),
    ).toBeOnTheScreen();
  });
});
