import { zodResolver } from '@hookform/resolvers/zod';
import { relativeNameFormSchema } from '@toran/domain/family';
import { MAX_LENGTH } from '@toran/domain/limits';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/FormTextField';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useSession } from '../../contexts/SessionContext';
import { useOperationMutation } from '../../hooks/useOperationMutation';

function NameForm({ firstName, onSaved }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(relativeNameFormSchema),
    defaultValues: { firstName },
  });
  const mutation = useOperationMutation('renameRelative', {
    invalidates: ['getFamilyPeople'],
    onSuccess: onSaved,
  });
  const submitName = handleSubmit(values => mutation.mutate(values));

  return (
    <>
      <FormTextField
        control={control}
        name="firstName"
        label={t('family.join.nameLabel')}
        maxLength={MAX_LENGTH.firstName}
        autoCapitalize="words"
        autoComplete="given-name"
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
      <ErrorNotice error={mutation.error} />
      <Button label={t('common.save')} isLoading={mutation.isPending} onPress={submitName} />
    </>
  );
}

export function RelativeNameRow() {
  const { t } = useTranslation();
  const { firstName } = useSession().user;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('settings.family.changeName');
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <ListRow title={title} icon="person-outline" onPress={() => setIsSheetOpen(true)} />
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={title}>
        <NameForm firstName={firstName} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
