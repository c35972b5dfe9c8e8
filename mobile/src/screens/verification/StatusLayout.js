import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function StatusLayout(screenProps) {
  const { t } = useTranslation();
  return <Screen header={<ScreenHeader title={t('verification.title')} />} {...screenProps} />;
}
