import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useToast } from '../../components/ToastProvider';
import { useInterestMutation } from '../../hooks/interests/useInterestMutation';
import { useVerificationGate } from '../../hooks/useVerificationGate';
import { InterestConfirmSheet } from './InterestConfirmSheet';

/** Returns whether `RelationshipButton` renders anything for `relationship`. */
export function hasRelationshipAction({ state, contactKind }) {
  return state === 'none' ? contactKind !== null : ['matched', 'received', 'sent'].includes(state);
}

function SendButton({ member, contactKind, isCompact, ...buttonProps }) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const requireVerification = useVerificationGate();
  const mutation = useInterestMutation('sendInterest', {
    // A crossed interest is announced by the match screen instead.
    onSuccess: ({ matchId }) =>
      !matchId && showToast(t(`interests.sentToast.${contactKind}`, { name: member.firstName })),
    onError: showErrorToast,
  });
  return (
    <Button
      {...buttonProps}
      variant={isCompact ? 'tonal' : 'primary'}
      icon={isCompact ? undefined : { interest: 'heart', hello: 'hand-left' }[contactKind]}
      label={t(`interests.send.${contactKind}`)}
      isLoading={mutation.isPending}
      onPress={() => requireVerification() && mutation.mutate({ userId: member.userId })}
    />
  );
}

function AcceptButton({ member, isCompact, ...buttonProps }) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const requireVerification = useVerificationGate();
  const mutation = useInterestMutation('acceptInterest', { onError: showErrorToast });
  return (
    <Button
      {...buttonProps}
      icon={isCompact ? undefined : 'heart'}
      label={t('interests.accept')}
      isLoading={mutation.isPending}
      onPress={() => requireVerification() && mutation.mutate({ userId: member.userId })}
    />
  );
}

function WithdrawButton({ member, ...buttonProps }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        {...buttonProps}
        variant="neutral"
        label={t('interests.withdraw.action')}
        onPress={() => setIsConfirming(true)}
      />
      <InterestConfirmSheet
        actionName="withdraw"
        member={member}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

/**
 * The next step with `member` (`{ userId, firstName, relationship }`): send, withdraw or accept an
 * interest, or open the chat. After an acceptance, `MatchWatcher` opens the match screen.
 */
export function RelationshipButton({
  member,
  contactKind = member.relationship.contactKind,
  isCompact = false,
  style,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, matchId } = member.relationship;
  const buttonProps = { size: isCompact ? 'small' : 'regular', style };

  if (!hasRelationshipAction(member.relationship)) return null;
  if (state === 'sent') return <WithdrawButton {...buttonProps} member={member} />;
  if (state === 'received')
    return <AcceptButton {...buttonProps} member={member} isCompact={isCompact} />;
  if (state === 'none')
    return (
      <SendButton
        {...buttonProps}
        member={member}
        contactKind={contactKind}
        isCompact={isCompact}
      />
    );
  return (
    <Button
      {...buttonProps}
      variant={isCompact ? 'tonal' : 'primary'}
      icon={isCompact ? undefined : 'chatbubble-ellipses'}
      label={t('interests.openChat')}
      onPress={() =>
        navigation.navigate('Conversation', { conversationId: matchId }, { pop: true })
      }
    />
  );
}
