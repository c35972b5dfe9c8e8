import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useSession } from '../../contexts/SessionContext';

export function BrowseButton({ variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = useSession();
  const homeTabName = profile.intent === 'community' ? 'MyCity' : 'Discover';

  return (
    <Button
      label={t('verification.browse')}
      variant={variant}
      onPress={() => navigation.popTo('Tabs', { screen: homeTabName })}
    />
  );
}
