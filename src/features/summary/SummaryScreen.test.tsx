import { screen } from '@testing-library/react-native';
import { buildCustomSubstance } from '../../../test/builders';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { buildUses } from '../../../test/statisticsBuilders';
import { buildSummaryPdf } from '../../../test/summaryBuilders';
import { enterText, openTab, pressButton, pressControl } from '../../../test/userActions';

const JOURNAL = {
  experiences: [
    ...buildUses('Alcohol', ['2026-11-01', '2027-01-02']),
    ...buildUses('Alprazolam', ['2027-01-02']),
  ],
};
const LAST_30_DAYS = { startDate: '2026-12-10', endDate: '2027-01-08' };

async function openSummary(journal) {
  const services = await renderApp(journal);
  await openTab('Stats');
  await pressButton('Summary as a PDF');
  return services;
}

async function pressSave() {
  await screen.findByRole('button', { name: 'Save unencrypted PDF', busy: false });
  await pressButton('Save unencrypted PDF');
}

test('lists a serious combination before saving', async () => {
  await openSummary(JOURNAL);
  expect(await screen.findByText('Alcohol + Alprazolam')).toBeVisible();
});

test('saves the chosen substances for the period of Stats, without titles and notes', async () => {
  const services = await openSummary(JOURNAL);
  await pressButton('Substances, All');
  await pressControl('checkbox', 'Alprazolam');
  await pressButton('Done');
  await pressSave();
  await screen.findByText('Summary saved');
  const [content] = await Promise.all([
    buildSummaryPdf(JOURNAL, {
      range: LAST_30_DAYS,
      omittedKeys: ['reference:alprazolam'],
      firstWeekday: 0,
    }),
    // The PDF library yields through timers.
    advanceTime(services, 1000),
  ]);
  expect(services.files.savedFiles).toEqual([
    { name: 'journal-summary-2027-01-08.pdf', mimeType: 'application/pdf', content },
  ]);
});

test('asks for a printable spelling before saving', async () => {
  const substance = buildCustomSubstance({ name: '葛根湯' });
  await openSummary({
    customSubstances: [substance],
    experiences: buildUses(substance, ['2027-01-02']),
  });
  await pressSave();
  await enterText('葛根湯', 'かっこんとう');
  await pressButton('Save with these changes');
  expect(await screen.findByText('Use Latin, Greek or Cyrillic letters')).toBeVisible();
});
