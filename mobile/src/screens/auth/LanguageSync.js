import { useEffect, useEffectEvent } from 'react';

import { useSession } from '../../contexts/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLanguage } from '../../hooks/useLanguage';
import { useOperationMutation } from '../../hooks/useOperationMutation';

/** Tells the server this device's language, in which it writes the user's mail. */
export function LanguageSync() {
  const { user } = useSession();
  const { languageCode } = useLanguage();
  const isOnline = useIsOnline();
  const { mutate: setLanguage } = useOperationMutation('setLanguage');
  const saveLanguage = useEffectEvent(() => {
    if (user.languageCode !== languageCode) setLanguage({ languageCode });
  });

  // Independent of user.languageCode: two devices in different languages would overwrite in a loop.
  useEffect(() => {
    if (isOnline) saveLanguage();
  }, [isOnline, languageCode]);

  return null;
}
