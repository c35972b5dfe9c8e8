import { UI_LANGUAGE_CODES } from '@toran/domain/enums';
import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';

import { useLanguage } from '../hooks/useLanguage';

const INVITE_LINK_PATTERN = /\/invite\/([\w-]+)(?:\?lang=(\w+))?/;

/**
 * Calls `openRoute` for the `toran://invite/CODE` link that started the app, and for later ones.
 * The optional `lang` parameter is the language that the user selected on the invite page.
 */
export function useInviteLinks(openRoute) {
  const { changeLanguage } = useLanguage();

  const handleUrl = useEffectEvent(url => {
    const [, code, languageCode] = url?.match(INVITE_LINK_PATTERN) ?? [];
    if (UI_LANGUAGE_CODES.includes(languageCode)) changeLanguage(languageCode);
    if (code) openRoute({ name: 'JoinFamily', params: { code } });
  });

  useEffect(() => {
    Linking.getInitialURL().then(url => handleUrl(url));
    const subscription = Linking.addEventListener('url', event => handleUrl(event.url));
    return () => subscription.remove();
  }, []);
}
