import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { MAX_CONTENT_WIDTH, radius, shadows, spacing } from '../constants/spacing';
import { useFormatter } from '../hooks/useFormatter';
import { createStylesHook } from '../hooks/useTheme';
import type { TabParams } from './routes';

const TABS = {
  Explore: { labelKey: 'tabs.explore', icon: 'compass' },
  Favourites: { labelKey: 'tabs.favourites', icon: 'heart' },
  Plan: { labelKey: 'tabs.plan', icon: 'calendar' },
  Grocery: { labelKey: 'tabs.grocery', icon: 'basket' },
  Me: { labelKey: 'tabs.me', icon: 'person' },
} as const;

/** Five tabs, with Plan as a raised round button in the centre. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useFormatter();

  const renderTab = (route: (typeof state.routes)[number], index: number): ReactElement => {
    const { labelKey, icon } = TABS[route.name as keyof TabParams];
    const isSelected = index === state.index;
    const color = isSelected ? 'primary' : 'textMuted';
    const selectTab = (): void => {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!event.defaultPrevented) navigation.navigate(route.name);
    };
    return (
      <Touchable
        key={route.key}
        role="tab"
        label={t(labelKey)}
        aria-selected={isSelected}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={t(labelKey)}
        onPress={selectTab}
        style={styles.tab}
      >
        {route.name === 'Plan' ? (
          <View style={styles.raisedButton}>
            <Icon name={icon} size={23} color="onPrimary" />
          </View>
        ) : (
          <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
        )}
        <AppText variant="tab" color={color}>
          {t(labelKey)}
        </AppText>
      </Touchable>
    );
  };

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(renderTab)}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1, height: 52, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  raisedButton: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
