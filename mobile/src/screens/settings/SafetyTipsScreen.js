import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SupportRow } from '../../components/SupportRow';

const ICON_BY_TIP = {
  money: 'wallet-outline',
  details: 'lock-closed-outline',
  videoCall: 'videocam-outline',
  meeting: 'cafe-outline',
  choice: 'hand-left-outline',
  report: 'flag-outline',
};

export function SafetyTipsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.safety.title')} />}>
      <Notice tone="secondary" icon="shield-checkmark" message={t('settings.safety.badge')} />
      <ListGroup>
        {Object.entries(ICON_BY_TIP).map(([tip, icon]) => (
          <ListRow
            key={tip}
            icon={icon}
            isStrong
            title={t(`settings.safety.${tip}.title`)}
            caption={t(`settings.safety.${tip}.text`)}
          />
        ))}
      </ListGroup>
      <ListGroup title={t('settings.safety.needHelp')} caption={t('settings.safety.emergency')}>
        <SupportRow />
      </ListGroup>
    </Screen>
  );
}
