import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from './ConfirmationSheet';
import { SheetPortal } from './sheet/SheetPortal';
import type { SheetContent } from './sheet/sheetStack';

interface SheetProps extends SheetContent {
  /** Must unmount the sheet. */
  onClose: () => void;
  /** When true, the user confirms before the sheet closes. */
  hasUnsavedInput?: boolean;
}

/**
 * A bottom sheet that opens on mount and closes on unmount. Its content renders in `SheetHost`, so
 * it does not receive the contexts of the screen.
 */
export function Sheet({ onClose, hasUnsavedInput = false, ...content }: SheetProps) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (hasUnsavedInput) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <>
      <SheetPortal onRequestClose={requestClose} {...content} />
      {isConfirmingDiscard && (
        <ConfirmationSheet
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          confirmLabel={t('common.discard.confirm')}
          cancelLabel={t('common.discard.cancel')}
          isDestructive
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
