import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { FamilySkeleton } from './FamilySkeleton';

/**
 * What a screen shows until `query` has usable data: its loading, offline or error state, or, when
 * the data is null, `title` and `message`.
 */
export function FallbackScreen({ query, title, message, footer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <QueryBoundary query={query} skeleton={<FamilySkeleton />}>
        {() => (
          <EmptyState
            icon="eye-off-outline"
            tone="neutral"
            title={title}
            message={message}
            actionLabel={t('family.backToFamily')}
            onAction={() => navigation.popTo('Tabs', { screen: 'Family' })}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
