import { screen } from '@testing-library/react-native';
import { buildCustomSubstance, buildExperience } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { readStoredJournal } from '../../../test/storeServices';
import { enterText, openTab, pressButton, pressControl } from '../../../test/userActions';

async function openConfirmation() {
  const substance = buildCustomSubstance({ name: 'Mushrooms' });
  await renderApp({
    customSubstances: [substance],
    experiences: [
      buildExperience({
        ingestions: [{ substance, dose: 200, time: '2027-01-02T12:00:00+01:00' }],
      }),
    ],
  });
  await openTab('Settings');
  await pressButton(/^Custom substances/);
  await pressButton(/^Mushrooms,/);
  await pressButton('Merge into another substance');
  await enterText('Search substances', 'Psilocybin');
  await pressButton(/^Psilocybin mushrooms,/);
}

async function mergeAndOpenDetail() {
  await pressButton('Merge');
  await openTab('Journal');
  await pressButton(/^Evening/);
}

test('200 mg of custom mushrooms stay a weight of mushrooms, without a band', async () => {
  await openConfirmation();
  await mergeAndOpenDetail();
  expect(
    screen.getByRole('button', { name: 'Edit Psilocybin mushrooms, 200 mg' }),
  ).toBeOnTheScreen();
});

test('the user can say that the merged doses measure the ingredient', async () => {
  await openConfirmation();
  await pressControl('radio', 'Pure psilocybin');
  await mergeAndOpenDetail();
  expect(
    screen.getByRole('button', { name: 'Edit Psilocybin mushrooms, 200 mg psilocybin, Heavy' }),
  ).toBeOnTheScreen();
});

describe('the offer on Journal', () => {
  const zoloft = buildCustomSubstance({ name: 'Zoloft' });
  const journal = {
    customSubstances: [zoloft],
    experiences: [buildExperience({ ingestions: [{ substance: zoloft }] })],
  };

  test('merges into the reference entry under the custom name', async () => {
    const services = await renderApp(journal);

    await pressButton('Review');
    await pressButton('Merge');

    expect((await readStoredJournal(services)).substancePreferences).toMatchObject([
      { id: 'reference:sertraline', name: 'Zoloft' },
    ]);
  });

  test('is gone once it is declined', async () => {
    await renderApp(journal);

    await pressButton('No');

    expect(screen.queryByText('“Zoloft” is in the reference as Sertraline')).not.toBeOnTheScreen();
  });
});

test('the page of a merged substance becomes that of its target', async () => {
  await renderApp({ customSubstances: [buildCustomSubstance({ name: 'Xans' })] });
  await pressButton('Substance library');
  await pressButton('Xans');
  await pressButton('Merge into another substance');
  await pressButton(/^Alprazolam,/);

  await pressButton('Merge');

  expect(await screen.findByRole('heading', { name: 'Alprazolam' })).toBeOnTheScreen();
});
