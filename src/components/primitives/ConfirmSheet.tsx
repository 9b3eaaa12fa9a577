import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet, useCloseThenRun, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Runs after `onClose`, which is called for either answer. */
  onConfirm(): void;
}

/** Asks before an action. Cancel has the focus. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  children,
  ...props
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const closeThenRun = useCloseThenRun(props.onClose);

  return (
    <Sheet
      {...props}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => closeThenRun(onConfirm)}
            testID="button-confirm"
          />
          <Button
            autoFocus
            label={cancelLabel ?? t('cancel')}
            variant="neutral"
            onPress={() => props.onClose()}
            testID="button-cancel-confirm"
          />
        </>
      }
    >
      {message ? (
        <Text variant="rowTitle" weight="regular" color="muted">
          {message}
        </Text>
      ) : null}
      {children}
    </Sheet>
  );
}
