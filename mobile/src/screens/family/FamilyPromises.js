import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

export function FamilyPromises() {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow icon="eye-outline" title={t('family.promises.onlyProposed')} />
      <ListRow icon="lock-closed-outline" title={t('family.promises.noChats')} />
      <ListRow icon="hand-left-outline" title={t('family.promises.advice')} />
    </ListGroup>
  );
}
