import { getUrlKey, resolveHttpUrl } from '@riffle/feeds/urls';
import { getElement, localizeDocument, showStatus } from './dom.ts';
import { findPageFeeds, type PageFeed } from './pageFeeds.ts';
import { loadWebAppOrigin } from './settings.ts';

interface PopupContent {
  statusMessage: string;
  feeds: PageFeed[];
}

async function loadContent(): Promise<PopupContent> {
  const [tab] = await chrome.tabs.query({ active: true, currentWindow: true });
  const pageUrl = resolveHttpUrl(tab?.url);
  if (tab?.id === undefined || !pageUrl) return { statusMessage: 'notAWebPage', feeds: [] };

  // The app's own discovery also knows particular sites and well-known paths.
  const siteSearch = [{ url: pageUrl, title: chrome.i18n.getMessage('searchSite') }];
  try {
    const feeds = await findPageFeeds(tab.id);
    return feeds.length > 0
      ? { statusMessage: 'feedsFound', feeds }
      : { statusMessage: 'noFeeds', feeds: siteSearch };
  } catch {
    return { statusMessage: 'unreadablePage', feeds: siteSearch };
  }
}

function createFeedRow(feed: PageFeed, webAppOrigin: string | null): DocumentFragment {
  const row = document.importNode(getElement('#feed-row', HTMLTemplateElement).content, true);
  getElement('strong', HTMLElement, row).textContent = feed.title;
  getElement('small', HTMLElement, row).textContent = getUrlKey(feed.url);

  const url = `${webAppOrigin ? `${webAppOrigin}/` : 'riffle://'}subscribe?url=${encodeURIComponent(feed.url)}`;
  const link = getElement('a', HTMLAnchorElement, row);
  link.href = url;
  link.addEventListener('click', (event) => {
    // A popup cannot navigate. An app link opened in the current tab leaves that tab's page in place.
    event.preventDefault();
    const opening = webAppOrigin ? chrome.tabs.create({ url }) : chrome.tabs.update({ url });
    opening.then(
      () => window.close(),
      () => showStatus('openFailed'),
    );
  });
  return row;
}

localizeDocument();
getElement('#open-options', HTMLButtonElement).addEventListener('click', () =>
  chrome.runtime.openOptionsPage(),
);

const [content, origin] = await Promise.all([loadContent(), loadWebAppOrigin()]);
showStatus(content.statusMessage);
getElement('#feeds', HTMLElement).append(...content.feeds.map((feed) => createFeedRow(feed, origin)));
getElement('#target', HTMLElement).textContent = origin
  ? chrome.i18n.getMessage('opensInBrowser', new URL(origin).host)
  : chrome.i18n.getMessage('opensInApp');
