import { FeedError } from '@riffle/feeds/errors';
import { normalizeInputUrl } from '@riffle/feeds/urls';
import { getElement, localizeDocument, showStatus } from './dom.ts';
import { loadWebAppOrigin, saveWebAppOrigin } from './settings.ts';

const form = getElement('form', HTMLFormElement);
const browserOption = getElement('#use-browser', HTMLInputElement);
const addressInput = getElement('#address', HTMLInputElement);

function setAddressValidity(isValid: boolean): void {
  addressInput.ariaInvalid = String(!isValid);
  getElement('#address-error', HTMLElement).textContent = isValid
    ? ''
    : chrome.i18n.getMessage('addressInvalid');
}

async function saveOptions(): Promise<void> {
  try {
    await saveWebAppOrigin(
      browserOption.checked ? new URL(normalizeInputUrl(addressInput.value)).origin : null,
    );
    showStatus('saved');
  } catch (error) {
    if (error instanceof FeedError) setAddressValidity(false);
    else showStatus('saveFailed');
  }
}

localizeDocument();
form.addEventListener('input', () => {
  setAddressValidity(true);
  showStatus(null);
});
form.addEventListener('submit', (event) => {
  event.preventDefault();
  void saveOptions();
});

const savedOrigin = await loadWebAppOrigin();
browserOption.checked = savedOrigin !== null;
addressInput.value = savedOrigin ?? '';
form.hidden = false;
