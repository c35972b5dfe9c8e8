import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

/** Lists `<keyPrefix>.<name>.title` and `.caption` for each entry of `iconByName`. */
export function FactList({ title, keyPrefix, iconByName }) {
  const { t } = useTranslation();
  return (
    <ListGroup title={title}>
      {Object.entries(iconByName).map(([name, icon]) => (
        <ListRow
          key={name}
          icon={icon}
          iconTone="secondary"
          isStrong
          title={t(`${keyPrefix}.${name}.title`)}
          caption={t(`${keyPrefix}.${name}.caption`)}
        />
      ))}
    </ListGroup>
  );
}
