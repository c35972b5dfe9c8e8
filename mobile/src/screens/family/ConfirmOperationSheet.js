import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useOperationMutation } from '../../hooks/useOperationMutation';

/** Asks before it runs the destructive `operation` with `input`, and shows a failure in the sheet. */
export function ConfirmOperationSheet({ operation, input, onClose, onSuccess, ...sheetProps }) {
  const mutation = useOperationMutation(operation, {
    onSuccess() {
      onClose();
      onSuccess?.();
    },
  });

  function handleClose() {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isDestructive
      isLoading={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate(input)}
      onClose={handleClose}
      {...sheetProps}
    />
  );
}
