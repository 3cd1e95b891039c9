import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type ColorValue } from 'react-native';

import { Icon, Text, type IconName } from '../components';
import { spacing, useAppTheme } from '../theme';
import type { AdminTabParamList, EmployeeTabParamList } from './types';

type TabName = keyof EmployeeTabParamList | keyof AdminTabParamList;

const MAX_BADGE_COUNT = 99;

const TAB_ICONS: Record<TabName, IconName> = {
  Shift: 'clock-outline',
  History: 'history',
  Dashboard: 'view-dashboard-outline',
  Shifts: 'clock-outline',
  Expenses: 'receipt-text-outline',
  Reports: 'chart-bar',
  Staff: 'account-group-outline',
};

interface TabProps {
  name: TabName;
  isFocused: boolean;
  badgeCount: number;
  badgeColor: ColorValue | undefined;
  onPress(): void;
}

function Tab({ name, isFocused, badgeCount, badgeColor, onPress }: TabProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const label = t(`common.tabs.${name}`);
  return (
    <Pressable
      role="tab"
      aria-selected={isFocused}
      aria-label={badgeCount > 0 ? t('common.tabWithBadge', { label, count: badgeCount }) : label}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <View style={[styles.pill, isFocused && { backgroundColor: colors.primaryContainer }]}>
        <Icon
          name={TAB_ICONS[name]}
          color={isFocused ? 'onPrimaryContainer' : 'onSurfaceVariant'}
        />
        {badgeCount > 0 && (
          <View testID="tab-badge" style={[styles.badge, { backgroundColor: badgeColor }]}>
            <Text variant="small" bold color="onError" allowFontScaling={false}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="small"
        bold={isFocused}
        color={isFocused ? 'onSurface' : 'onSurfaceVariant'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** Shows the numeric `tabBarBadge` option of a tab as a count, colored by `tabBarBadgeStyle`. */
export function PillTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderTopColor: colors.outlineVariant,
        },
      ]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name as TabName}
          isFocused={index === state.index}
          badgeCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
          badgeColor={
            StyleSheet.flatten(descriptors[route.key]?.options.tabBarBadgeStyle)?.backgroundColor
          }
          onPress={() => navigation.navigate(route.name, route.params)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  label: { maxWidth: '94%' },
  pressed: { opacity: 0.6 },
  pill: { width: 56, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: -3,
    left: 30,
    minWidth: 18,
    height: 18,
    borderRadius: 9,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
