import { useWindowDimensions } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';

// Below this window width, divided by the font scale, a tag would squeeze the text beside it.
const MIN_WIDTH_FOR_TAG = 330;

export function useHasRoomForTag() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH_FOR_TAG;
}

/** A `ListRow` with an optional `tag`, `{ label, tone }`, which joins the caption if space is short. */
export function TaggedRow({ tag, caption, ...rowProps }) {
  const hasRoomForTag = useHasRoomForTag();
  if (tag && !hasRoomForTag) return <ListRow caption={`${caption}\n${tag.label}`} {...rowProps} />;
  return <ListRow caption={caption} right={tag && <Tag {...tag} />} {...rowProps} />;
}
