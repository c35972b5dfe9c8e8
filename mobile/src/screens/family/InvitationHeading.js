import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { FamilyHero } from './FamilyHero';

export function InvitationHeading({ preview, message, isFull = preview.isFull }) {
  const { t } = useTranslation();
  const { ownerFirstName: name, groupName } = preview;
  return (
    <>
      <FamilyHero
        title={t('family.join.invitedBy', { name, groupName })}
        message={message}
        titleVariant="heading"
        pictureWidth={170}
      />
      {isFull && <Notice tone="error" message={t('errors.GROUP_FULL')} />}
    </>
  );
}
