import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useCodeSignIn } from '../../hooks/auth/useSignIn';
import { CodeFlow } from './CodeFlow';

/** Signs in with a phone or e-mailed code. `renderHeading(channel)` tops the address step. */
export function CodeSignInForm({
  initialChannel = 'phone',
  autoFocus,
  onBeforeSignIn,
  renderHeading,
  renderLinks,
}) {
  const { t } = useTranslation();
  const [channel, setChannel] = useState(initialChannel);
  const verification = useCodeSignIn({ onBeforeSignIn });
  const otherChannel = channel === 'phone' ? 'email' : 'phone';

  return (
    <CodeFlow
      key={channel}
      channel={channel}
      verification={verification}
      autoFocus={autoFocus}
      heading={renderHeading?.(channel)}
    >
      {renderLinks?.(channel)}
      <Button
        variant="text"
        label={t(`auth.${otherChannel}.useInstead`)}
        onPress={() => setChannel(otherChannel)}
      />
    </CodeFlow>
  );
}
