import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ScreenBannerContext } from '../components';
import { useAuth } from '../contexts/AuthContext';
import { useMe } from '../hooks/useMe';
import { AuditLogScreen } from '../screens/admin/audit/AuditLogScreen';
import { CashBookScreen } from '../screens/admin/cashBook/CashBookScreen';
import { ExpenseDetailScreen } from '../screens/admin/expenses/ExpenseDetailScreen';
import { ExpenseFormScreen } from '../screens/admin/expenses/ExpenseFormScreen';
import { ReceiptCameraScreen } from '../screens/admin/expenses/ReceiptCameraScreen';
import { ReviewQueueScreen } from '../screens/admin/review/ReviewQueueScreen';
import { MemberFormScreen } from '../screens/admin/staff/MemberFormScreen';
import { StaffReportScreen } from '../screens/admin/staffReport/StaffReportScreen';
import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import { CreateBusinessScreen } from '../screens/auth/CreateBusinessScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { VerifyCodeScreen } from '../screens/auth/VerifyCodeScreen';
import { CashMovementFormScreen } from '../screens/cashMovement/CashMovementFormScreen';
import { CloseShiftScreen } from '../screens/employee/CloseShiftScreen';
import { HistoryScreen } from '../screens/employee/HistoryScreen';
import { ShiftScreen } from '../screens/employee/ShiftScreen';
import { ExportsScreen } from '../screens/exports/ExportsScreen';
import { PhotoViewerScreen } from '../screens/photo/PhotoViewerScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShiftDetailScreen } from '../screens/shiftDetail/ShiftDetailScreen';
import { QueuedPhotoCameraScreen } from '../screens/sync/QueuedPhotoCameraScreen';
import { SyncBanner } from '../screens/sync/SyncBanner';
import { SyncQueueScreen } from '../screens/sync/SyncQueueScreen';
import { AdminTabs } from './AdminTabs';
import { EmployeeTabs } from './EmployeeTabs';
import { MemberEffects } from './MemberEffects';
import type { RootStackParamList } from './types';

type Access = 'signedOut' | 'loading' | 'noMembership' | 'employee' | 'admin';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** iOS 26 swipes back from anywhere, which would interrupt a count or the panning of a photo. */
const WITHOUT_SWIPE_BACK = { gestureEnabled: false };

function useAccess(): Access {
  const { session } = useAuth();
  const { data: me } = useMe();
  if (!session) return 'signedOut';
  if (!me) return 'loading';
  if (!me.member) return 'noMembership';
  return me.member.role === 'employee' ? 'employee' : 'admin';
}

// No screen uses `presentation: 'modal'`: on iOS it would cover the sheets, dialogs and toasts.
function RootStack({ access }: { access: Access }): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {access === 'signedOut' && (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        </Stack.Group>
      )}
      {access === 'loading' && (
        <Stack.Screen name="AccountLoading" component={AccountLoadingScreen} />
      )}
      {access === 'noMembership' && (
        <Stack.Screen name="CreateBusiness" component={CreateBusinessScreen} />
      )}
      {access === 'employee' && <Stack.Screen name="EmployeeTabs" component={EmployeeTabs} />}
      {access === 'admin' && (
        <Stack.Group>
          <Stack.Screen name="AdminTabs" component={AdminTabs} />
          <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
          <Stack.Screen name="MemberForm" component={MemberFormScreen} />
          <Stack.Screen name="StaffReport" component={StaffReportScreen} />
          <Stack.Screen name="ExpenseForm" component={ExpenseFormScreen} />
          <Stack.Screen name="ReceiptCamera" component={ReceiptCameraScreen} />
          <Stack.Screen name="ExpenseDetail" component={ExpenseDetailScreen} />
          <Stack.Screen name="CashBook" component={CashBookScreen} />
          <Stack.Screen name="AuditLog" component={AuditLogScreen} />
          <Stack.Screen name="MyShift" component={ShiftScreen} />
          <Stack.Screen name="MyHistory" component={HistoryScreen} />
        </Stack.Group>
      )}
      {(access === 'employee' || access === 'admin') && (
        // The key removes these screens with the tabs below them, so Back always has a target.
        <Stack.Group navigationKey={access}>
          <Stack.Screen
            name="CloseShift"
            component={CloseShiftScreen}
            options={WITHOUT_SWIPE_BACK}
          />
          <Stack.Screen name="Exports" component={ExportsScreen} />
          <Stack.Screen name="ShiftDetail" component={ShiftDetailScreen} />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={WITHOUT_SWIPE_BACK}
          />
          <Stack.Screen name="CashMovementForm" component={CashMovementFormScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Group>
      )}
      {access !== 'signedOut' && (
        <Stack.Group navigationKey={access}>
          <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
          <Stack.Screen name="QueuedPhotoCamera" component={QueuedPhotoCameraScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}

export function RootNavigator(): ReactNode {
  const access = useAccess();
  const isMember = access === 'employee' || access === 'admin';
  return (
    <ScreenBannerContext value={isMember && <SyncBanner />}>
      <RootStack access={access} />
      {isMember && <MemberEffects isEmployee={access === 'employee'} />}
    </ScreenBannerContext>
  );
}
