import AsyncStorage from '@react-native-async-storage/async-storage';

const ACCOUNT_KEY_PREFIX = 'account:';
const LAST_USER_ID_KEY = `${ACCOUNT_KEY_PREFIX}lastUserId`;

/** Returns AsyncStorage restricted to one account. After `close`, writes are ignored. */
export function createAccountStorage(userId) {
  const prefix = `${ACCOUNT_KEY_PREFIX}${userId}:`;
  let isClosed = false;

  return {
    getItem: key => AsyncStorage.getItem(prefix + key),
    async setItem(key, value) {
      if (!isClosed) await AsyncStorage.setItem(prefix + key, value);
    },
    removeItem: key => AsyncStorage.removeItem(prefix + key),
    async getAllKeys() {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
    },
    close() {
      isClosed = true;
    },
  };
}

export function readLastUserId() {
  return AsyncStorage.getItem(LAST_USER_ID_KEY);
}

export function saveLastUserId(userId) {
  return AsyncStorage.setItem(LAST_USER_ID_KEY, userId);
}

/** Removes what any account stored on this device. */
export async function clearAccountData() {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter(key => key.startsWith(ACCOUNT_KEY_PREFIX)));
}
