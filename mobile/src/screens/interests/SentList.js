import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/PagedList';
import { useInterestList } from '../../hooks/interests/useInterests';
import { useDateFormat } from '../../hooks/useDateFormat';
import { MemberRow } from '../discover/MemberRow';
import { joinFacts } from '../discover/memberText';
import { FamilyMarker } from '../family/FamilyMarker';
import { InterestsEmptyState } from './InterestsEmptyState';
import { RelationshipButton } from './RelationshipButton';

function SentRow({ member }) {
  const { t } = useTranslation();
  const { formatDate, formatTimeLeft } = useDateFormat();
  const { state, cooldownEndsAt } = member.relationship;
  const caption = joinFacts([
    t(`interests.status.${state === 'matched' ? 'accepted' : member.status}`),
    state === 'sent' && formatTimeLeft(member.expiresAt),
    state === 'declined' && t('interests.sendAgainFrom', { date: formatDate(cooldownEndsAt) }),
  ]);

  return (
    <MemberRow
      member={member}
      caption={caption}
      marker={<FamilyMarker userId={member.userId} variant="compact" />}
      action={<RelationshipButton key={member.userId} member={member} isCompact />}
    />
  );
}

function renderRow({ item }) {
  return <SentRow member={item} />;
}

export function SentList() {
  return (
    <PagedList
      {...useInterestList('sent')}
      renderItem={renderRow}
      hasDividers
      emptyState={<InterestsEmptyState direction="sent" />}
    />
  );
}
