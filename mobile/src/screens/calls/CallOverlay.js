import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { useServices } from '../../contexts/ServicesContext';
import { useBackgroundAudio } from '../../hooks/calls/useBackgroundAudio';
import { useCurrentCall } from '../../hooks/calls/useCurrentCall';
import { ThemeScope } from '../../styles/ThemeProvider';
import { CallScreen } from './CallScreen';

function TopWindow({ children }) {
  const { t } = useTranslation();
  const { callService } = useServices();

  useEffect(() => Keyboard.dismiss(), []);

  // iOS refuses to present a modal while another, such as the photo viewer, is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  // Android's back button closes a finished call and never hangs up.
  return (
    <Modal
      aria-label={t('calls.title')}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={callService.dismiss}
    >
      {children}
    </Modal>
  );
}

/** Shows the current call above every screen. */
export function CallOverlay() {
  const call = useCurrentCall();
  useBackgroundAudio(call);
  if (!call) return null;

  return (
    <TopWindow>
      <SafeAreaProvider>
        <ThemeScope scheme="photo">
          <CallScreen call={call} />
        </ThemeScope>
      </SafeAreaProvider>
    </TopWindow>
  );
}
