import { DOCUMENT_TYPES } from '@toran/domain/verification';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { RadioRow } from '../../components/RadioRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { FactList } from './FactList';

const ICON_BY_DOCUMENT_TYPE = {
  passport: 'globe-outline',
  driving_licence: 'car-outline',
  national_id: 'id-card-outline',
  residence_permit: 'home-outline',
};
const ICON_BY_TIP = {
  number: 'eye-off-outline',
  aadhaar: 'finger-print-outline',
  headCovering: 'happy-outline',
};

export function DocumentStep({ documentType, onChange, onContinue }) {
  const { t } = useTranslation();
  const title = t('verification.document.question');

  return (
    <Screen
      header={<ScreenHeader title={t('verification.document.title')} />}
      footer={
        <Button
          label={t('verification.document.openCamera')}
          icon="camera"
          disabled={!documentType}
          onPress={onContinue}
        />
      }
    >
      <ListGroup
        title={title}
        caption={t('verification.document.anyCountry')}
        role="radiogroup"
        aria-label={title}
      >
        {DOCUMENT_TYPES.map(type => (
          <RadioRow
            key={type}
            icon={ICON_BY_DOCUMENT_TYPE[type]}
            title={t(`verification.documentType.${type}`)}
            isSelected={type === documentType}
            onPress={() => onChange(type)}
          />
        ))}
      </ListGroup>
      <FactList
        title={t('verification.document.tips')}
        keyPrefix="verification.document"
        iconByName={ICON_BY_TIP}
      />
    </Screen>
  );
}
