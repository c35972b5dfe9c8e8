import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { createStyles } from '../styles/createStyles';
import { isWideScript } from '../styles/getFontStyle';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

function TabButton({ options, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title: label, tabBarIconName, tabBarBadge: badgeCount } = options;
  const color = isSelected ? 'primary' : 'textSecondary';
  const isLabelFixed = useIsCompactLayout() && isWideScript(label);

  return (
    <PressableScale
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount ? t('common.labelWithBadge', { label, badgeCount }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.iconFrame}>
        {isSelected && <View style={styles.indicator} />}
        <Icon name={isSelected ? tabBarIconName : `${tabBarIconName}-outline`} color={color} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant={isLabelFixed ? 'microFixed' : 'micro'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

/** The `tabBar` of a bottom-tab navigator. `tabBarIconName` is the name of a filled icon. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab(route, isSelected) {
    impactAsync(ImpactFeedbackStyle.Light);
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="tablist"
      onLayout={event => reportHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          options={descriptors[route.key].options}
          isSelected={index === state.index}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  // An automatic basis gives a long translated label the width that short ones leave unused.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '17%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
  },
  iconFrame: { width: 54, height: 30, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.full,
    backgroundColor: colors.primaryTint,
  },
  badge: { position: 'absolute', top: -3, left: 31 },
  label: { maxWidth: '100%', paddingHorizontal: 2 },
}));
