import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

/** A `ListRow` with an optional `tag`, `{ label, tone }`, which joins the caption if space is short. */
export function TaggedRow({ tag, caption, ...rowProps }) {
  const isCompact = useIsCompactLayout();
  if (tag && isCompact) return <ListRow caption={`${caption}\n${tag.label}`} {...rowProps} />;
  return <ListRow caption={caption} right={tag && <Tag {...tag} />} {...rowProps} />;
}
