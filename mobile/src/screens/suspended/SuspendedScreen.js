import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SupportRow } from '../../components/SupportRow';
import { useSession } from '../../contexts/SessionContext';

export function SuspendedScreen({ navigation }) {
  const { t } = useTranslation();
  const { user, signOut } = useSession();

  return (
    <Screen footer={<Button variant="outline" label={t('auth.signOut')} onPress={signOut} />}>
      <EmptyState
        icon="pause-circle-outline"
        tone="error"
        hasGarland={false}
        title={t('suspended.title')}
        message={t('suspended.message')}
      />
      {user.suspensionReason && (
        <Notice
          tone="error"
          title={t('suspended.reason')}
          message={t(`moderation.suspensionReason.${user.suspensionReason}`)}
        />
      )}
      <ListGroup>
        <SupportRow />
        <ListRow
          icon="people-outline"
          title={t('suspended.standards')}
          onPress={() => navigation.navigate('Legal', { document: 'standards' })}
        />
        <ListRow
          icon="trash-outline"
          title={t('suspended.deleteAccount')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
}
