import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { SelectedTabProvider } from '../contexts/SelectedTabContext';
import { HistoryScreen } from '../screens/employee/HistoryScreen';
import { ShiftScreen } from '../screens/employee/ShiftScreen';
import { PillTabBar } from './PillTabBar';
import type { EmployeeTabParamList } from './types';

const Tabs = createBottomTabNavigator<EmployeeTabParamList>();

export function EmployeeTabs(): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={(props) => <PillTabBar {...props} />}
      screenLayout={(props) => <SelectedTabProvider {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Shift" component={ShiftScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
    </Tabs.Navigator>
  );
}
