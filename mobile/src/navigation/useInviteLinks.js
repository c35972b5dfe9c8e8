import * as Linking from 'expo-linking';
import { useEffect } from 'react';

const INVITE_LINK_PATTERN = /\/invite\/([\w-]+)/;

/** Calls `openRoute` for the `toran://invite/CODE` link that started the app, and for later ones. */
export function useInviteLinks(openRoute) {
  useEffect(() => {
    function handleUrl(url) {
      const code = url?.match(INVITE_LINK_PATTERN)?.[1];
      if (code) openRoute({ name: 'JoinFamily', params: { code } });
    }
    Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', event => handleUrl(event.url));
    return () => subscription.remove();
  }, [openRoute]);
}
