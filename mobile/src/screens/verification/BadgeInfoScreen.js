import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { Sheet } from '../../components/Sheet';
import { FactList } from './FactList';

const ICON_BY_FACT = {
  identity: 'id-card-outline',
  face: 'person-circle-outline',
  changes: 'refresh-outline',
};

export function BadgeInfoScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen
      onClose={navigation.goBack}
      title={t('verification.badge.title')}
      message={t('verification.badge.message')}
      footer={
        <Button label={t('common.done')} variant="neutral" onPress={() => navigation.goBack()} />
      }
    >
      <FactList keyPrefix="verification.badge" iconByName={ICON_BY_FACT} />
      <Footnote icon="information-circle-outline" text={t('verification.badge.limits')} />
    </Sheet>
  );
}
