import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { getAccountName, getAccountNameAndAge } from './accountName';

// Below this window width, divided by the font scale, a tag beside the name would squeeze it.
const MIN_WIDTH_FOR_TAG = 300;

/** `tag` is `{ label, tone }` or null. */
export function AccountRow({ account, caption, tag, ...rowProps }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isTagBeside = width / fontScale >= MIN_WIDTH_FOR_TAG;

  return (
    <ListRow
      isStrong
      left={<Avatar photo={account.photo} name={getAccountName(t, account)} />}
      title={getAccountNameAndAge(t, account)}
      caption={tag && !isTagBeside ? `${caption}\n${tag.label}` : caption}
      right={tag && isTagBeside ? <Tag {...tag} /> : null}
      {...rowProps}
    />
  );
}
