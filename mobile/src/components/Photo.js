import { Image } from 'expo-image';

import { useTheme } from '../styles/ThemeProvider';

/** Signed URLs change every hour, so the cache key is the photo's id and size. */
export function getPhotoSource(photo, size) {
  return { uri: photo[`${size}Url`], cacheKey: `${photo.id}-${size}` };
}

/** `size` is 'small', 'medium' or 'large'. Without `label` the image is decorative. */
export function Photo({ photo, size = 'medium', label, style, ...imageProps }) {
  const { colors, durations } = useTheme();
  return (
    <Image
      source={photo ? getPhotoSource(photo, size) : null}
      recyclingKey={photo?.id}
      cachePolicy="memory-disk"
      contentFit="cover"
      transition={durations.short}
      accessible={Boolean(label)}
      accessibilityLabel={label ?? ''}
      style={[{ backgroundColor: colors.surfaceMuted }, style]}
      {...imageProps}
    />
  );
}
