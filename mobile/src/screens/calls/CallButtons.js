import { CALL_KINDS } from '@toran/domain/calls';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useStartCall } from '../../hooks/calls/useStartCall';
import { getCallIcon } from './callTitles';

export function CallButtons({ conversationId }) {
  const { t } = useTranslation();
  const startCall = useStartCall(conversationId);

  return CALL_KINDS.map(kind => (
    <IconButton
      key={kind}
      icon={`${getCallIcon(kind)}-outline`}
      label={t(`calls.start.${kind}`)}
      color="primary"
      onPress={() => startCall(kind)}
    />
  ));
}
