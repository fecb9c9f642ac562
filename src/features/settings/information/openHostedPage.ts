import type { LinksService } from '../../../services/services';

/** Opens `url` in the system browser. Calls `showBundledPage` if `url` is null or opening fails. */
export async function openHostedPage(
  links: LinksService,
  url: string | null,
  showBundledPage: () => void,
): Promise<void> {
  if (url === null) {
    showBundledPage();
  } else {
    await links.openUrl(url).catch(showBundledPage);
  }
}
