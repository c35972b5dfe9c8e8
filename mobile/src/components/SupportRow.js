import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAppConfig } from '../hooks/useAppConfig';
import { ListRow } from './ListRow';
import { useToast } from './ToastProvider';

/** Opens the mail app at the support address, or copies the address if there is no mail app. */
export function SupportRow() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { data: config, isFetching, refetch } = useAppConfig();

  async function contactSupport() {
    try {
      await Linking.openURL(`mailto:${config.supportEmail}`);
    } catch {
      await Clipboard.setStringAsync(config.supportEmail);
      showToast(t('common.copied'));
    }
  }

  return (
    <ListRow
      icon="mail-outline"
      title={t('app.contactSupport')}
      caption={config?.supportEmail}
      isLoading={!config && isFetching}
      onPress={config ? contactSupport : () => refetch()}
    />
  );
}
