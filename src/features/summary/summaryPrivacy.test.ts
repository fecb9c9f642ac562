import { buildExperience, buildMoodEntry } from '../../../test/builders';
import { buildStopGoal } from '../../../test/goalBuilders';
import { inflatePdf, readSummaryText } from '../../../test/readPdf';
import { buildUses } from '../../../test/statisticsBuilders';
import { buildSummaryPdf } from '../../../test/summaryBuilders';

const ALCOHOL_USES = buildUses('Alcohol', ['2026-11-30', '2026-12-12']);

describe('a substance that was not chosen', () => {
  const OPTIONS = { omittedKeys: ['reference:alprazolam'], includesNotes: true };
  const DRINK = { substance: 'Alcohol', time: '2026-12-20T21:00:00+01:00' };

  /** `substance` has a notice with alcohol, a derived title, a note, a goal and the latest use. */
  function buildJournalWith(substance, lastUseDate, settings) {
    const dose = { substance, time: '2026-12-20T20:00:00+01:00', note: `${substance} first.` };
    return {
      experiences: [
        ...ALCOHOL_USES,
        buildExperience({ title: '', notes: 'Late.', ingestions: [dose, DRINK] }),
        ...buildUses(substance, [lastUseDate]),
      ],
      goals: [buildStopGoal({ substanceKey: `reference:${substance.toLowerCase()}` })],
      settings,
    };
  }

  async function buildInflatedPdf(journal, options = OPTIONS) {
    return inflatePdf(await buildSummaryPdf(journal, options));
  }

  test('is not in the text', async () => {
    expect(
      await readSummaryText(buildJournalWith('Alprazolam', '2027-01-05'), OPTIONS),
    ).not.toMatch(/alprazolam|breathing/i);
  });

  test('is not in the metadata, which has only the title', async () => {
    const content = await buildInflatedPdf(buildJournalWith('Alprazolam', '2027-01-05'));
    expect(content.match(/alprazolam|\/(Title|Author|Subject|Keywords|Metadata)\b.*/gi)).toEqual([
      '/Title Journal summary',
    ]);
  });

  test('changes no byte if the streak excludes it', async () => {
    const journal = buildJournalWith('Alprazolam', '2027-01-05', {
      streakExcluded: OPTIONS.omittedKeys,
    });
    const experiences = [
      ...ALCOHOL_USES,
      buildExperience({ title: '', notes: 'Late.', ingestions: [DRINK] }),
    ];
    expect(await buildInflatedPdf(journal)).toBe(await buildInflatedPdf({ experiences }));
  });

  test('gives the same bytes as another one with another streak', async () => {
    const otherJournal = buildJournalWith('Cocaine', '2026-12-25');
    expect(await buildInflatedPdf(buildJournalWith('Alprazolam', '2027-01-05'))).toBe(
      await buildInflatedPdf(otherJournal, { ...OPTIONS, omittedKeys: ['reference:cocaine'] }),
    );
  });

  test('removes the sober streak, which would be false without it', async () => {
    expect(
      await readSummaryText(buildJournalWith('Alprazolam', '2027-01-05'), OPTIONS),
    ).not.toContain('streak');
  });

  test('is not named in the risk of a related substance', async () => {
    const experiences = ['GHB', 'GBL', 'Ritonavir'].flatMap((name) =>
      buildUses(name, ['2026-12-20']),
    );
    const text = await readSummaryText({ experiences }, { omittedKeys: ['reference:ghb'] });
    expect(text.match(/GBL \+ Ritonavir|GHB/g)).toEqual(['GBL + Ritonavir']);
  });

  test('is not named as a shared ingredient', async () => {
    const experiences = [
      'Acetaminophen',
      'Codeine + Acetaminophen',
      'Tramadol + Acetaminophen',
    ].flatMap((name) => buildUses(name, ['2026-12-20']));
    expect(
      await readSummaryText({ experiences }, { omittedKeys: ['reference:acetaminophen'] }),
    ).not.toContain('Both contain');
  });
});

test('a substance that was used only before the dates is not named', async () => {
  const experiences = [...ALCOHOL_USES, ...buildUses('Cocaine', ['2026-11-20'])];
  expect(await readSummaryText({ experiences })).not.toContain('Cocaine');
});

test('mood notes are left out with the mood', async () => {
  const moodEntries = [buildMoodEntry({ note: 'Tired.' })];
  expect(
    await readSummaryText({ moodEntries }, { includesMood: false, includesNotes: true }),
  ).not.toMatch(/Tired|mood/i);
});
