import { buildIngestion, NOW_MS } from '../../../test/builders';
import { buildDoseSnapshot } from '../../../test/combinationBuilders';
import { checkCombinations } from '../../domain/combinations/checkCombinations';
import { formatNoticeTitle, listBannerTexts } from './noticeText';

function listBanners(doses, ...entries) {
  const ingestions = entries.map((entry) => buildIngestion(entry));
  const { notices } = checkCombinations(buildDoseSnapshot(doses), ingestions);
  return listBannerTexts(notices, (notice) => formatNoticeTitle(notice, ingestions, NOW_MS));
}

test.each([
  ['19:41', '21:41', 'taken 2 h ago'],
  ['21:41', '21:41', 'taken just now'],
  ['12:00', '15:30', 'taken 3 h 30 min earlier'],
  ['16:00', '15:30', 'taken 30 min later'],
  ['15:30', '15:30', 'taken at the same time'],
  ['22:41', '21:41', 'upcoming 1 h later'],
])('a dose at %s is, for an entry at %s, %s', (doseTime, entryTime, expected) => {
  const [banner] = listBanners(
    [{ substance: 'Alprazolam', time: `2027-01-08T${doseTime}:00+01:00` }],
    { substance: 'Alcohol', time: `2027-01-08T${entryTime}:00+01:00` },
  );
  expect(banner.titles).toEqual([`Dangerous with Alprazolam, ${expected}`]);
});

test.each([
  ['16:00', 'taken 3 h 30 min earlier and 30 min later'],
  ['20:00', 'taken 3 h 30 min earlier'],
])('doses at 12:00 and %s are, for an entry at 15:30, %s', (laterTime, expected) => {
  const doses = ['12:00', laterTime].map((clockTime) => ({
    substance: 'Alprazolam',
    time: `2027-01-08T${clockTime}:00+01:00`,
  }));
  const [banner] = listBanners(doses, { substance: 'Alcohol', time: '2027-01-08T15:30:00+01:00' });
  expect(banner.titles).toEqual([`Dangerous with Alprazolam, ${expected}`]);
});

test('states the risk, the washout and the label', () => {
  expect(
    listBanners([{ substance: 'Fluoxetine', daysAgo: 21.5 }], { substance: 'Moclobemide' }),
  ).toEqual([
    {
      severity: 'dangerous',
      titles: ['Dangerous with Fluoxetine, taken 21 days ago'],
      message:
        'Together they can cause serotonin syndrome, which can be fatal. ' +
        'Fluoxetine can still interact 5 weeks after a dose.',
      sourceText: 'Source: drug label',
    },
  ]);
});

test('does not credit a label with a model-curated washout', () => {
  const [banner] = listBanners([{ substance: 'Tadalafil', daysAgo: 1.5 }], {
    substance: 'Poppers',
  });
  expect(banner.sourceText).toBe('Source: drug label, our model-curated rule');
});

test('names the ingredient that two products share', () => {
  const entries = [{ substance: 'Oxycodone + Acetaminophen' }, { substance: 'Acetaminophen' }];
  expect(listBanners([], ...entries)).toMatchObject([
    {
      titles: ['Unsafe: Acetaminophen with Oxycodone + Acetaminophen'],
      message:
        'Both contain acetaminophen. The doses add up, and too much can cause liver failure.',
    },
  ]);
});

test('puts pairs with the same risk in one banner', () => {
  const banners = listBanners(
    [{ substance: 'Heroin' }],
    { substance: 'Alcohol' },
    { substance: 'GHB' },
  );
  expect(banners.map(({ titles }) => titles)).toEqual([
    [
      'Dangerous: Alcohol with Heroin, taken just now',
      'Dangerous: GHB with Heroin, taken just now',
    ],
    ['Dangerous: Alcohol + GHB'],
  ]);
});
