import { zodResolver } from '@hookform/resolvers/zod';
import { inviteCodeFormSchema } from '@toran/domain/family';
import { formatInviteCode, parseInviteCode } from '@toran/domain/inviteCode';
import { getStringAsync } from 'expo-clipboard';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/ToastProvider';
import { useSession } from '../../contexts/SessionContext';
import { FamilyHero } from './FamilyHero';
import { LanguagePicker } from './LanguagePicker';

/** `error` is why `code` was refused. `onSubmit` receives the parsed code. */
export function InviteCodeForm({ header, code, error, onSubmit }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { showErrorToast } = useToast();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(inviteCodeFormSchema),
    defaultValues: { code: code ? formatInviteCode(code) : '' },
  });
  const submitCode = handleSubmit(fields => onSubmit(fields.code));

  function submitPastedText(text) {
    const pastedCode = parseInviteCode(text);
    setValue('code', pastedCode ? formatInviteCode(pastedCode) : text);
    return submitCode();
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('common.continue')} size="large" onPress={submitCode} />
        </>
      }
    >
      {!userId && <LanguagePicker />}
      <FamilyHero title={t('family.join.codeTitle')} titleVariant="heading" pictureWidth={200} />
      <FormTextField
        control={control}
        name="code"
        label={t('family.invite.codeLabel')}
        hint={t('family.join.codeHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitCode}
      />
      <Button
        label={t('family.join.paste')}
        icon="clipboard-outline"
        variant="tonal"
        onPress={() => getStringAsync().then(submitPastedText, showErrorToast)}
      />
    </Screen>
  );
}
