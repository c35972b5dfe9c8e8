import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { useAccountDeletion } from '../../hooks/settings/useAccountDeletion';
import { AUDIENCE } from '../../navigation/audiences';
import { ConfirmIdentity } from '../auth/ConfirmIdentity';
import { DataExportRow } from './DataExportRow';

const ICON_BY_ITEM = {
  account: 'key-outline',
  profile: 'person-outline',
  activity: 'heart-outline',
  family: 'people-outline',
  messages: 'chatbubble-outline',
  totals: 'stats-chart-outline',
  reports: 'flag-outline',
  audit: 'list-outline',
  address: 'ban-outline',
};

function listAffectedItems({ user, profile }) {
  const suspensionItems = user.status === 'suspended' ? ['address'] : [];
  if (user.role === 'moderator') {
    return { removedItems: ['account'], retainedItems: ['audit'] };
  }
  if (!profile) {
    return { removedItems: ['account', 'family'], retainedItems: ['totals', ...suspensionItems] };
  }
  return {
    removedItems: ['profile', 'activity', 'family', 'account'],
    retainedItems: ['messages', 'totals', 'reports', ...suspensionItems],
  };
}

function ItemGroup({ title, items }) {
  const { t } = useTranslation();
  return (
    <ListGroup title={title}>
      {items.map(item => (
        <ListRow
          key={item}
          icon={ICON_BY_ITEM[item]}
          title={t(`settings.deletion.items.${item}`)}
        />
      ))}
    </ListGroup>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const { step, changeStep, deleteAccount, isDeleting, error } = useAccountDeletion();
  const { removedItems, retainedItems } = listAffectedItems(session);
  const title = t('settings.deletion.title');

  if (step === 'reauthentication') {
    return (
      <Screen header={<ScreenHeader title={title} onBack={() => changeStep('overview')} />}>
        <ConfirmIdentity onConfirmed={() => changeStep('confirmation')} />
      </Screen>
    );
  }
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <Button
          label={t('settings.deletion.start')}
          variant="danger"
          onPress={() => changeStep('confirmation')}
        />
      }
    >
      <Text variant="secondary">{t('settings.deletion.introduction')}</Text>
      {session.audience === AUDIENCE.MEMBER && !session.profile.isPaused && (
        <Notice tone="accent" icon="pause-circle" message={t('settings.deletion.pauseInstead')} />
      )}
      <ItemGroup title={t('settings.deletion.removed')} items={removedItems} />
      <ItemGroup title={t('settings.deletion.retained')} items={retainedItems} />
      <ListGroup title={t('settings.deletion.beforeYouGo')}>
        <DataExportRow />
      </ListGroup>
      <ConfirmSheet
        isOpen={step === 'confirmation'}
        onClose={() => changeStep('overview')}
        title={t('settings.deletion.confirmTitle')}
        message={t('settings.deletion.confirmMessage')}
        confirmLabel={t('settings.deletion.confirm')}
        cancelLabel={t('settings.deletion.keep')}
        isDestructive
        isLoading={isDeleting}
        error={error}
        onConfirm={deleteAccount}
      />
    </Screen>
  );
}
