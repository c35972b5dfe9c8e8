/** Returns the `users/{uid}` document of a new account. Its existence means a confirmed address. */
export function createUserRecord(
  { clock },
  { userId, email = null, phoneNumber = null, languageCode = 'en' }
) {
  return {
    authId: userId,
    role: 'member',
    status: 'active',
    languageCode,
    email,
    phoneNumber,
    hasPassword: false,
    tokensValidAfter: 0,
    createdAt: clock.getTime(),
  };
}
