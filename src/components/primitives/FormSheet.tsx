import { useState, type ReactNode } from 'react';
import { Sheet, type SheetProps } from './Sheet';
import { DiscardSheet } from './sheets/DiscardSheet';

/** A sheet that asks before closing while `isDirty`. */
export function FormSheet({
  isDirty,
  onClose,
  children,
  ...props
}: SheetProps & { isDirty: boolean }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet {...props} onClose={() => (isDirty ? setIsConfirming(true) : onClose())}>
      {children}
      <DiscardSheet
        visible={isConfirming && props.visible}
        onClose={() => setIsConfirming(false)}
        onConfirm={onClose}
      />
    </Sheet>
  );
}
