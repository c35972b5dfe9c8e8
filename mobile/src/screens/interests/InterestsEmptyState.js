import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useSession } from '../../contexts/SessionContext';

export function InterestsEmptyState({ direction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const homeTabName = useSession().profile.intent === 'community' ? 'MyCity' : 'Discover';
  return (
    <EmptyState
      icon={direction === 'received' ? 'heart-outline' : 'paper-plane-outline'}
      title={t(`interests.empty.${direction}.title`)}
      message={t(`interests.empty.${direction}.message`)}
      actionLabel={t('interests.empty.action')}
      onAction={() => navigation.navigate(homeTabName)}
    />
  );
}
