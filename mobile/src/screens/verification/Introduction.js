import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FactList } from './FactList';
import { StatusHero } from './StatusHero';
import { StatusLayout } from './StatusLayout';

const ICON_BY_FACT = {
  steps: 'camera-outline',
  audience: 'eye-off-outline',
  deletion: 'trash-outline',
};

export function Introduction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footer = (
    <>
      <Button
        label={t('verification.start')}
        onPress={() => navigation.navigate('VerificationCapture')}
      />
      <Button label={t('common.notNow')} variant="text" onPress={() => navigation.goBack()} />
    </>
  );

  return (
    <StatusLayout footer={footer}>
      <StatusHero
        icon="shield-checkmark-outline"
        title={t('verification.intro.title')}
        message={t('verification.intro.message')}
      />
      <FactList keyPrefix="verification.intro" iconByName={ICON_BY_FACT} />
    </StatusLayout>
  );
}
