import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useSession } from '../../contexts/SessionContext';

export function VerificationPromptScreen({ navigation }) {
  const { t } = useTranslation();
  const { profile } = useSession();
  const keyPrefix = `verification.prompt.${profile.verification}`;

  const footer = (
    <>
      <Button label={t(`${keyPrefix}.action`)} onPress={() => navigation.replace('Verification')} />
      <Button label={t('common.notNow')} variant="neutral" onPress={() => navigation.goBack()} />
    </>
  );

  return (
    <Sheet
      isOpen
      onClose={navigation.goBack}
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`)}
      footer={footer}
    >
      <Notice tone="secondary" icon="shield-checkmark" message={t('verification.prompt.reason')} />
    </Sheet>
  );
}
