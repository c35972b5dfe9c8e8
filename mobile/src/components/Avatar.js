import { StyleSheet, View } from 'react-native';

import { NameInitial } from './NameInitial';
import { Photo } from './Photo';

const MAX_SMALL_PHOTO_SIZE = 64;

/** A decorative round photo, or the initial of `name` when there is no `photo`. */
export function Avatar({ photo, name, size = 44, style }) {
  const circleStyle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[styles.avatar, circleStyle, style]}>
      {photo ? (
        <Photo
          photo={photo}
          size={size > MAX_SMALL_PHOTO_SIZE ? 'medium' : 'small'}
          contentPosition={{ top: '20%', left: '50%' }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <NameInitial name={name} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { overflow: 'hidden' },
});
