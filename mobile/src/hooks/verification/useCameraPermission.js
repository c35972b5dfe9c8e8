import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Asks for the camera once, and returns 'pending', 'granted' or 'denied'. */
export function useCameraPermission() {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const isDenied = permission?.granted === false;

  // The user may grant the permission in the system settings and come back.
  useEffect(() => {
    if (!isDenied) return undefined;
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') refreshPermission();
    });
    return () => subscription.remove();
  }, [isDenied, refreshPermission]);

  if (!permission) return 'pending';
  return isDenied ? 'denied' : 'granted';
}
