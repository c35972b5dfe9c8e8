function requireVariable(name, value) {
  if (!value) throw new Error(`Missing environment variable ${name}; see mobile/.env.example`);
  return value;
}

/** Expo inlines each `process.env.EXPO_PUBLIC_*` expression, so the names are written out. */
export function getFirebaseOptions() {
  return {
    apiKey: requireVariable(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY
    ),
    projectId: requireVariable(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID
    ),
    appId: requireVariable('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  };
}
