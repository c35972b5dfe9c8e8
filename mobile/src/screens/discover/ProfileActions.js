import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useVerificationGate } from '../../hooks/useVerificationGate';
import { DeclineButton } from '../interests/DeclineButton';
import { hasRelationshipAction, RelationshipButton } from '../interests/RelationshipButton';

export function hasProfileActions({ relationship }) {
  return (
    relationship.state === 'self' || relationship.canPropose || hasRelationshipAction(relationship)
  );
}

export function ProfileActions({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireVerification = useVerificationGate();
  const { relationship, userId } = member;

  if (relationship.state === 'self') {
    return (
      <Button
        variant="tonal"
        label={t('profileDetail.edit')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    );
  }

  const proposeButton = relationship.canPropose && (
    <Button
      variant="tonal"
      label={t('profileDetail.propose')}
      onPress={() =>
        requireVerification() && navigation.navigate('Propose', { candidateUserId: userId })
      }
    />
  );
  if (relationship.state === 'received') {
    return (
      <>
        {proposeButton}
        <ButtonRow>
          <DeclineButton member={member} />
          <RelationshipButton member={member} />
        </ButtonRow>
      </>
    );
  }
  return (
    <ButtonRow>
      {proposeButton}
      {hasRelationshipAction(relationship) && <RelationshipButton member={member} />}
    </ButtonRow>
  );
}
