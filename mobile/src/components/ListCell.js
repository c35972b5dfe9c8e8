import { useFlashListContext } from '@shopify/flash-list';
import { View } from 'react-native';

/**
 * The `CellRendererComponent` of every FlashList. A layout event can arrive after the list has
 * shrunk, and FlashList throws on an index that no longer exists (flash-list issue 2291).
 */
export function ListCell({ index, onLayout, ...viewProps }) {
  const listContext = useFlashListContext();

  function handleLayout(event) {
    if (listContext.getRef()?.getLayout(index)) onLayout(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
