// The state of a Sacred Connect pair, and what each of the two may know of it.

export const SACRED_ACTIONS = ['connect', 'skip', 'reveal', 'retract'];
export const OTHER_SIDE = { a: 'b', b: 'a' };

/** Returns 'a' or 'b', the prefix of the fields of `candidate` that belong to `userId`. */
export function getSide(candidate, userId) {
  return candidate.userAId === userId ? 'a' : 'b';
}

/**
 * Returns the state of one side's card, or null if that side has no card. It depends on the other
 * side only through `wasMutual` and a double reveal, so a one-sided action is never observable.
 */
export function getCardState(candidate, side) {
  const action = candidate[`${side}Action`];
  if (action === 'skip') return null;
  if (candidate.state === 'revealed') return 'revealed';
  if (candidate.wasMutual) return candidate[`${side}Reveal`] ? 'revealSent' : 'mutual';
  return action === 'connect' ? 'waiting' : 'new';
}

function getSideChanges(cardState, side, action) {
  if (action === 'skip') return { [`${side}Action`]: 'skip' };
  if (action === 'connect' && cardState === 'new') return { [`${side}Action`]: 'connect' };
  if (action === 'reveal' && cardState === 'mutual') return { [`${side}Reveal`]: true };
  if (action === 'retract' && cardState === 'revealSent') return { [`${side}Reveal`]: false };
  return {};
}

function getPairState({ state, aAction, bAction, aReveal, bReveal }) {
  if (state === 'revealed') return 'revealed';
  if (aAction === 'skip' || bAction === 'skip') return 'closed';
  if (aAction === 'none' || bAction === 'none') return 'pending';
  return aReveal && bReveal ? 'revealed' : 'mutual';
}

/**
 * Returns `candidate` after `action` by `side`. An action that does not apply in the card's state
 * changes nothing, which makes a retry safe. Skipping a revealed card only dismisses it.
 */
export function applySacredAction(candidate, side, action) {
  const changed = { ...candidate, ...getSideChanges(getCardState(candidate, side), side, action) };
  const state = getPairState(changed);
  return { ...changed, state, wasMutual: candidate.wasMutual || state === 'mutual' };
}

/** Returns `candidate` closed for good, without a card on either side. */
export function closePair(candidate) {
  return applySacredAction(applySacredAction(candidate, 'a', 'skip'), 'b', 'skip');
}

/**
 * Returns `candidate` closed for good after `blockerSide` has blocked the other's profile. A card
 * that the blocker already holds stays, as after a skip by the other side: its removal would show
 * the blocker whose card it was.
 */
export function applyProfileBlock(candidate, blockerSide) {
  return candidate[`${blockerSide}CardId`]
    ? applySacredAction(candidate, OTHER_SIDE[blockerSide], 'skip')
    : closePair(candidate);
}
