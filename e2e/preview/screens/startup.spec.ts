import { testScreen } from '../testScreen';

testScreen('startup-loading', async (app) => {
  await app.openUrl('/?fault=suspend');
  return app.page.getByLabel('Opening your journal');
});

testScreen('startup-failed-read', async (app) => {
  await app.openUrl('/?fault=read');
  return app.getText('Couldn’t open your journal');
});

testScreen('startup-unexpected-error', async (app) => {
  await app.page.addInitScript(() => {
    Intl.DateTimeFormat.prototype.resolvedOptions = () => {
      throw new TypeError('Injected programming error');
    };
    // The preview's error log writes to the console, which would fail this test.
    console.error = () => {};
  });
  await app.openUrl('/');
  return app.getText(/^Something went wrong in the app/);
});

testScreen('gate', async (app) => {
  await app.openUrl('/');
  return app.getText('Stays on this phone');
});

testScreen('gate-declined', async (app) => {
  await app.openUrl('/');
  await app.pressButton('Decline');
  return app.getText(/opens only for adults/);
});
