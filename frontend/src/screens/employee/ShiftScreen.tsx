import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, type AppBarAction } from '../../components';
import { useCloseDrafts } from '../../hooks/useCloseDrafts';
import { useMe, useSession } from '../../hooks/useMe';
import { useOpenShift } from '../../hooks/useOpenShift';
import { useOwnHours } from '../../hooks/useOwnHours';
import { CashMovementsSection } from './shift/CashMovementsSection';
import { ClockInCard } from './shift/ClockInCard';
import { ElapsedClock, WallClock } from './shift/LiveClock';
import { OpenShiftCard } from './shift/OpenShiftCard';
import { RecentDecisions } from './shift/RecentDecisions';
import { UnsentCountCard } from './shift/UnsentCountCard';
import { WeekHoursSection } from './shift/WeekHoursSection';

export function ShiftScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const { member, role } = useSession();
  const openShift = useOpenShift();
  const hours = useOwnHours();
  const drafts = useCloseDrafts();

  const allDrafts = drafts.data ?? [];
  const endedShiftDrafts = allDrafts.filter(({ shift }) => shift.clientId !== openShift?.clientId);
  const [firstName] = member.display_name.split(' ');
  const historyAction: AppBarAction = {
    icon: 'history',
    label: t('employee.history.ownTitle'),
    onPress: () => navigation.navigate('MyHistory'),
  };

  return (
    <Screen
      title={t('employee.greeting', { name: firstName })}
      actions={role === 'employee' ? [] : [historyAction]}
      hero={openShift ? <ElapsedClock openShift={openShift} /> : <WallClock />}
      onRefresh={() => Promise.all([me.refetch(), hours.query.refetch()])}
    >
      {openShift ? (
        <OpenShiftCard
          openShift={openShift}
          hasDraft={allDrafts.length > endedShiftDrafts.length}
        />
      ) : (
        <ClockInCard />
      )}
      {endedShiftDrafts.map((draft) => (
        <UnsentCountCard key={draft.shift.clientId} draft={draft} drafts={drafts} />
      ))}
      {openShift && <CashMovementsSection openShift={openShift} />}
      <RecentDecisions />
      <WeekHoursSection hours={hours} />
    </Screen>
  );
}
