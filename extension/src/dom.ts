export function getElement<Type extends Element>(
  selector: string,
  type: new () => Type,
  root: ParentNode = document,
): Type {
  const element = root.querySelector(selector);
  if (!(element instanceof type)) throw new Error(`No ${type.name} matches the selector "${selector}".`);
  return element;
}

export function showStatus(messageName: string | null): void {
  getElement('#status', HTMLElement).textContent = messageName && chrome.i18n.getMessage(messageName);
}

/** Fills each element that has a `data-message` attribute with that message from `_locales`. */
export function localizeDocument(): void {
  for (const element of document.querySelectorAll<HTMLElement>('[data-message]')) {
    element.textContent = chrome.i18n.getMessage(element.dataset.message ?? '');
  }
}
