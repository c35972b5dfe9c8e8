import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';

/** Asks before an action. It stays open on `error`; the caller closes it on success. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isDestructive = false,
  isLoading = false,
  error,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={() => onConfirm()}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="neutral"
        // A request that has been sent cannot be cancelled.
        disabled={isLoading}
        onPress={() => onClose()}
      />
    </>
  );

  return (
    <Sheet onClose={onClose} footer={buttons} {...sheetProps}>
      {children}
      <ErrorNotice error={error} />
    </Sheet>
  );
}
