import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { getAccountName, getAccountNameAndAge } from './accountName';
import { TaggedRow } from './TaggedRow';

export function AccountRow({ account, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <TaggedRow
      isStrong
      left={<Avatar photo={account.photo} name={getAccountName(t, account)} />}
      title={getAccountNameAndAge(t, account)}
      {...rowProps}
    />
  );
}
