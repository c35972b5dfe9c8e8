import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { SupportRow } from '../../components/SupportRow';
import { LinkRow } from './LinkRow';

const ICON_BY_LEGAL_DOCUMENT = {
  standards: 'people-outline',
  privacy: 'lock-closed-outline',
  terms: 'document-text-outline',
};

export function HelpSection() {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('settings.help.title')}>
      <LinkRow title={t('settings.safety.title')} icon="shield-outline" routeName="SafetyTips" />
      <SupportRow />
      {Object.entries(ICON_BY_LEGAL_DOCUMENT).map(([document, icon]) => (
        <LinkRow
          key={document}
          title={t(`settings.legal.${document}`)}
          icon={icon}
          routeName="Legal"
          params={{ document }}
        />
      ))}
      <LinkRow title={t('settings.credits.title')} icon="map-outline" routeName="DataCredits" />
    </ListGroup>
  );
}
