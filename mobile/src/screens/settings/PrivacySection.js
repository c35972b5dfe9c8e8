import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListGroup } from '../../components/ListGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useToast } from '../../components/ToastProvider';
import { useSession } from '../../contexts/SessionContext';
import { useVisibilitySetting } from '../../hooks/settings/useVisibilitySetting';
import { LinkRow } from './LinkRow';

function VisibilityRow({ fieldName, value, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <SwitchRow
      title={t(`settings.privacy.${fieldName}.title`)}
      caption={t(`settings.privacy.${fieldName}.${value ? 'on' : 'off'}`)}
      value={value}
      {...rowProps}
    />
  );
}

function VisibilitySwitch({ fieldName, icon }) {
  const { showErrorToast } = useToast();
  const { value, saveValue } = useVisibilitySetting(fieldName);
  return (
    <VisibilityRow
      fieldName={fieldName}
      icon={icon}
      value={value}
      onValueChange={nextValue => saveValue(nextValue, { onError: showErrorToast })}
    />
  );
}

function PauseSwitch() {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const { value, saveValue, isSaving, error, clearError } = useVisibilitySetting('isPaused');
  const [isConfirming, setIsConfirming] = useState(false);

  function handleValueChange(shouldPause) {
    if (shouldPause) {
      clearError();
      setIsConfirming(true);
    } else {
      saveValue(false, { onError: showErrorToast });
    }
  }

  return (
    <>
      <VisibilityRow
        fieldName="isPaused"
        icon="pause"
        value={value}
        onValueChange={handleValueChange}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('settings.privacy.pause.title')}
        message={t('settings.privacy.pause.message')}
        confirmLabel={t('settings.privacy.pause.confirm')}
        isLoading={isSaving}
        error={error}
        onConfirm={() => saveValue(true, { onSuccess: () => setIsConfirming(false) })}
      />
    </>
  );
}

export function PrivacySection() {
  const { t } = useTranslation();
  const { userId } = useSession();

  return (
    <ListGroup title={t('settings.privacy.title')}>
      <VisibilitySwitch fieldName="showInPlaces" icon="location-outline" />
      <VisibilitySwitch fieldName="showCity" icon="business-outline" />
      <PauseSwitch />
      <LinkRow
        title={t('settings.privacy.previewProfile')}
        icon="eye-outline"
        routeName="ProfileDetail"
        params={{ userId }}
      />
      <LinkRow
        title={t('settings.privacy.myCheckIns')}
        icon="footsteps-outline"
        routeName="MyCheckIns"
      />
      <LinkRow
        title={t('settings.privacy.blockedPeople')}
        icon="ban-outline"
        routeName="BlockedPeople"
      />
    </ListGroup>
  );
}
