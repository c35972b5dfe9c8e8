import { useNavigation } from '@react-navigation/native';
import {
  REINSTATEMENT_REASONS,
  REVOCATION_REASONS,
  SUSPENSION_REASONS,
} from '@toran/domain/moderation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/ToastProvider';
import { useModerationAction } from '../../hooks/moderation/useModerationAction';
import { ReasonSheet } from './ReasonSheet';

const ACTIONS = [
  {
    name: 'revoke',
    operation: 'revokeVerification',
    icon: 'shield-outline',
    reasons: REVOCATION_REASONS,
    noteKey: 'moderation.memberNote',
    isDestructive: true,
    isAvailable: account => account.verification === 'verified',
  },
  {
    name: 'suspend',
    operation: 'suspendAccount',
    icon: 'ban',
    reasons: SUSPENSION_REASONS,
    noteKey: 'moderation.staffNote',
    isDestructive: true,
    isAvailable: account => account.status === 'active' && account.role !== 'moderator',
  },
  {
    name: 'reinstate',
    operation: 'reinstateAccount',
    icon: 'refresh',
    reasons: REINSTATEMENT_REASONS,
    noteKey: 'moderation.staffNote',
    isDestructive: false,
    isAvailable: account => account.status === 'suspended',
  },
];

export function AccountActions({ account }) {
  const { userId } = account;
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const navigation = useNavigation();
  const [openActionName, setOpenActionName] = useState(null);
  const grant = useModerationAction('grantVerificationAttempt', {
    onSuccess: () => showToast(t('moderation.grant.done')),
    onError: error => showErrorToast(error),
  });
  const actions = ACTIONS.filter(action => action.isAvailable(account));
  const canGrant = account.verification === 'rejected' && account.remainingAttemptCount === 0;

  return (
    <>
      <ListGroup>
        <ListRow
          icon="list"
          title={t('moderation.account.auditLog')}
          onPress={() => navigation.push('AccountAuditLog', { userId })}
        />
        {canGrant && (
          <ListRow
            icon="add-circle-outline"
            iconTone="secondary"
            title={t('moderation.grant.action')}
            hasChevron={false}
            isLoading={grant.isPending}
            onPress={() => grant.mutate({ userId })}
          />
        )}
        {actions.map(({ name, icon, isDestructive }) => (
          <ListRow
            key={name}
            icon={icon}
            iconTone={isDestructive ? 'error' : 'secondary'}
            isDestructive={isDestructive}
            title={t(`moderation.${name}.action`)}
            onPress={() => setOpenActionName(name)}
          />
        ))}
      </ListGroup>
      {actions.map(({ name, operation, reasons, noteKey, isDestructive }) => (
        <ReasonSheet
          key={name}
          isOpen={openActionName === name}
          onClose={() => setOpenActionName(null)}
          onSuccess={() => showToast(t(`moderation.${name}.done`))}
          operation={operation}
          input={{ userId }}
          reasons={reasons}
          keyPrefix={`moderation.${name}`}
          noteLabel={t(noteKey)}
          isDestructive={isDestructive}
        />
      ))}
    </>
  );
}
