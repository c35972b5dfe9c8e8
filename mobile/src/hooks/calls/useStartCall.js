import { getPeerIdFromPairId } from '@toran/domain/pairId';

import { useToast } from '../../components/ToastProvider';
import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { useVerificationGate } from '../useVerificationGate';

/** Returns `startCall(kind)` for a conversation. */
export function useStartCall(conversationId) {
  const { callService } = useServices();
  const { userId } = useSession();
  const { showErrorToast } = useToast();
  const requireVerification = useVerificationGate();

  return function startCall(kind) {
    if (!requireVerification()) return;
    try {
      callService.start({
        conversationId,
        peerId: getPeerIdFromPairId(conversationId, userId),
        kind,
      });
    } catch (error) {
      showErrorToast(error);
    }
  };
}
