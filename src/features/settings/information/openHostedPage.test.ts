import { openHostedPage } from './openHostedPage';

const PAGE_URL = 'https://example.org/privacy';

test('opens the address in place of the bundled page', async () => {
  const links = { openUrl: jest.fn().mockResolvedValue(undefined) };
  const showBundledPage = jest.fn();
  await openHostedPage(links, PAGE_URL, showBundledPage);
  expect(links.openUrl).toHaveBeenCalledWith(PAGE_URL);
  expect(showBundledPage).not.toHaveBeenCalled();
});

test('shows the bundled page when there is no address', async () => {
  const showBundledPage = jest.fn();
  await openHostedPage({ openUrl: () => Promise.resolve() }, null, showBundledPage);
  expect(showBundledPage).toHaveBeenCalledTimes(1);
});

test('shows the bundled page when the address cannot be opened', async () => {
  const links = { openUrl: () => Promise.reject(new Error('No activity handles the URL')) };
  const showBundledPage = jest.fn();
  await openHostedPage(links, PAGE_URL, showBundledPage);
  expect(showBundledPage).toHaveBeenCalledTimes(1);
});
