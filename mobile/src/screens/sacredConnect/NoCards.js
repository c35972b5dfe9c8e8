import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { HowItWorks } from './HowItWorks';

const openPlaces = navigation => navigation.popTo('Tabs', { screen: 'Places' });

const NEXT_STEP_BY_REASON = {
  unverified: navigation => navigation.navigate('Verification'),
  communityOnly: navigation => navigation.navigate('EditProfile'),
  paused: navigation => navigation.navigate('Settings'),
  noPlaces: openPlaces,
  noPeople: openPlaces,
};

export function NoCards({ reason }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        icon="sparkles"
        tone="accent"
        hasGarland={reason !== 'noPlaces'}
        title={t(`sacredConnect.empty.${reason}.title`)}
        message={t(`sacredConnect.empty.${reason}.message`)}
        actionLabel={t(`sacredConnect.empty.${reason}.action`)}
        onAction={() => NEXT_STEP_BY_REASON[reason](navigation)}
      />
      {reason === 'noPlaces' && <HowItWorks />}
    </>
  );
}
