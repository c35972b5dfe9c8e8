import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '../components/TabBar';
import { useSession } from '../contexts/SessionContext';
import { AUDIENCE } from './audiences';
import { listTabs } from './routeTable';

const Tab = createBottomTabNavigator();

const TAB_APPEARANCE = {
  Discover: { icon: 'compass', titleKey: 'tabs.discover' },
  MyCity: { icon: 'business', titleKey: 'tabs.myCity' },
  Interests: { icon: 'heart', titleKey: 'tabs.interests' },
  Family: { icon: 'people', titleKey: 'tabs.family' },
  Places: { icon: 'location', titleKey: 'tabs.places' },
  Chats: { icon: 'chatbubble-ellipses', titleKey: 'tabs.chats' },
  SettingsTab: { icon: 'settings', titleKey: 'tabs.settings' },
  Identity: { icon: 'shield-checkmark', titleKey: 'tabs.identity' },
  Reports: { icon: 'flag', titleKey: 'tabs.reports' },
  Members: { icon: 'person', titleKey: 'tabs.members' },
  AuditLog: { icon: 'list', titleKey: 'tabs.auditLog' },
};

function getTabNames({ audience, profile }) {
  if (audience === AUDIENCE.MODERATOR) return ['Identity', 'Reports', 'Members', 'AuditLog'];
  if (audience === AUDIENCE.FAMILY) return ['Family', 'SettingsTab'];
  const homeTabName = profile.intent === 'community' ? 'MyCity' : 'Discover';
  return [homeTabName, 'Interests', 'Family', 'Places', 'Chats'];
}

// A tab's screen mounts on its first visit, so its badge hook runs in this separate component.
function BadgeCounter({ tab: { name, useBadgeCount }, onChange }) {
  const count = useBadgeCount();
  useEffect(() => onChange(name, count), [name, count, onChange]);
  return null;
}

export function TabNavigator() {
  const { t } = useTranslation();
  const tabs = listTabs(getTabNames(useSession()));
  const [badgeCounts, setBadgeCounts] = useState({});
  const setBadgeCount = useCallback((name, count) => {
    setBadgeCounts(counts => ({ ...counts, [name]: count }));
  }, []);

  return (
    <>
      {tabs
        .filter(tab => tab.useBadgeCount)
        .map(tab => (
          <BadgeCounter key={tab.name} tab={tab} onChange={setBadgeCount} />
        ))}
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
        {tabs.map(({ name, component }) => (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: t(TAB_APPEARANCE[name].titleKey),
              tabBarIconName: TAB_APPEARANCE[name].icon,
              tabBarBadge: badgeCounts[name] || undefined,
            }}
          />
        ))}
      </Tab.Navigator>
    </>
  );
}
