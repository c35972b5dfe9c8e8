import { useTranslation } from 'react-i18next';

import { ArchFrame } from '../../components/ArchFrame';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { BlurredPhoto } from './CardPortrait';

export function OtherCards({ cards, onSelect }) {
  const { t } = useTranslation();
  if (cards.length === 0) return null;

  return (
    <ListGroup title={t('sacredConnect.otherCards')}>
      {cards.map(card => (
        <ListRow
          key={card.id}
          isStrong
          left={
            <ArchFrame width={36} tone="neutral">
              <BlurredPhoto card={card} />
            </ArchFrame>
          }
          title={t('sacredConnect.cardSummary', {
            tradition: t(`profile.tradition.${card.tradition}`),
            ...card.ageRange,
          })}
          caption={t(`sacredConnect.card.${card.state}.title`)}
          onPress={() => onSelect(card.id)}
        />
      ))}
    </ListGroup>
  );
}
