import { Image } from 'expo-image';

/** Shows an ID image or a selfie, which must never enter the memory or disk cache. */
export function PrivateImage({ uri, label, ...imageProps }) {
  return (
    <Image
      source={{ uri }}
      cachePolicy="none"
      contentFit="contain"
      accessible={Boolean(label)}
      accessibilityLabel={label ?? ''}
      {...imageProps}
    />
  );
}
