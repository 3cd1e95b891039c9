import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, QueryFallback, Screen } from '../../components';
import { getIsoDate, getPeriodRange, getPresetRange, isSameRange } from '../../domain/periods';
import type { DateRange } from '../../domain/periods';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useMe';
import { useOwnCorrectionRequests } from '../../hooks/useOwnCorrectionRequests';
import { useOwnHours } from '../../hooks/useOwnHours';
import { useShifts } from '../../hooks/useShifts';
import { useSyncQueue } from '../../hooks/useSyncQueue';
import { useToday } from '../../hooks/useToday';
import { mergeHistoryEntries, type HistoryEntry } from './history/historyEntries';
import { HistoryRow } from './history/HistoryRow';
import { HoursSheet } from './history/HoursSheet';
import { MonthCard } from './history/MonthCard';

function getWeekRange({ clockInAt }: HistoryEntry): DateRange {
  return getPeriodRange('week', getIsoDate(clockInAt));
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange, formatHours } = useFormat();
  const { member, role } = useSession();
  const { query, items, dropLaterPages } = useShifts({ member_id: member.id });
  const { operations } = useSyncQueue();
  const hours = useOwnHours();
  const correctionRequests = useOwnCorrectionRequests();
  const today = useToday();
  const [isHoursSheetOpen, setIsHoursSheetOpen] = useState(false);
  const entries = useMemo(() => mergeHistoryEntries(items, operations), [items, operations]);

  function getWeekTitle(entry: HistoryEntry): string {
    const range = getWeekRange(entry);
    const preset = (['thisWeek', 'lastWeek'] as const).find((name) =>
      isSameRange(range, getPresetRange(name, today)),
    );
    return preset ? t(`common.dates.${preset}`) : formatDateRange(range);
  }

  function getWeekHours({ clockInAt }: HistoryEntry): string | undefined {
    const { shiftCount, hoursHundredths } = hours.getTotal('week', getIsoDate(clockInAt));
    return hours.query.data && shiftCount > 0 ? formatHours(hoursHundredths) : undefined;
  }

  function openTimesheet(range: DateRange): void {
    setIsHoursSheetOpen(false);
    navigation.navigate('Exports', { range, ownTimesheet: true });
  }

  function openShiftScreen(): void {
    if (role === 'employee') navigation.navigate('EmployeeTabs', { screen: 'Shift' });
    else navigation.navigate('MyShift', undefined, { pop: true });
  }

  return (
    <Screen
      title={t(role === 'employee' ? 'common.tabs.History' : 'employee.history.ownTitle')}
      scrollable={false}
      actions={[
        {
          icon: 'file-pdf-box',
          label: t('employee.history.timesheet'),
          onPress: () => openTimesheet(getPeriodRange('month', today)),
        },
      ]}
    >
      <PagedList
        separateCards
        query={query}
        items={entries}
        dropLaterPages={dropLaterPages}
        getKey={(entry) => entry.clientId}
        getSectionKey={(entry) => getWeekRange(entry).startDate}
        getSectionTitle={getWeekTitle}
        getSectionDetail={getWeekHours}
        onRefresh={() => Promise.all([query.refetch(), hours.query.refetch()])}
        offlineTitle={t('employee.history.offlineTitle')}
        header={
          hours.query.data &&
          entries.length > 0 && (
            <MonthCard
              date={today}
              total={hours.getTotal('month', today)}
              onPress={() => setIsHoursSheetOpen(true)}
            />
          )
        }
        renderItem={(entry) => (
          <HistoryRow
            entry={entry}
            correctionRequest={correctionRequests.find(
              ({ shift_id }) => entry.source === 'server' && shift_id === entry.shift.id,
            )}
          />
        )}
        footer={
          !query.data &&
          entries.length > 0 && (
            <QueryFallback query={query} offlineTitle={t('employee.history.earlierOfflineTitle')} />
          )
        }
        empty={
          <EmptyState
            icon="history"
            title={t('employee.history.emptyTitle')}
            message={t('employee.history.emptyMessage')}
            action={{
              icon: 'login',
              label: t('employee.history.goToShift'),
              onPress: openShiftScreen,
            }}
          />
        }
      />
      {isHoursSheetOpen && (
        <HoursSheet
          hours={hours}
          onSelectRange={openTimesheet}
          onDismiss={() => setIsHoursSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
