import type { ReactNode } from 'react';
import { RowGroup } from './RowGroup';
import { ActionRow, RadioRow, type RowProps } from './Rows';
import { Sheet, useCloseThenRun, type SheetProps } from './Sheet';

export interface MenuAction extends Omit<RowProps, 'autoFocus'> {
  /** When set, the action is drawn as one choice among several. */
  checked?: boolean;
}

interface MenuSheetProps extends SheetProps {
  actions: readonly MenuAction[];
}

/** Lists `actions` below `children`. Pressing one closes the sheet and runs it. */
export function MenuSheet({ actions, children, ...props }: MenuSheetProps): ReactNode {
  const closeThenRun = useCloseThenRun(props.onClose);
  const initialAction =
    actions.find((action) => action.checked) ?? actions.find((action) => !action.disabled);

  return (
    <Sheet {...props}>
      {children}
      <RowGroup>
        {actions.map((action, index) => {
          const rowProps = {
            ...action,
            autoFocus: action === initialAction,
            onPress: () => closeThenRun(action.onPress),
          };
          return action.checked === undefined ? (
            <ActionRow key={index} {...rowProps} />
          ) : (
            <RadioRow key={index} {...rowProps} checked={action.checked} />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
