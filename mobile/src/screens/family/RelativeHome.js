import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { useDueProposals } from '../../hooks/family/useProposals';
import { GroupSummary } from './GroupSummary';

/** The home of a family-only account. Groups that await a vote come first. */
export function RelativeHome({ groups }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dueGroupIds = useDueProposals().map(proposal => proposal.groupId);
  const sortedGroups = [...groups].sort(
    (groupA, groupB) => dueGroupIds.includes(groupB.id) - dueGroupIds.includes(groupA.id)
  );
  const hasGroups = groups.length > 0;

  return (
    <>
      {sortedGroups.map(group => (
        <GroupSummary key={group.id} group={group} />
      ))}
      {!hasGroups && (
        <EmptyState
          icon="people"
          tone="accent"
          title={t('family.home.noGroupTitle')}
          message={t('family.home.noGroupMessage')}
        />
      )}
      <Button
        label={hasGroups ? t('family.home.joinAnother') : t('family.home.haveInvite')}
        variant={hasGroups ? 'tonal' : 'primary'}
        size="large"
        onPress={() => navigation.navigate('JoinFamily')}
      />
      <Button
        label={t('family.home.becomeMember')}
        variant="outline"
        size="large"
        onPress={() => navigation.navigate('Onboarding')}
      />
      {hasGroups && <Footnote text={t('family.home.becomeMemberCaption')} align="center" />}
    </>
  );
}
