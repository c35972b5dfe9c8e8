import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useDataExport } from '../../hooks/settings/useDataExport';

export function DataExportRow() {
  const { t } = useTranslation();
  const dataExport = useDataExport();
  return (
    <ListRow
      title={t('settings.account.export')}
      caption={t('settings.account.exportCaption')}
      icon="download-outline"
      isLoading={dataExport.isPending}
      onPress={() => dataExport.mutate()}
    />
  );
}
