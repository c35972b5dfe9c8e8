import { PagedList } from '../../components/PagedList';
import { CardListItem } from './CardListItem';

/** A `PagedList` whose rows, from `renderRow(item)`, form one card. */
export function CardList({ query, renderRow, ...listProps }) {
  const itemCount = query.data?.pages.reduce((count, page) => count + page.items.length, 0);
  return (
    <PagedList
      query={query}
      extraData={itemCount}
      renderItem={({ item, index }) => (
        <CardListItem index={index} itemCount={itemCount}>
          {renderRow(item)}
        </CardListItem>
      )}
      {...listProps}
    />
  );
}
