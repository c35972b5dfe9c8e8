import { useTranslation } from 'react-i18next';

import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSession } from '../../contexts/SessionContext';

export function SignInMethodsScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const openMethod = method => navigation.navigate('ChangeSignInMethod', { method });

  return (
    <Screen header={<ScreenHeader title={t('auth.methods.title')} />}>
      <ListGroup>
        <ListRow
          icon="mail-outline"
          title={t('auth.emailAddress')}
          caption={user.email ?? t('auth.methods.notAdded')}
          onPress={() => openMethod('email')}
        />
        <ListRow
          icon="call-outline"
          title={t('auth.mobileNumber')}
          caption={user.phoneNumber ?? t('auth.methods.notAdded')}
          onPress={() => openMethod('phone')}
        />
        {user.email && (
          <ListRow
            icon="key-outline"
            title={t('auth.password')}
            caption={t(user.hasPassword ? 'auth.methods.changePassword' : 'auth.methods.notAdded')}
            onPress={() => openMethod('password')}
          />
        )}
      </ListGroup>
      <Footnote icon="lock-closed-outline" text={t('auth.methods.privacy')} />
    </Screen>
  );
}
