import { StyleSheet } from 'react-native';

import { ArchFrame } from './ArchFrame';
import { NameInitial } from './NameInitial';
import { Photo } from './Photo';

export function ArchPhoto({ photo, name, size = 'medium', label, ...frameProps }) {
  return (
    <ArchFrame {...frameProps}>
      {photo ? (
        <Photo photo={photo} size={size} label={label} style={StyleSheet.absoluteFill} />
      ) : (
        <NameInitial name={name} size={frameProps.width} />
      )}
    </ArchFrame>
  );
}
