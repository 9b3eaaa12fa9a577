import type { ShareAction, ShareActionContent } from '@/domain/shareTemplates';
import { createPersistedStore } from './createPersistedStore';

/** `actions` is in the order of the share sheet. */
export const useShareActionStore = createPersistedStore<{ actions: ShareAction[] }>(
  { name: 'shareActions', version: 1 },
  () => ({ actions: [] }),
);

function updateActions(update: (actions: ShareAction[]) => ShareAction[]): void {
  useShareActionStore.setState(({ actions }) => ({ actions: update(actions) }));
}

export function addShareActions(contents: readonly ShareActionContent[]): void {
  updateActions((actions) => {
    const firstId = Math.max(0, ...actions.map(({ id }) => id)) + 1;
    return [...actions, ...contents.map((content, index) => ({ ...content, id: firstId + index }))];
  });
}

export function updateShareAction(updated: ShareAction): void {
  updateActions((actions) => actions.map((action) => (action.id === updated.id ? updated : action)));
}

export function deleteShareAction(actionId: number): void {
  updateActions((actions) => actions.filter(({ id }) => id !== actionId));
}

export function swapShareActions(first: ShareAction, second: ShareAction): void {
  const replacements = { [first.id]: second, [second.id]: first };
  updateActions((actions) => actions.map((action) => replacements[action.id] ?? action));
}
