import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use } from 'react';

import { useReminderTap } from '../hooks/useShiftReminder';
import { useSyncToasts } from '../screens/sync/useSyncToasts';

/** Render this after the navigator, which must be mounted when a reminder tap launches the app. */
export function MemberEffects({ isEmployee }: { isEmployee: boolean }): null {
  const navigation = use(NavigationContainerRefContext);

  useSyncToasts();
  useReminderTap(() => {
    if (!navigation || navigation.getCurrentRoute()?.name === 'CloseShift') return;
    if (isEmployee) navigation.dispatch(StackActions.popTo('EmployeeTabs', { screen: 'Shift' }));
    else navigation.navigate('MyShift', undefined, { pop: true });
  });
  return null;
}
