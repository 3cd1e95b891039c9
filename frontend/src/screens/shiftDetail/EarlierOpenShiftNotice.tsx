import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { useShifts } from '../../hooks/useShifts';
import type { RootScreenProps } from '../../navigation/types';
import type { ShiftResponse } from '../../services/api';

/** An earlier count that is still in a device queue makes the difference of `shift` provisional. */
export function EarlierOpenShiftNotice({ shift }: { shift: ShiftResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'ShiftDetail'>['navigation']>();
  const earlierShift = useShifts({ shop_id: shift.shop_id, status: 'open' }).items.find(
    (other) => Date.parse(other.clock_in_at) < Date.parse(shift.clock_in_at),
  );
  if (!earlierShift) return null;
  return (
    <Notice
      tone="warning"
      icon="information-outline"
      message={t('shifts.detail.earlierShiftOpen', { name: earlierShift.member_name })}
      value={t('review.open')}
      onPress={() => navigation.push('ShiftDetail', { shiftId: earlierShift.id })}
    />
  );
}
