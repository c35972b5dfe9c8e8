import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TabHeader } from '../../components/TabHeader';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import { AccountRow } from './AccountRow';
import { RefusedAddressNotice } from './RefusedAddressNotice';
import { getAccountTag } from './statusTags';

function SearchResults({ text }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const searchQuery = useOperationQuery('findAccounts', { text });

  function renderResults({ items, isTruncated, isAddressRefused }) {
    if (isAddressRefused) return <RefusedAddressNotice address={text} />;
    if (items.length === 0) {
      return (
        <EmptyState
          icon="search"
          hasGarland={false}
          title={t('moderation.members.noResults')}
          message={t('moderation.members.hint')}
        />
      );
    }
    return (
      <>
        <ListGroup>
          {items.map(account => (
            <AccountRow
              key={account.userId}
              account={account}
              caption={account.address ?? account.userId}
              tag={getAccountTag(t, account)}
              onPress={() => navigation.navigate('AccountRecord', { userId: account.userId })}
            />
          ))}
        </ListGroup>
        {isTruncated && (
          <Footnote icon="information-circle-outline" text={t('moderation.members.truncated')} />
        )}
      </>
    );
  }

  return <QueryBoundary query={searchQuery}>{renderResults}</QueryBoundary>;
}

export function MembersScreen() {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const [submittedText, setSubmittedText] = useState('');

  function changeText(text) {
    setTypedText(text);
    if (text === '') setSubmittedText('');
  }

  return (
    <Screen header={<TabHeader title={t('tabs.members')} />}>
      <SearchField
        value={typedText}
        onChangeText={changeText}
        onSubmitEditing={() => setSubmittedText(typedText.trim())}
        placeholder={t('moderation.members.search')}
      />
      {submittedText ? (
        <SearchResults text={submittedText} />
      ) : (
        <EmptyState
          icon="person-outline"
          title={t('moderation.members.title')}
          message={t('moderation.members.hint')}
        />
      )}
    </Screen>
  );
}
