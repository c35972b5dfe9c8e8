import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

const ICON_BY_STEP = {
  checkIn: 'location-outline',
  connect: 'eye-off-outline',
  reveal: 'sparkles-outline',
};

export function HowItWorks() {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {Object.entries(ICON_BY_STEP).map(([step, icon]) => (
        <ListRow
          key={step}
          icon={icon}
          iconTone="accent"
          isStrong
          title={t(`sacredConnect.steps.${step}.title`)}
          caption={t(`sacredConnect.steps.${step}.message`)}
        />
      ))}
    </ListGroup>
  );
}
