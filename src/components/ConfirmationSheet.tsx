import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { SheetPortal } from './sheet/SheetPortal';
import { Text } from './Text';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  /** The sheet stays open until its parent unmounts it. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isPending,
  onConfirm,
  onClose,
  children,
}: PropsWithChildren<ConfirmationSheetProps>) {
  const { t } = useTranslation();
  return (
    <SheetPortal
      title={title}
      onRequestClose={onClose}
      footer={
        <>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isLoading={isPending}
            onPress={onConfirm}
          />
          <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Text tone="muted">{message}</Text>
      {children}
    </SheetPortal>
  );
}
