import { useMutation } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';

import { useToast } from '../../components/ToastProvider';
import { useServices } from '../../contexts/ServicesContext';

/** Returns a mutation that fetches the account's data and opens the share sheet with the file. */
export function useDataExport() {
  const { api, shareService } = useServices();
  const { showErrorToast } = useToast();

  async function shareAccountData() {
    const accountData = await api.callOperation('exportAccount');
    await shareService.shareFile({
      fileName: `toran-data-${lightFormat(accountData.exportedAt, 'yyyy-MM-dd')}.json`,
      contents: JSON.stringify(accountData, null, 2),
      mimeType: 'application/json',
    });
  }

  return useMutation({ mutationFn: shareAccountData, onError: showErrorToast });
}
