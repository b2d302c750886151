import type { BottomTabBarProps, BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';

/** Returns a tab's `tabBarIcon` option. */
export function createTabIcon(
  focusedIcon: IconName,
  icon: IconName,
): BottomTabNavigationOptions['tabBarIcon'] {
  return function TabIcon({ focused, size }) {
    const color = focused ? 'primary' : 'textMuted';
    return <Icon name={focused ? focusedIcon : icon} size={size} color={color} />;
  };
}

/** Reads the `title`, `tabBarIcon` and `tabBarBadge` options. The keyboard covers it. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const {
          title = route.name,
          tabBarIcon,
          tabBarBadge: badge,
        } = descriptors[route.key]?.options ?? {};
        const isFocused = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isFocused}
            aria-label={badge ? t('tabs.withBadge', { title, badge }) : title}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View>
              {tabBarIcon?.({ focused: isFocused, size: 24, color: '' })}
              {badge ? (
                <View style={styles.badge}>
                  <Text variant="tab" color="onEmergency" allowFontScaling={false}>
                    {badge}
                  </Text>
                </View>
              ) : null}
            </View>
            <Text
              variant="tab"
              color={isFocused ? 'primary' : 'textMuted'}
              allowFontScaling={false}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  badge: {
    position: 'absolute',
    top: -4,
    left: 16,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.emergency,
  },
}));
