import { NOTIFICATION_CHANNELS_BY_CATEGORY } from '@toran/domain/notifications';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useSession } from '../../contexts/SessionContext';
import { useNotificationSettings } from '../../hooks/settings/useNotificationSettings';

function CategoryGroup({ category, settings, onChange }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const title = t(`settings.notifications.${category}.title`);
  // An account without an e-mail address receives the `email` channel through the SMS gateway.
  const channelRows = {
    push: { title: t('settings.notifications.push'), icon: 'phone-portrait-outline' },
    email: user.email
      ? { title: t('settings.notifications.email'), icon: 'mail-outline' }
      : { title: t('settings.notifications.sms'), icon: 'chatbox-outline' },
  };

  return (
    <ListGroup title={title} caption={t(`settings.notifications.${category}.caption`)}>
      {NOTIFICATION_CHANNELS_BY_CATEGORY[category].map(channel => (
        <SwitchRow
          key={channel}
          {...channelRows[channel]}
          aria-label={`${title}: ${channelRows[channel].title}`}
          value={settings?.notifications?.[category]?.[channel] ?? true}
          onValueChange={isEnabled => onChange({ category, channel, isEnabled })}
        />
      ))}
    </ListGroup>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { profile } = useSession();
  const { settingsQuery, saveSetting } = useNotificationSettings();
  const categories = profile ? Object.keys(NOTIFICATION_CHANNELS_BY_CATEGORY) : ['family'];

  return (
    <Screen header={<ScreenHeader title={t('settings.notifications.title')} />}>
      <Footnote icon="information-circle-outline" text={t('settings.notifications.footnote')} />
      <QueryBoundary query={settingsQuery}>
        {settings =>
          categories.map(category => (
            <CategoryGroup
              key={category}
              category={category}
              settings={settings}
              onChange={saveSetting}
            />
          ))
        }
      </QueryBoundary>
    </Screen>
  );
}
