import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_PLACE_LENGTH, PLACE_CATEGORIES } from '@toran/domain/places';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormChipGroup } from '../../components/FormChipGroup';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { suggestionFormSchema, usePinAtDevice } from '../../hooks/places/useSuggestionForm';
import { useOperationMutation } from '../../hooks/useOperationMutation';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';

const DEFAULT_VALUES = { name: '', category: 'temple', address: '', coordinates: '' };

export function SuggestPlaceScreen({ navigation }) {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(suggestionFormSchema),
    defaultValues: DEFAULT_VALUES,
  });
  const suggestion = useOperationMutation('suggestPlace');
  const pinAtDevice = usePinAtDevice({
    onSuccess: coordinates =>
      setValue('coordinates', coordinates, { shouldDirty: true, shouldValidate: true }),
  });
  const { discardSheetProps } = useUnsavedChangesGuard(formState.isDirty && !suggestion.isSuccess);
  const header = <ScreenHeader title={t('places.suggest.title')} />;

  if (suggestion.isSuccess) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="checkmark-circle-outline"
          tone="secondary"
          title={t('places.suggest.sentTitle')}
          message={t('places.suggest.sentMessage')}
          actionLabel={t('common.done')}
          onAction={navigation.goBack}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <ErrorNotice error={suggestion.error} />
      <Button
        label={t('places.suggest.submit')}
        isLoading={suggestion.isPending}
        onPress={handleSubmit(input => suggestion.mutate(input))}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Notice
        tone="accent"
        icon="earth-outline"
        title={t('places.suggest.publicTitle')}
        message={t('places.suggest.publicMessage')}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('places.suggest.name')}
        maxLength={MAX_PLACE_LENGTH.name}
        autoCapitalize="words"
      />
      <FormChipGroup
        control={control}
        name="category"
        label={t('places.suggest.category')}
        options={PLACE_CATEGORIES.map(value => ({ value, label: t(`places.category.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('places.suggest.address')}
        maxLength={MAX_PLACE_LENGTH.address}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="coordinates"
        label={t('places.suggest.coordinates')}
        hint={t('places.suggest.coordinatesHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        label={t('places.suggest.usePosition')}
        icon="locate"
        variant="tonal"
        isLoading={pinAtDevice.isPending}
        onPress={() => pinAtDevice.mutate()}
      />
      <ErrorNotice error={pinAtDevice.error} />
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}
