import { expect } from '@playwright/test';
import { buildExperience } from '../../test/builders';
import { test } from './fixtures';

test('a list under another screen still renders only the rows near its viewport', async ({
  app,
}) => {
  const experiences = Array.from({ length: 200 }, () =>
    buildExperience({ title: 'Concert', ingestions: [{ time: '2026-12-19T21:30:00+01:00' }] }),
  );
  await app.openJournal({ experiences });
  await app.pressButton('New experience');
  await app.pressButton('Add ingestion');
  await app.getControl('textbox', 'Search substances').hover();
  expect(await app.page.getByLabel(/^Concert, /).count()).toBeLessThan(30);
});
