import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import type { DateRange } from '../../../domain/periods';
import { useShifts } from '../../../hooks/useShifts';
import { useToday } from '../../../hooks/useToday';

interface OpenShiftsNoticeProps {
  range: DateRange;
  shopId: string | null;
}

/** An open shift adds nothing to totals, so a forgotten clock-out would go unpaid. */
export function OpenShiftsNotice({ range, shopId }: OpenShiftsNoticeProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { items } = useShifts({
    status: 'open',
    shop_id: shopId ?? undefined,
    start_date: range.startDate,
    end_date: range.endDate,
  });
  const earlierShifts = items.filter((shift) => shift.work_date < today);
  const [shift] = earlierShifts;
  if (!shift) return null;
  return (
    <Notice
      tone="warning"
      message={t('reports.staff.openShifts', { count: earlierShifts.length })}
      value={t('review.open')}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
}
