import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useToast } from '../../components/ToastProvider';
import { useMapsApp } from '../../hooks/places/useMapsApp';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useOperationMutation } from '../../hooks/useOperationMutation';
import { useOperationPages } from '../../hooks/useOperationPages';
import { createStyles } from '../../styles/createStyles';
import { CategoryTile } from './CategoryTile';

function SuggestionCard({ suggestion, onDecide }) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useDateFormat();
  const openInMaps = useMapsApp();
  const styles = useStyles();
  const { name, category, address, lat, lng, createdAt } = suggestion;
  return (
    <Card style={styles.card}>
      <ListRow
        isStrong
        title={name}
        caption={[t(`places.category.${category}`), formatTimeAgo(createdAt)].join(' · ')}
        left={<CategoryTile category={category} />}
      />
      <Divider />
      <ListRow
        icon="map-outline"
        title={address}
        caption={t('places.review.checkPin', { latitude: lat, longitude: lng })}
        onPress={() => openInMaps(suggestion)}
      />
      <ButtonRow>
        <Button
          label={t('places.review.rejected.action')}
          variant="outline"
          onPress={() => onDecide({ suggestion, status: 'rejected' })}
        />
        <Button
          label={t('places.review.approved.action')}
          variant="secondary"
          onPress={() => onDecide({ suggestion, status: 'approved' })}
        />
      </ButtonRow>
    </Card>
  );
}

function DecisionSheet({ suggestion, status, onClose, onFailure }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const review = useOperationMutation('reviewPlaceSuggestion', {
    invalidates: ['listPlaceSuggestions'],
    onSuccess() {
      onClose();
      showToast(t(`places.review.${status}.done`));
    },
    onError: onFailure,
  });
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t(`places.review.${status}.title`, { name: suggestion.name })}
      message={t(`places.review.${status}.message`)}
      confirmLabel={t(`places.review.${status}.confirm`)}
      isDestructive={status === 'rejected'}
      onConfirm={() => review.mutate({ suggestionId: suggestion.id, status })}
      isLoading={review.isPending}
      error={review.error}
    />
  );
}

export function PlaceSuggestionsScreen() {
  const { t } = useTranslation();
  const query = useOperationPages('listPlaceSuggestions');
  const [decision, setDecision] = useState(null);

  // Another moderator may have decided first, so a failure refreshes the queue.
  function refreshQueue() {
    query.refetch();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('places.review.title')} />}
      isScrollable={false}
      isPadded={false}
    >
      <PagedList
        query={query}
        gap={12}
        renderItem={({ item }) => <SuggestionCard suggestion={item} onDecide={setDecision} />}
        emptyState={
          <EmptyState
            icon="location-outline"
            tone="secondary"
            title={t('places.review.emptyTitle')}
            message={t('places.review.emptyMessage')}
          />
        }
      />
      {decision && (
        <DecisionSheet {...decision} onClose={() => setDecision(null)} onFailure={refreshQueue} />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
}));
