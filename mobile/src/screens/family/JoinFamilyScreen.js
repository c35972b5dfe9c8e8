import { parseInviteCode } from '@toran/domain/inviteCode';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePendingRoute } from '../../contexts/PendingRouteContext';
import { useSession } from '../../contexts/SessionContext';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import { CodeSignInForm } from '../auth/CodeSignInForm';
import { FamilySkeleton } from './FamilySkeleton';
import { InvitationHeading } from './InvitationHeading';
import { InviteCodeForm } from './InviteCodeForm';
import { JoinForm } from './JoinForm';
import { LanguagePicker } from './LanguagePicker';

function InviteSignIn({ header, code, preview }) {
  const { t } = useTranslation();
  const { setPendingRoute } = usePendingRoute();
  return (
    <Screen header={header}>
      <CodeSignInForm
        autoFocus={false}
        onBeforeSignIn={() => setPendingRoute({ name: 'JoinFamily', params: { code } })}
        renderHeading={() => (
          <>
            <LanguagePicker />
            <InvitationHeading preview={preview} message={t('family.join.signInMessage')} />
          </>
        )}
      />
    </Screen>
  );
}

/** Takes a relative from a code, through sign-in if needed, into the group. */
export function JoinFamilyScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const code = parseInviteCode(route.params?.code);
  // Each unknown code counts toward the server's throttle, so only the user triggers a request.
  const previewQuery = useOperationQuery(
    'previewFamilyInvite',
    { code },
    {
      enabled: Boolean(code),
      networkMode: 'always',
      refetchOnWindowFocus: false,
      retry: false,
    }
  );
  const header = <ScreenHeader title={t('family.join.title')} />;
  const preview = previewQuery.data;

  function checkCode(enteredCode) {
    if (enteredCode === code) {
      previewQuery.refetch();
    } else {
      navigation.setParams({ code: enteredCode });
    }
  }

  if (preview) {
    const Step = userId ? JoinForm : InviteSignIn;
    return <Step header={header} code={code} preview={preview} />;
  }
  if (previewQuery.isFetching) {
    return (
      <Screen header={header}>
        <FamilySkeleton />
      </Screen>
    );
  }
  return (
    <InviteCodeForm header={header} code={code} error={previewQuery.error} onSubmit={checkCode} />
  );
}
