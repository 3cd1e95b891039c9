import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { SelectedTabProvider } from '../contexts/SelectedTabContext';
import { useReviewQueue } from '../hooks/useReviewQueue';
import { DashboardScreen } from '../screens/admin/dashboard/DashboardScreen';
import { ExpensesScreen } from '../screens/admin/expenses/ExpensesScreen';
import { ReportsScreen } from '../screens/admin/reports/ReportsScreen';
import { ShiftsScreen } from '../screens/admin/shifts/ShiftsScreen';
import { StaffScreen } from '../screens/admin/staff/StaffScreen';
import { useAppTheme } from '../theme';
import { PillTabBar } from './PillTabBar';
import type { AdminTabParamList } from './types';

const Tabs = createBottomTabNavigator<AdminTabParamList>();

export function AdminTabs(): ReactNode {
  const { colors } = useAppTheme();
  const { totalCount, tone } = useReviewQueue();
  return (
    <Tabs.Navigator
      tabBar={(props) => <PillTabBar {...props} />}
      screenLayout={(props) => <SelectedTabProvider {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen
        name="Shifts"
        component={ShiftsScreen}
        options={{ tabBarBadge: totalCount, tabBarBadgeStyle: { backgroundColor: colors[tone] } }}
      />
      <Tabs.Screen name="Expenses" component={ExpensesScreen} />
      <Tabs.Screen name="Reports" component={ReportsScreen} />
      <Tabs.Screen name="Staff" component={StaffScreen} />
    </Tabs.Navigator>
  );
}
