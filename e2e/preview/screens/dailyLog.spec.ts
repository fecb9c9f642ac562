import { listDatesEndingOn } from '../../../src/domain/time/localDate';
import { buildDailyLog, buildExperience } from '../../../test/builders';
import { buildUses } from '../../../test/statisticsBuilders';
import { buildRepeats, CHAMOMILE, getChart, openDetail, toInstant } from '../detailExperiences';
import { testScreen } from '../testScreen';

const CHAIN = {
  title: 'New tablets',
  ingestions: listDatesEndingOn('2027-01-07', 170).flatMap((date, index) => [
    { substance: 'Sertraline', dose: 50, time: `${date}T08:00:00+01:00` },
    {
      substance: index % 7 === 0 ? 'Alcohol' : 'Caffeine',
      dose: null,
      time: `${date}T19:00:00+01:00`,
    },
  ]),
};

async function openTodayLog(app) {
  await app.openSample();
  await app.pressButton(/^Daily log, Friday, January 8/);
}

async function openMoveSheet(app) {
  await openTodayLog(app);
  await app.pressButton('Move ingestions');
  await app.pressControl('checkbox', /^Caffeine, 7:|^Caffeine, 8:/);
}

testScreen('log', async (app) => {
  await openTodayLog(app);
  return getChart(app);
});

testScreen('log-doses', async (app) => {
  await openTodayLog(app);
  await app.pressButton(/^Nicotine, 5 puffs/);
  return app.getControl('button', /^Edit Nicotine/);
});

testScreen('log-one-medicine', async (app) => {
  const ingestions = buildRepeats({ substance: 'Sertraline' }, ['07:30'], '05');
  await app.openJournal({ experiences: [buildDailyLog(ingestions)] });
  await app.pressButton(/^Daily log/);
  return getChart(app);
});

testScreen('move-selection', async (app) => {
  await openMoveSheet(app);
  return app.getText('Choose where');
});

testScreen('move-target', async (app) => {
  await openMoveSheet(app);
  await app.pressButton('Choose where');
  return app.getText('Experiences, nearest first');
});

testScreen('merge-experiences', async (app) => {
  await app.openSample();
  await app.pressButton(/^Dinner at home/);
  await app.pressButton('More actions');
  await app.pressButton('Merge with another experience');
  return app.getText('Experiences, nearest first');
});

testScreen('split', async (app) => {
  await openDetail(app, CHAIN);
  await app.pressButton(/^Split by day/);
  return app.getText('25 experiences and 170 daily logs');
});

testScreen('usage-type', async (app) => {
  await openDetail(app, CHAIN);
  await app.pressButton(/^Split by day/);
  await app.pressButton(/^Caffeine, Everyday/);
  await app.pressControl('radio', 'Medication');
  return app.page.getByRole('switch', { checked: true });
});

testScreen('journal-many-running', async (app) => {
  const experiences = [CHAMOMILE, 'MDMA', 'Diazepam', 'Kratom', 'LSD'].map((substance, index) =>
    buildExperience({
      title: '',
      ingestions: [{ substance, dose: null, time: toInstant(`${21 - index}:00`) }],
    }),
  );
  await app.openJournal({ experiences, customSubstances: [CHAMOMILE] });
  return app.getText('January 2027');
});

testScreen('journal-usage-prompt', async (app) => {
  await app.openJournal({
    experiences: buildUses('Methylphenidate', listDatesEndingOn('2027-01-08', 9), { dose: 10 }),
  });
  return app.getText('Put Methylphenidate in the daily log?');
});

testScreen('journal-exclusion-prompt', async (app) => {
  await app.openJournal({ experiences: [buildDailyLog()] });
  return app.getText('Count Caffeine as use?');
});

testScreen('journal-day-start-prompt', async (app) => {
  const tablet = { substance: 'Mirtazapine', dose: 15, time: '2027-01-08T00:20:00+01:00' };
  await app.openJournal({ experiences: [buildDailyLog([tablet])] });
  return app.getText('Start your day later than midnight?');
});
