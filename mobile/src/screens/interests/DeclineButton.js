import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { InterestConfirmSheet } from './InterestConfirmSheet';

export function DeclineButton({ member, isCompact = false }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const openSheet = () => setIsConfirming(true);

  return (
    <>
      {isCompact ? (
        <IconButton
          icon="close"
          variant="muted"
          label={t('interests.decline.label', { name: member.firstName })}
          onPress={openSheet}
        />
      ) : (
        <Button variant="neutral" label={t('interests.decline.action')} onPress={openSheet} />
      )}
      <InterestConfirmSheet
        actionName="decline"
        member={member}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
