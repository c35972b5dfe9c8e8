import { getProposalResult } from '@toran/domain/proposalOutcome';
import { getPendingVoterIds } from '@toran/domain/proposalState';

const WORD_JOINER = '\u2060';
const TONE_BY_STATUS = { approved: 'secondary', open: 'accent' };

export function getProposalTone({ status }) {
  return TONE_BY_STATUS[status] ?? 'neutral';
}

/** Translates `<keyPrefix>.<result>` with the totals of `proposal`. */
export function formatResult(t, keyPrefix, proposal) {
  const { approveCount, declineCount } = proposal;
  const text = t(`${keyPrefix}.${getProposalResult(proposal)}`, { approveCount, declineCount });
  // A line may otherwise break after the dash of "2–1".
  return text.replace('–', `–${WORD_JOINER}`);
}

export function formatCardName(t, { firstName, age }) {
  return t('common.nameAndAge', { name: firstName, age });
}

/** Returns "Leicester · Jain · 88%"; `percentKey` selects the wording of the last fact. */
export function formatCardFacts(t, { city, tradition, compatibility }, percentKey) {
  return [city, t(`profile.tradition.${tradition}`), t(percentKey, { percent: compatibility })]
    .filter(Boolean)
    .join(' · ');
}

/** Returns "2 approve · waiting for Nirav" for an open proposal. */
export function formatProgress(t, proposal, getPerson) {
  const { approveCount, declineCount, voterIds } = proposal;
  if (voterIds.length === 0) return t('family.tally.noVoters');
  if (approveCount + declineCount === 0) return t('family.tally.noVotesYet');

  const pendingIds = getPendingVoterIds(proposal);
  return [
    approveCount > 0 && t('family.tally.approveCount', { count: approveCount }),
    declineCount > 0 && t('family.tally.declineCount', { count: declineCount }),
    pendingIds.length === 1
      ? t('family.tally.waitingForName', { name: getPerson(pendingIds[0]).firstName })
      : t('family.tally.waitingCount', { count: pendingIds.length }),
  ]
    .filter(Boolean)
    .join(' · ');
}
