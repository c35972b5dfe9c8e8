import { useFamilyPeople } from '../../hooks/family/useFamilyGroups';
import { GroupCard } from './GroupCard';
import { GroupProposals } from './GroupProposals';

export function GroupSummary({ group }) {
  const getPerson = useFamilyPeople(group);
  return (
    <>
      <GroupCard group={group} getPerson={getPerson} />
      <GroupProposals group={group} getPerson={getPerson} isSummary />
    </>
  );
}
