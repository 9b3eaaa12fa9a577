import { isContactUrl, isWebUrl } from '@/domain/links';
import { i18n } from '@/locales';
import { showToast } from '@/stores/toastStore';
import { openInBrowser } from '../browser';
import { copyText } from '../clipboard';
import { showErrorToast } from '../errorToast';
import { launchApp } from './launchApp';

/** Hands `url` to the app that handles it. If there is none, a toast says so and names the action. */
export function openAppLink(url: string, actionName: string): void {
  void launchApp(url).then((isLaunched) => {
    if (!isLaunched) showToast({ message: i18n.t('share:missingApp', { name: actionName }), tone: 'error' });
  });
}

/** Opens a link of an article or a web page. Content may not launch apps by their custom schemes. */
export function openContentLink(url: string): void {
  if (isWebUrl(url)) openInBrowser(url);
  else if (isContactUrl(url)) openAppLink(url, url);
}

export function copyLink(url: string): void {
  copyText(url).then(() => showToast({ message: i18n.t('share:linkCopied') }), showErrorToast);
}
