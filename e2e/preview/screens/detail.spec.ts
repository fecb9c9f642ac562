import { buildCustomSubstance, buildTimedNote, NOW } from '../../../test/builders';
import {
  buildRepeats,
  CHAMOMILE,
  DINNER,
  getChart,
  NICOTINE,
  NITROUS,
  openDetail,
  PARTY,
  PATCH,
  toInstant,
} from '../detailExperiences';
import { testScreen } from '../testScreen';

const PATCH_AND_NITROUS = { ingestions: [PATCH, ...buildRepeats(NITROUS, ['21:28', '21:39'])] };

const LONG_NAME_SUBSTANCE = buildCustomSubstance({
  name: 'Valerian, hops and passionflower extract from the pharmacy 2',
  totalDuration: { min: 3, max: 5, unit: 'hours' },
});

const OVERFULL = {
  title: 'A very long evening at the lake house with everyone from the old flat, once more',
  notes: 'It was quiet. '.repeat(714),
  importedFrom: 'PsychonautWiki Journal',
  isFavorite: true,
  ingestions: [
    {
      substance: LONG_NAME_SUBSTANCE,
      dose: 450,
      customUnit: { name: 'capsule', amountPerUnit: 300, count: 1.5 },
      time: toInstant('19:10'),
      note: 'On an empty stomach, with a large glass of water.',
    },
  ],
  customSubstances: [LONG_NAME_SUBSTANCE],
};

const DANGEROUS_PAIR = {
  ingestions: [...DINNER.ingestions, { substance: 'GHB', dose: 1, unit: 'g' }],
};

const CHART_STATES = {
  detail: DINNER,
  'detail-dangerous-pair': DANGEROUS_PAIR,
  'detail-just-logged': { ingestions: [{ substance: 'MDMA' }] },
  'detail-ended': { ingestions: buildRepeats({ substance: 'MDMA' }, ['21:00'], '02') },
  'detail-possibly-active': {
    ingestions: [{ substance: 'Heroin', route: 'smoked', dose: 10, time: toInstant('17:41') }],
  },
  'detail-nitrous': { ingestions: buildRepeats(NITROUS, ['21:39']) },
  'detail-patch-and-nitrous': PATCH_AND_NITROUS,
  'detail-12-ingestions': PARTY,
  'detail-300-ingestions': {
    ingestions: Array.from({ length: 300 }, (_, index) => ({
      ...NICOTINE,
      time: new Date(Date.parse(NOW) - index * 100 * 60_000).toISOString(),
    })),
  },
  'detail-intensity-only': {
    ingestions: [{ substance: CHAMOMILE, time: toInstant('17:30') }],
    timedNotes: PARTY.timedNotes,
    customSubstances: [CHAMOMILE],
  },
  'detail-overfull': OVERFULL,
};

for (const [stateName, experience] of Object.entries(CHART_STATES)) {
  testScreen(stateName, async (app) => {
    await openDetail(app, experience);
    return getChart(app);
  });
}

async function startDrag(app) {
  const { mouse } = app.page;
  await mouse.up();
  await getChart(app).hover();
  await mouse.down();
  const { x, y, width, height } = await getChart(app).boundingBox();
  await mouse.move(x + width * 0.4, y + height / 2, { steps: 4 });
}

testScreen(
  'detail-dragging',
  async (app) => {
    await openDetail(app, DINNER);
    return getChart(app).getByText(/^\d+:\d+ PM · .* in$/);
  },
  startDrag,
);

testScreen('detail-zoomed', async (app) => {
  await openDetail(app, PATCH_AND_NITROUS);
  await app.pressButton('Zoom in on short effects');
  return app.getText('Show all');
});

testScreen('detail-no-timeline', async (app) => {
  await openDetail(app, { ingestions: [{ substance: CHAMOMILE }], customSubstances: [CHAMOMILE] });
  return app.getText('no timeline data');
});

testScreen('detail-entries', async (app) => {
  await openDetail(app, { ...DINNER, importedFrom: 'PsychonautWiki Journal' });
  return app.getText('Imported from PsychonautWiki Journal');
});

testScreen('detail-more-actions', async (app) => {
  await openDetail(app, DINNER);
  await app.pressButton('More actions');
  return app.getText('Split by day');
});

testScreen('timed-note-validation', async (app) => {
  await openDetail(app, DINNER);
  await app.pressButton('Add note');
  await app.pressButton('Save note');
  return app.getText('Write a note or choose an intensity');
});

testScreen('timed-note-edit', async (app) => {
  await openDetail(app, { timedNotes: [buildTimedNote({ intensity: 2 })] });
  await app.pressButton(/^Note at/);
  return app.getText('Edit note');
});
