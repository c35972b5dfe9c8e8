import { MAX_PHOTO_COUNT } from '@toran/domain/imageLimits';
import Sortable from 'react-native-sortables';

import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTheme } from '../../../styles/ThemeProvider';
import { DRAG_DELAY_MS, EmptyTile, PhotoTile, UploadTile } from './PhotoTiles';

const COLUMN_COUNT = 3;

function createSlots(photos, uploads) {
  const filledSlots = [
    ...photos.map(photo => ({ id: photo.id, photo })),
    ...uploads.map(upload => ({ id: upload.id, upload })),
  ];
  const emptySlots = Array.from({ length: MAX_PHOTO_COUNT - filledSlots.length }, (_, index) => ({
    id: `empty-${index}`,
    isFirstEmpty: index === 0,
  }));
  return [...filledSlots, ...emptySlots];
}

export function PhotoGrid({
  photos,
  uploads,
  isLocked,
  onAdd,
  onPressPhoto,
  onPressUpload,
  onReorder,
}) {
  const { spacing } = useTheme();
  const isOnline = useIsOnline();
  // Other members do not see a photo in review, so their main photo is the first approved one.
  const mainPhoto = photos.find(photo => photo.status === 'approved');

  function renderTile({ photo, upload, isFirstEmpty }) {
    if (photo) {
      return (
        <PhotoTile
          photo={photo}
          position={photos.indexOf(photo) + 1}
          isMain={photo === mainPhoto}
          isLocked={isLocked}
          onPress={() => onPressPhoto(photo)}
        />
      );
    }
    if (upload) {
      return <UploadTile upload={upload} onPress={() => onPressUpload(upload)} />;
    }
    return <EmptyTile onPress={isFirstEmpty && !isLocked ? onAdd : undefined} />;
  }

  function handleDragEnd({ data, fromIndex, toIndex }) {
    if (fromIndex !== toIndex) {
      onReorder(data.filter(slot => slot.photo).map(slot => slot.id));
    }
  }

  return (
    <Sortable.Grid
      data={createSlots(photos, uploads)}
      columns={COLUMN_COUNT}
      columnGap={spacing.sm}
      rowGap={spacing.sm}
      // The grid would keep an order that was refused at once.
      sortEnabled={!isLocked && isOnline}
      customHandle
      dragActivationDelay={DRAG_DELAY_MS}
      inactiveItemOpacity={1}
      onDragEnd={handleDragEnd}
      renderItem={({ item }) => (
        <Sortable.Handle mode={item.photo ? 'draggable' : 'fixed-order'}>
          {renderTile(item)}
        </Sortable.Handle>
      )}
    />
  );
}
