import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ArchPhoto } from '../../components/ArchPhoto';
import { Garland } from '../../components/Garland';
import { Text } from '../../components/Text';
import { useMemberSummary } from '../../hooks/useMemberSummaries';
import { isCallLive } from '../../services/calls/callPhases';
import { createStyles } from '../../styles/createStyles';
import { useIsNarrowLayout } from '../../styles/useIsNarrowLayout';
import { CallBackdrop } from './CallBackdrop';
import { CallControls } from './CallControls';
import { CallNotices } from './CallNotices';
import { CallStatus } from './CallStatus';
import { SelfView } from './SelfView';

const PORTRAIT_WIDTH_TO_WINDOW_HEIGHT = 0.2;

function PeerHeading({ call, name, align, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.heading, style]}>
      <Text variant="title" role="heading" align={align}>
        {name}
      </Text>
      <CallStatus call={call} align={align} />
    </View>
  );
}

export function CallScreen({ call }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  const { data: peer } = useMemberSummary(call.peerId);
  const name = peer?.firstName ?? t('calls.unknownPeer');
  const isLive = isCallLive(call);
  const isVideoShown = isLive && Boolean(call.isPeerCameraOn);
  const isSelfViewShown = isLive && call.isCameraOn;
  const hasCornerHeading = isVideoShown || isSelfViewShown;
  // In a narrow layout, the portrait and the self view together would push the notices off screen.
  const isNarrow = useIsNarrowLayout();
  const isPortraitShown = !isVideoShown && !(isNarrow && isSelfViewShown);

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <CallBackdrop
        footerHeight={footerHeight}
        isVideoShown={isVideoShown}
        remoteStream={call.remoteStream}
        photo={peer?.photo}
      />
      <SafeAreaView style={styles.safeArea}>
        <ScrollView tabIndex={0} style={styles.scrollView} contentContainerStyle={styles.content}>
          {!hasCornerHeading && <Garland />}
          <View style={styles.topRow}>
            {hasCornerHeading && (
              <PeerHeading call={call} name={name} style={styles.cornerHeading} />
            )}
            {isSelfViewShown && <SelfView call={call} />}
          </View>
          <View style={styles.center}>
            {isPortraitShown && (
              <ArchPhoto
                photo={peer?.photo}
                name={name}
                width={Math.round(windowHeight * PORTRAIT_WIDTH_TO_WINDOW_HEIGHT)}
                outline="accent"
              />
            )}
            {!hasCornerHeading && <PeerHeading call={call} name={name} align="center" />}
          </View>
          <View style={styles.notices}>
            {isLive && <CallNotices call={call} peerName={name} />}
          </View>
        </ScrollView>
        <View
          style={styles.footer}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <CallControls call={call} />
        </View>
      </SafeAreaView>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  safeArea: { flex: 1 },
  scrollView: { outlineStyle: 'solid', outlineWidth: 0 },
  content: { flexGrow: 1 },
  topRow: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.screen,
  },
  center: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.screen,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.screen,
  },
  heading: { gap: spacing.xs, maxWidth: '100%' },
  cornerHeading: { flex: 1 },
  notices: { paddingHorizontal: spacing.screen },
  footer: { padding: spacing.lg, paddingBottom: spacing.xxl },
}));
