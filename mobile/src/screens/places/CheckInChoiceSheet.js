import { canUseSacredConnect } from '@toran/domain/checkIns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { OptionGroup } from '../../components/OptionGroup';
import { useSession } from '../../contexts/SessionContext';

const ICON_BY_CHOICE = {
  private: 'lock-closed-outline',
  listed: 'people-outline',
  sacred: 'sparkles-outline',
};

/** `private` is absent once `showInPlaces` is on, because that setting applies to every place. */
export function listCheckInChoices(profile) {
  return [
    !profile.showInPlaces && 'private',
    'listed',
    canUseSacredConnect(profile) && 'sacred',
  ].filter(Boolean);
}

/** Asks how the member appears, before they are ever listed. `onConfirm` gets operation input. */
export function CheckInChoiceSheet({ onConfirm, ...sheetProps }) {
  const { t } = useTranslation();
  const { profile } = useSession();
  const choices = listCheckInChoices(profile);
  const [selectedChoice, setSelectedChoice] = useState(null);
  const choice = choices.includes(selectedChoice) ? selectedChoice : choices[0];

  function getCaption(value) {
    if (value !== 'listed') return t(`places.choice.${value}.caption`);
    if (profile.verification !== 'verified') return t('places.choice.listed.unverifiedCaption');
    return t(
      profile.showInPlaces ? 'places.choice.listed.caption' : 'places.choice.listed.firstCaption'
    );
  }

  return (
    <ConfirmSheet
      title={t('places.choice.title')}
      message={t('places.choice.message')}
      confirmLabel={t('places.choice.confirm')}
      onConfirm={() =>
        onConfirm({
          isSacredConnectOn: choice === 'sacred',
          shouldShowInPlaces: choice === 'listed',
        })
      }
      {...sheetProps}
    >
      <OptionGroup
        value={choice}
        onChange={setSelectedChoice}
        options={choices.map(value => ({
          value,
          icon: ICON_BY_CHOICE[value],
          label: t(`places.choice.${value}.label`),
          caption: getCaption(value),
        }))}
      />
    </ConfirmSheet>
  );
}
