import { useTranslation } from 'react-i18next';

import { FamilyHero } from './FamilyHero';

export function InvitationHeading({ preview, message }) {
  const { t } = useTranslation();
  const { ownerFirstName: name, groupName } = preview;
  return (
    <FamilyHero
      title={t('family.join.invitedBy', { name, groupName })}
      message={message}
      titleVariant="heading"
      pictureWidth={170}
    />
  );
}
