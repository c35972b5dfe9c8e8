import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { useMemberProfile } from '../../hooks/discover/useMemberProfile';
import { RelationshipButton } from '../interests/RelationshipButton';

/** Sends or accepts an interest, or opens the chat, whatever the family advised. */
export function NextStepButton({ card }) {
  const { t } = useTranslation();
  const { query, isUnavailable } = useMemberProfile(card.userId);
  if (!query.data || isUnavailable) return null;
  const { state } = query.data.relationship;

  // Without the caption, "Accept" and "Withdraw" would seem to refer to the proposal.
  return (
    <>
      {['received', 'sent'].includes(state) && (
        <Text variant="secondary" align="center">
          {t(`profileDetail.notice.${state}`, { name: card.firstName })}
        </Text>
      )}
      <RelationshipButton member={query.data} />
    </>
  );
}
