import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { addPeriods, getIsoDate } from '../../../domain/periods';
import { useOwnCorrectionRequests } from '../../../hooks/useOwnCorrectionRequests';
import { useToday } from '../../../hooks/useToday';
import { CorrectionNotice } from '../CorrectionNotice';

const VISIBLE_DAY_COUNT = 3;

/** The correction requests that were answered in the past few days. */
export function RecentDecisions(): ReactNode {
  const navigation = useNavigation();
  const earliestDate = addPeriods('day', useToday(), -VISIBLE_DAY_COUNT);
  return useOwnCorrectionRequests()
    .filter(({ decided_at }) => decided_at !== null && getIsoDate(decided_at) >= earliestDate)
    .map((request) => (
      <CorrectionNotice
        key={request.id}
        request={request}
        onPress={() => navigation.navigate('ShiftDetail', { shiftId: request.shift_id })}
      />
    ));
}
