import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useSession } from '../../contexts/SessionContext';
import { useFamilyGroups } from '../../hooks/family/useFamilyGroups';
import { FamilySkeleton } from './FamilySkeleton';
import { RelativeHome } from './RelativeHome';
import { SeekerHome } from './SeekerHome';

export function FamilyScreen() {
  const { t } = useTranslation();
  const { profile } = useSession();
  const groupsQuery = useFamilyGroups();

  return (
    <Screen header={<TabHeader title={t('tabs.family')} />}>
      <QueryBoundary query={groupsQuery} skeleton={<FamilySkeleton />}>
        {groups => (profile ? <SeekerHome groups={groups} /> : <RelativeHome groups={groups} />)}
      </QueryBoundary>
    </Screen>
  );
}
