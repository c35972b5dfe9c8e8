import { getStackConfig } from './stackConfig.js';

/** Returns the environment variables that connect the dev app to the selected stack. */
export function getExpoEnvironment() {
  const { portOffset, publicHost } = getStackConfig();

  return {
    EXPO_PUBLIC_PORT_OFFSET: String(portOffset),
    EXPO_PUBLIC_EMULATOR_HOST: publicHost,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  };
}
