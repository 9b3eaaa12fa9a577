import { expect, type Page } from '@playwright/test';

const LABELLED_CONTROL = /^(button|tab|radio|switch|checkbox|link|textbox|searchbox|Iframe): .*[\p{L}\p{N}]/u;
/** These take focus after a navigation, and are not controls. */
const STRUCTURE_ROLES = ['RootWebArea', 'main', 'heading', 'dialog'];

/** Returns "<role>: <name>" for each focusable node of the tree that Chromium gives to screen readers. */
async function listControls(page: Page) {
  const session = await page.context().newCDPSession(page);
  const tree = await session.send('Accessibility.getFullAXTree');
  // A screen reader stays inside a modal dialog.
  const dialog = tree.nodes.find(({ properties }) =>
    properties?.some(({ name, value }) => name === 'modal' && value.value),
  );
  const { nodes } = dialog
    ? await session.send('Accessibility.queryAXTree', { backendNodeId: dialog.backendDOMNodeId })
    : tree;
  return nodes
    .filter(({ ignored, role }) => !ignored && !STRUCTURE_ROLES.includes(role?.value))
    .filter(({ properties }) => properties?.some(({ name, value }) => name === 'focusable' && value.value))
    .map(({ role, name }) => `${role?.value}: ${name?.value}`);
}

/** Waits for `expectedControl`, and then expects every control to have a control's role and a spoken name. */
export async function expectLabelledControls(page: Page, expectedControl: RegExp) {
  await expect.poll(() => listControls(page)).toContainEqual(expect.stringMatching(expectedControl));
  const controls = await listControls(page);
  expect(controls.filter((control) => !LABELLED_CONTROL.test(control))).toEqual([]);
}

/** Returns a live list of the messages that the running app asks a screen reader to speak. */
export async function recordAnnouncements(page: Page) {
  const messages: string[] = [];
  await page.exposeFunction('recordAnnouncement', (message: string) => messages.push(message));
  await page.evaluate('void (document.ariaNotify = recordAnnouncement)');
  return messages;
}
