import { useMemberProfile } from '../../hooks/discover/useMemberProfile';
import { RelationshipButton } from '../interests/RelationshipButton';

/** Sends or accepts an interest, or opens the chat, whatever the family advised. */
export function NextStepButton({ card }) {
  const { query, isUnavailable } = useMemberProfile(card.userId);
  if (!query.data || isUnavailable) return null;
  return <RelationshipButton member={query.data} />;
}
