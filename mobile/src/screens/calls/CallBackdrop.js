import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Photo } from '../../components/Photo';
import { useServices } from '../../contexts/ServicesContext';
import { createStyles } from '../../styles/createStyles';
import { useTheme } from '../../styles/ThemeProvider';

/** Fills the screen with the peer's video, over their photo until frames arrive, or with a gradient. */
export function CallBackdrop({ isVideoShown, remoteStream, photo, footerHeight }) {
  const { gradients } = useTheme();
  const { VideoView } = useServices().callService;
  const styles = useStyles();

  if (!isVideoShown)
    return <LinearGradient colors={gradients.brand} style={StyleSheet.absoluteFill} />;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Photo photo={photo} size="large" style={StyleSheet.absoluteFill} />
      {remoteStream && <VideoView stream={remoteStream} style={StyleSheet.absoluteFill} />}
      <LinearGradient colors={gradients.topScrim} style={styles.topScrim} />
      <LinearGradient
        colors={gradients.photoScrim}
        style={[styles.bottomScrim, { height: footerHeight * 2 }]}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  topScrim: { position: 'absolute', top: 0, width: '100%', height: '30%' },
  bottomScrim: { position: 'absolute', bottom: 0, width: '100%' },
}));
