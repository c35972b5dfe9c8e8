import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useDiscover } from '../../hooks/discover/useDiscover';
import { useTheme } from '../../styles/ThemeProvider';
import { BrowseList } from './BrowseList';
import { DiscoverCard } from './DiscoverCard';
import { DiscoverSkeleton } from './DiscoverSkeleton';
import { FilterBar } from './FilterBar';
import { FilterSheet } from './FilterSheet';

function renderCard({ item }) {
  return <DiscoverCard member={item} />;
}

export function DiscoverScreen() {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const { filters, setFilters, listProps } = useDiscover();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [draft, setDraft] = useState(filters);

  function openFilters() {
    setDraft(filters);
    setIsSheetOpen(true);
  }

  function applyFilters() {
    setFilters(draft);
    setIsSheetOpen(false);
  }

  return (
    <Screen isScrollable={false} isPadded={false} header={<TabHeader title={t('tabs.discover')} />}>
      <FilterBar filters={filters} onOpenFilters={openFilters} />
      <BrowseList
        // Other filters start a new list at the top.
        key={JSON.stringify(filters)}
        {...listProps}
        renderItem={renderCard}
        gap={spacing.md}
        skeleton={<DiscoverSkeleton />}
        emptyState={
          <EmptyState
            icon="search"
            title={t('discover.empty.title')}
            message={t('discover.empty.message')}
            actionLabel={t('discover.empty.action')}
            onAction={openFilters}
          />
        }
      />
      <FilterSheet
        isOpen={isSheetOpen}
        draft={draft}
        onChangeDraft={setDraft}
        onApply={applyFilters}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
