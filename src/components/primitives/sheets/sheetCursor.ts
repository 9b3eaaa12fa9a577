import { createContext, createRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { focusView } from '@/services/focus';
import type { CommandHandlers } from '@/services/keyboard/commandRegistry';

/** `Node.DOCUMENT_POSITION_FOLLOWING` */
const POSITION_FOLLOWING = 4;
/** Keeps the row above the selected control in view. */
const SCROLL_MARGIN = 64;

interface SheetControl {
  view: View;
  /** Whether the cursor starts on this control. */
  isInitial: boolean;
  press(): void;
  setHighlighted(isHighlighted: boolean): void;
}

/** Stands in for keyboard focus among a sheet's controls on phones, where React Native cannot focus a view. */
export class SheetCursor {
  readonly scrollViewRef = createRef<ScrollView>();
  readonly contentRef = createRef<View>();
  readonly commands: CommandHandlers = {
    next: () => this.moveSelection(1),
    moveDown: () => this.moveSelection(1),
    previous: () => this.moveSelection(-1),
    moveUp: () => this.moveSelection(-1),
    // Enter presses only a control that shows the cursor.
    open: () => (this.selectedControl ? this.selectedControl.press() : this.moveSelection(1)),
  };

  private readonly controls = new Set<SheetControl>();
  private selectedControl: SheetControl | undefined;

  /** Returns a function that removes `control`. */
  addControl(control: SheetControl): () => void {
    this.controls.add(control);
    return () => {
      this.controls.delete(control);
      if (this.selectedControl === control) this.selectControl(undefined);
    };
  }

  private moveSelection(step: 1 | -1): void {
    const controls = [...this.controls].sort((first, second) =>
      first.view.compareDocumentPosition(second.view) & POSITION_FOLLOWING ? -1 : 1,
    );
    this.selectControl(
      this.selectedControl
        ? controls.at((controls.indexOf(this.selectedControl) + step) % controls.length)
        : (controls.find((control) => control.isInitial) ?? controls[0]),
    );
  }

  private selectControl(control: SheetControl | undefined): void {
    this.selectedControl?.setHighlighted(false);
    this.selectedControl = control;
    if (!control) return;
    control.setHighlighted(true);
    focusView(control.view);
    this.scrollToView(control.view);
  }

  private scrollToView(view: View): void {
    const content = this.contentRef.current;
    if (!content?.contains(view)) return;
    const offset = view.getBoundingClientRect().top - content.getBoundingClientRect().top;
    this.scrollViewRef.current?.scrollTo({ y: Math.max(offset - SCROLL_MARGIN, 0), animated: false });
  }
}

/** `null` outside sheets, and in browsers, which move real focus. */
export const SheetCursorContext = createContext<SheetCursor | null>(null);
