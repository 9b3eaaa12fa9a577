import { findCommand, isMovementCommand, type CommandId } from '@/domain/commands';
import { findCommandHandler } from './commandRegistry';
import { DIALOG_SELECTOR } from './screenFocus';

const TEXT_FIELD_SELECTOR = 'input, textarea, select, [contenteditable="true"]';
/** react-native-web activates these roles with Enter, but not with Space. */
const TOGGLE_SELECTOR = '[role="switch"], [role="checkbox"], [role="radio"], [role="tab"], [role="menuitem"]';
const CONTROL_SELECTOR = `button, a[href], summary, [role="button"], ${TOGGLE_SELECTOR}`;
const FOCUSABLE_SELECTOR = `[tabindex="0"]:is(${CONTROL_SELECTOR}), ${TEXT_FIELD_SELECTOR}`;

/** Where no screen handles these commands, they move focus between controls. */
const FOCUS_STEPS: Partial<Record<CommandId, 1 | -1>> = { next: 1, moveDown: 1, previous: -1, moveUp: -1 };

function moveFocus(step: 1 | -1): void {
  const container = document.querySelector(DIALOG_SELECTOR) ?? document;
  const controls = [...container.querySelectorAll<HTMLElement>(FOCUSABLE_SELECTOR)].filter(
    (control) => control.offsetParent !== null && !control.closest('[aria-hidden="true"]'),
  );
  const index = controls.findIndex((control) => control === document.activeElement);
  controls.at(index === -1 ? 0 : (index + step) % controls.length)?.focus();
}

function leaveTextField(field: HTMLElement): void {
  if (field.closest(DIALOG_SELECTOR)) findCommandHandler('back')?.();
  else field.blur();
}

function runCommand(id: CommandId, event: KeyboardEvent, target: HTMLElement): void {
  const handler = findCommandHandler(id);
  const focusStep = FOCUS_STEPS[id];
  if (handler) {
    event.preventDefault();
    // After the selection moves, Enter must open it instead of pressing the control that had focus.
    if (isMovementCommand(id) && target.matches(CONTROL_SELECTOR) && !target.closest(DIALOG_SELECTOR))
      target.blur();
    handler();
  } else if (focusStep) {
    event.preventDefault();
    moveFocus(focusStep);
  }
}

function handleKeyDown(event: KeyboardEvent): void {
  if (event.isComposing) return;
  const target = event.target as HTMLElement;

  if (target.matches(TEXT_FIELD_SELECTOR)) {
    if (event.key === 'Escape') leaveTextField(target);
    return;
  }
  if (event.key === ' ' && target.matches(TOGGLE_SELECTOR)) {
    event.preventDefault();
    if (!event.repeat) target.click();
    return;
  }
  if ((event.key === ' ' || event.key === 'Enter') && target.matches(CONTROL_SELECTOR)) return;

  const id = findCommand(event);
  if (id) runCommand(id, event, target);
}

/** Runs commands for keys pressed in `source`: the app's document or a frame's. Returns a detach function. */
export function attachDocumentKeys(source: Document): () => void {
  // The capture phase is needed because react-native-web stops key events from bubbling out of text inputs.
  source.addEventListener('keydown', handleKeyDown, true);
  return () => source.removeEventListener('keydown', handleKeyDown, true);
}
